// Words that keep their small letter when capitals are restored. Clause analysis does not use them.
import { defineWords } from '../phraseSets.js';

export const adjectiveStems =
  defineWords(`allein angenehm arm beliebt bekannt besonder bloed boese braun breit dicht doppelt
  dumm dunkel echt egal eng enorm ernst extra extrem fair fein fit fix flach flexibel fremd frisch froh gemeinsam gesund *glatt grau grob
  halb hart heiss hell hinter hinueber hoeher ideal intern extern jung kalt kompakt konkret korrekt krank kuehl kuerzer laenger
  langsam laut leise locker minimal maximal mittler mobil modern muede nah naeher nass nervoes neutral normal ober optimal original
  parallel pauschal perfekt pleite positiv privat rar rund sauber scharf schief schlimm schmal schoen schwach selten separat sicher
  spontan stabil staerker still stolz toll tief total transparent treu trocken typisch uebel unklar unter verschieden vorder
  wahr warm weich weiss weit wenig wild zaeh *uell *iell *onell *haft *sam *voll *fest *weit *arm *reich *artig *oes *abel *ibel *onal *ital *ral`);

export const uninflectedWords =
  defineWords(`à du uebers unterm vorm hinterm durchs dadurch dagegen davor darin einzeln worden puh dauernd beides soeben inbegriffen anders anfangs aussen ausser ausserhalb bald beinahe besonders bloss brutto
  bislang damals demnaechst deren dessen draussen drinnen drueben ebenfalls ebenso eins einige einigen einiges entgegen entweder
  exklusive fast gar gegenueber genauso genug gratis hinten hinterher hoechstens inklusive innen innerhalb insgesamt je jeweils
  kaum laengst letztens links manche manchen mehrere mehreren meist meisten meistens mindestens mitten montags dienstags
  mittwochs donnerstags freitags samstags sonntags morgens mittags abends nachts nachher naemlich nebenan nebenbei nee nein netto
  neulich obendrauf oben ohnehin quasi rechts samt seitdem sogar sozusagen statt stattdessen teils ueberall ueberhaupt umsonst
  ungefaehr unten unterwegs viele vielen voraus vorab vorerst vorhin vorn vorne waehrend wenigstens woanders zumindest zuletzt
  zunaechst zurzeit zuvor zwar zwischendurch heute morgen gestern hinzu online
  *weise *seits *dings *waerts *massen *weile *mals *mal *halb *einander *wegen *unter *ueber *hin`);

/** Nouns that have the form of a verb or an adjective. */
export const verbalNouns =
  defineWords(`*reiniger *nachlass *kosten rollen *geraet *geraeten *angebot *zeit *bericht test *arbeit *fahrt *unterlagen
  *bereich *vergleich`);
