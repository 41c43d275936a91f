import { definePhrases, defineWords } from '../phraseSets.js';

export const fillers = defineWords('aeh aehm aehh aehem oeh oehm ehm hm hmm mh mhm');

const COLLOQUIAL_FORMS = `ich=i|ick nicht=net|ned|nit|nich|nimmer ist=is|isch das=dit|dat was=wat|wos schon=scho noch=no
  haben=hend habe=han|hob muss=muas|muass wollte=wollt sollte=sollt muesste=muesst koennte=koennt wuerde=wuerd
  bisschen=bissl|bissle|bisserl mal=amal|amoi ein=n`;
/** Maps a colloquial or regional word to its standard form. */
export const standardForms = new Map(
  COLLOQUIAL_FORMS.split(/\s+/).flatMap((entry) => {
    const [standardForm, ...forms] = entry.split(/[=|]/);
    return forms.map((form) => [form, standardForm]);
  }),
);

export const speakerPronouns = defineWords('ich');
export const teamPronouns = defineWords('wir');
export const otherPronouns = defineWords('er sie es man keiner niemand jemand');
export const objectPronouns = defineWords('ihm ihn ihr ihnen denen mir mich uns sich dir dich');
/** An action with only such an object needs the preceding statement in its title. */
export const anaphors = defineWords('das es die den sie darum drum dazu welche eins einen');

const inflectWords = (stems, endings) =>
  stems
    .trim()
    .split(/\s+/)
    .flatMap((stem) => endings.map((ending) => stem + ending))
    .join(' ');
const ENDINGS = ['e', 'en', 'er', 'es', 'em'];

export const determiners = defineWords(`der die das den dem des deren ne nen ner nem unsern unserm paar
  ${inflectWords('ein kein mein sein ihr unser dies jed welch', ['', ...ENDINGS])} alle allen beide beiden`);
export const subjectDeterminers = defineWords('der die das ein eine sein seine ihr ihre unser unsere deren herr frau');
export const dativeDeterminers = defineWords('dem der herrn frau seinem ihrem meinem unserem seiner ihrer unserer');
export const prepositions = defineWords(`an am ans auf aufs aus bei beim bis durch fuer fuers gegen hinter in im ins mit
  nach neben ohne seit ueber um unter von vom vor vorm wegen zu zum zur zwischen ab pro per laut trotz bezueglich als`);
/** Prepositions whose phrase usually belongs to the preceding noun. */
export const attributivePrepositions = defineWords('fuer fuers von vom zu zum zur ueber mit an wegen');
export const conjunctions = defineWords('und oder aber sondern sowie denn plus &');
export const subordinators = defineWords(`dass weil ob wenn damit sobald bevor falls obwohl nachdem solange wann warum
  wieso wo wie was wer sodass wieviel`);
export const discourseMarkers = definePhrases(`also|so|okay|ok|ja|naja|tja|uebrigens|jedenfalls|ausserdem|ansonsten|
  dann|danach|anschliessend|zusaetzlich|erstens|zweitens|drittens|bitte|deshalb|deswegen|daher|ach|genau,
  ach ja|so, na ja|gut, und zwar, im gegenzug, auf jeden fall, bei gelegenheit, irgendwann, das heisst, heisst`);
export const adverbs = defineWords(`noch auch mal nochmal nochmals einmal unbedingt dringend gleich sofort schon
  bereits wieder nur doch eh sowieso wohl halt eben gerade grad jetzt nun erst erstmal zuerst vorher einfach
  vielleicht eventuell wahrscheinlich natuerlich leider eigentlich immer oft sehr ganz ziemlich etwas bisschen
  mehr gern gerne lieber selbst selber da dort hier dafuer dazu davon darauf darueber darum drum daran dran dabei
  trotzdem sonst bisher bislang vorerst zurzeit mittlerweile neuerdings soweit zeitnah spaetestens endlich wirklich etwa circa ca alles viel eher allerdings
  inzwischen momentan aktuell derzeit kurz schnell direkt persoenlich telefonisch schriftlich nie allem liebsten besten glatt staendig nebenher dahin`);
/** Adverbs that can open a main clause. */
export const frontedAdverbs =
  defineWords(`da dort hier jetzt dafuer dazu davon darauf darueber darum drum dabei trotzdem
  sonst bisher leider vielleicht eventuell eigentlich vorher zuerst erst allerdings inzwischen momentan aktuell alles`);
export const negations =
  defineWords(`nicht nichts nix nie niemals niemanden niemandem nirgends keinerlei keinesfalls weder unnoetig entfaellt eruebrigt
  ${inflectWords('kein', ['', ...ENDINGS])} keins`);

