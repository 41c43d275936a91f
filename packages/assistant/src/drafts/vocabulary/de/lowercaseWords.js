// Words that keep their small letter when capitals are restored. Clause analysis does not use them.
import { defineWords } from '../phraseSets.js';

export const adjectiveStems =
  defineWords(`allein angenehm arm beliebt bekannt besonder blöd böse braun breit dicht doppelt
  dumm dunkel echt egal eng enorm ernst extra extrem fair fein fit fix flach flexibel fremd frisch froh gemeinsam gesund *glatt grau grob
  halb hart heiß hell hinter hinüber höher ideal intern extern jung kalt kompakt konkret korrekt krank kühl kürzer länger
  langsam laut leise locker minimal maximal mittler mobil modern müde nah näher nass nervös neutral normal ober optimal original
  parallel pauschal perfekt pleite positiv privat rar rund sauber scharf schief schlimm schmal schön schwach selten separat sicher
  spontan stabil stärker still stolz toll tief total transparent treu trocken typisch übel unklar unter verschieden vorder
  wahr warm weich weiß weit wenig wild zäh *uell *iell *onell *haft *sam *voll *fest *weit *arm *reich *artig *ös *abel *ibel *onal *ital *ral`);

export const uninflectedWords =
  defineWords(`à du übers unterm vorm hinterm durchs dadurch dagegen davor darin einzeln worden puh dauernd beides soeben inbegriffen anders anfangs außen außer außerhalb bald beinahe besonders bloß brutto
  bislang damals demnächst deren dessen draußen drinnen drüben ebenfalls ebenso eins einige einigen einiges entgegen entweder
  exklusive fast gar gegenüber genauso genug gratis hinten hinterher höchstens inklusive innen innerhalb insgesamt je jeweils
  kaum längst letztens links manche manchen mehrere mehreren meist meisten meistens mindestens mitten montags dienstags
  mittwochs donnerstags freitags samstags sonntags morgens mittags abends nachts nachher nämlich nebenan nebenbei nee nein netto
  neulich obendrauf oben ohnehin quasi rechts samt seitdem sogar sozusagen statt stattdessen teils überall überhaupt umsonst
  ungefähr unten unterwegs viele vielen voraus vorab vorerst vorhin vorn vorne während wenigstens woanders zumindest zuletzt
  zunächst zurzeit zuvor zwar zwischendurch heute morgen gestern hinzu online
  *weise *seits *dings *wärts *maßen *weile *mals *mal *halb *einander *wegen *unter *über *hin`);

/** Nouns that have the form of a verb or an adjective. */
export const verbalNouns =
  defineWords(`*reiniger *nachlass *kosten rollen *gerät *geräten *angebot *zeit *bericht test *arbeit *fahrt *unterlagen
  *bereich *vergleich`);