const ADJECTIVE_STEMS = `neu alt gross klein gut schlecht ander weiter naechst letzt ganz voll leer frei offen kurz lang
  schnell dick dicker duenn duenner groesser besser schwer leicht teuer teur kaputt defekt falsch fertig aktuell genau
  zufrieden unzufrieden sauer nett super prima klar knapp spaet frueh hoch hoh blau rot gruen gelb schwarz bereit
  erst zweit dritt eigen fest stark gleich komplett gesamt okay top begeistert interessiert einverstanden`;
const ADJECTIVE_SUFFIXES = '*ig *lich *isch *bar *los *frei *bereit *sicher *iv';
export const predicateAdjectives = defineWords(`${ADJECTIVE_STEMS} ${ADJECTIVE_SUFFIXES} ordnung`);
export const adjectives = defineWords(
  inflectWords(`${ADJECTIVE_STEMS} ${ADJECTIVE_SUFFIXES} *iert passend fehlend ueberarbeitet geaendert`, ENDINGS),
);

/** Frequent nouns of a dictation, which are never taken for a name. */
export const commonNouns = defineWords(`kunde kunden kundin kundennamen kundenname neukunde neukunden interessent firma
  betrieb buero lager halle hof werk werkstatt empfang kantine baustelle messe auto chef chefin inhaber inhaberin
  einkauf einkaeufer einkaeuferin geschaeftsfuehrer geschaeftsfuehrerin *leiter *leiterin meister junior senior technik
  innendienst buchhaltung produktion instandhaltung leute mitarbeiter mann name namen *termin *besuch *bericht
  *gespraech notiz angebot offerte muster lieferung rechnung vertrag auftrag bestellung preis preise zeit tag woche
  monat jahr mittag mittagessen essen kaffee thema ort haus bedarf abnahme gelegenheit interesse fragen ende anfang
  stopp nachtrag ergebnis wettbewerb konkurrenz lieferant problem rabatt service umbau neubau anbau einbau aufbau
  ausbau abbau stueck moment position vorbereitung *kontakt empfaenger adressat auftraggeber ansprechpartner ansprechpartnerin *anfrage empfehlung akquise *entwurf vorlage stammkunde bestandskunde`);

export const personTitles = defineWords('herr herrn frau dr doktor prof professor hr fr familie');

export const correctionMarkers = definePhrases(`quatsch|bloedsinn|unsinn|korrektur|korrigiere|pardon|ups,
  nein|nee|ne stopp|stop|halt|warte|moment|doch|sorry|falsch|lieber|besser,
  moment|halt|stopp|warte|ach|ah|oh|oder nein|nee|ne|na|noe|falsch|stopp, ich meine|mein|meinte|korrigiere, besser gesagt,
  oder besser|lieber, sagen wir, mach|machen_wir lieber|besser|doch, doch lieber|besser|eher, stimmt nicht,
  streich das, was sag|rede|red ich, falscher kunde, hab mich versprochen|vertan, entschuldigung, verzeihung|tschuldigung|berichtigung|schmarrn|versprecher|
  vielmehr|hoppla, nein|nee|ach komm|was, weisste|weisst_du was, vergiss das, ich berichtige, genauer gesagt, der|die andere nicht, stimmt gar nicht, nein|nee|ne das|da? geht|klappt|passt|schaff|schaffe|kann ich? ja|doch|gar? nicht`);
/** These mark a correction only directly between two values of one kind. */
export const weakCorrectionMarkers = defineWords(`nein nee ne sorry stopp halt moment warte falsch doch lieber besser
  beziehungsweise bzw`);
/** Weak markers that allow an explanation if they directly follow a value. */
export const interjections = defineWords('nein nee sorry stopp halt moment warte');
export const retractionPrefixes = definePhrases('nicht|statt|anstatt, anstelle von?');
export const cancellations = definePhrases(`streich|vergiss das|es, nee|nein|ach doch nicht, hat sich erledigt,
  lass mal|das`);
/** Words between a correction marker and the new value. */
export const correctionFillers = defineWords('ach also komm eher natuerlich gleich schon mal ruhig okay gut');
/** Words without meaning at the start of a sentence. */
export const sentenceFillers = defineWords('okay ok so also ja naja tja puh');
/** Subordinators of a clause that is the object of the preceding verb. */
export const questionWords = defineWords('ob was wie wieviel wann warum wieso wo wer');
export const acronyms = defineWords(`psa crm erp sap pdf edv lkw pkw tuev led din iso agb uvp pvc cnc ffp qs it bg`);
/** Verbs whose object can be a main clause. */
export const sayingVerbs = defineWords(
  'sagt sagen sagte meint meinen meinte glaub glaube glaubt denk denke denkt hoffe heisst',
);
/** Words that start a verbless remark after a name. */
export const remarkOpeners = defineWords('alles nichts nix');
