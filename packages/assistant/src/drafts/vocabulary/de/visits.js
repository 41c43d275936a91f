import { definePhrases, defineWords } from '../phraseSets.js';

const ARTICLE = 'der|die|das|den|dem';

/** Phrases after which any name is the customer's. */
export const customerLeads = definePhrases(`firma|fa,
  besuch|kaltbesuch|erstbesuch|termin|ersttermin|stopp|gespräch|kaltakquise|war|gerade|eben|grad bei ${ARTICLE}?,
  bericht|besuchsbericht|notiz|nachtrag|angebot|angebotsentwurf|offerte|kostenvoranschlag für|an|zu|zur|zum|fürs? ${ARTICLE}?,
  kunde|kundin|kunden|neukunde|neukunden|neukundin|interessent|interessenten ist|war|heißt? ${ARTICLE}?,
  komme|komm gerade|grad|eben? von|vom|aus ${ARTICLE}?, namens, die|der|das|firma|laden|betrieb heißen|heißt, bericht|besuchsbericht über ${ARTICLE}?, gesprächsnotiz|aktennotiz|protokoll|preisangebot|kurzbericht für|an|zu|zur|zum? ${ARTICLE}?, angebot|offerte geht an ${ARTICLE}?, kaltbesuch|kaltakquise|erstbesuch|erstkontakt|neukontakt, neuer|neue kontakt|anfrage|adresse`);
/** Phrases after which a name is the customer's if it is known or looks like a company's. */
export const weakCustomerLeads = definePhrases(`bei|für|mit|von|an|in|zu|war|ist|besuch|termin|auf ${ARTICLE}?,
  beim|im|ins|vom|zur|zum|fürs|ans, inhaber|inhaberin|chef|chefin|geschäftsführer|geschäftsführerin|einkäufer der|des`);
/** Near the start of a dictation these count as `customerLeads`. */
export const openingCustomerLeads = definePhrases('bei|für');
export const newCustomerCues = definePhrases(`neukunde|neukunden|neukundin|interessent|interessenten|kaltbesuch|
  kaltakquise|erstbesuch|erstkontakt, neuer|neuen|kein kunde|kunden, ein neuer, nicht im system, nicht angelegt, nicht in der kartei|liste|datenbank, noch nie ~ gekauft|bestellt, neuer kontakt, keine kundennummer, kein konto|kundenkonto`);

/** Phrases after which a company is a third party. */
export const thirdPartyLeads =
  definePhrases(`empfehlung|tipp|angebot|preis|preise|empfohlen|gegenüber von|vom|durch ${ARTICLE}?,
  wettbewerber|konkurrent|konkurrenz|mitbewerber|lieferant|lieferanten ist|war|heißt?,
  kaufen|kauft|beziehen|bezieht|bestellen|bestellt ~ bei|von|beim, wie|als bei|beim|für? ${ARTICLE}?,
  früher|vorher bei|beim ${ARTICLE}?, neben|beliefern|beliefert|gegen ${ARTICLE}?, weg zu|zum|zur, zulieferer von|für,
  kam|kommt über ${ARTICLE}?, rückweg|heimweg|weg|rückfahrt von|vom ${ARTICLE}?`);
export const competitorCues = definePhrases(`wettbewerb|wettbewerber|wettbewerbers|konkurrenz|konkurrent|konkurrenten|
  mitbewerber|konkurrenzangebot|gegenangebot|vergleichsangebot|wechselbereit|unterboten|unterbietet|fremdfabrikat,
  kaufen|kauft|beziehen|bezieht|bestellen ~ bei|von|woanders, anderen|anderer|bisherigen|bisheriger|jetzigen
    lieferant|lieferanten|anbieter, ist|sind|liegt|liegen ~ billiger|günstiger|drunter, auch mit drin|im_rennen`);
export const ownCompanyCues = definePhrases('bei|von uns, wir sind|liegen');

/** Words that name a line of business, so that they belong to a company name without identifying it. */
export const tradeWords =
  defineWords(`*bau *technik *erei *werke *werk *handel *handlung *service *logistik *haus *markt
  *zentrum *center *klinik klinikum *hotel *hof *betrieb *betriebe *dienst *dienste *systeme *transporte *verpackungen
  *praxis *apotheke *heim *schule *fabrik *manufaktur *mühle *werft *reinigung *werkstatt *werkstätten *verarbeitung
  *bearbeitung *fertigung *beschichtung *veredelung *entsorgung *genossenschaft *studio *labor *waren *möbel
  elektro reifen spedition druck gebrüder gebr söhne sohn partner gruppe sanitär heizung metall stahl holz glas
  kunststoff kunststoffe getränke restaurant café weingut gemeinde stadt maler dachdecker bäcker metzger schreiner
  transport recycling chemie pharma textil fenster küchen fliesen baustoffe maschinen werkzeuge hydraulik
  elektronik automotive catering solar energie kfz verpackung bedachungen *schmiede *stube *laden *kontor *vertrieb *verleih
  *vermietung *verlag *institut *anlagen *geräte *teile *produkte *industrie *großküche *park *bad *stift *verein
  *verwaltung *gesellschaft *montagen *metall *stahl *holz *druck *guss *design installateur elektriker tischler
  schlosser zimmerer pension gaststätte feinkost obst fleisch beton kies garage carrosserie autoteile *zucht *anstalt *agentur *shop`);

/** Phrases that date the visit wherever they stand. */
export const presenceCues = definePhrases(`ich war ~ dort|da|vor_ort|bei_denen, war ich ~ dort|da|vor_ort|bei_denen,
  war <time> dort|da|vor_ort, besuch|termin|gespräch|treffen|das selbst? war|fand|ist_von|ist_noch_von, besuchsdatum|besuchstag,
  mir <time> ~ gezeigt, bin ich|dann|deshalb? dann? <time> hin|hingefahren|vorbeigefahren`);
/** Phrases that date the visit at the start of a report or beside the customer's name. */
export const visitCues =
  defineWords(`*besuch besucht *termin *gespräch *bericht gesprochen getroffen treffen gewesen war
  waren vorbeigeschaut reingeschaut vorbeigefahren nachtrag nachgetragen notiz stopp vorführung meeting bei beim
  geredet zusammengesessen vorgestellt`);
export const remoteContactVerbs = defineWords(
  'gemailt geschrieben geschickt angerufen versucht versprochen angemahnt gehört bekommen erhalten verpasst verloren gewonnen',
);
export const otherVisitCues = definePhrases(`letzter|letzten|letztes|letzte|vorigen|nächster|nächsten|nächstes
  besuch|termin|mal|gespräch|treffen, folgetermin|zuletzt|abgesagt|verschoben`);
/** A date after one of these is when the report should have been made. */
export const omissionCues = definePhrases('wollte|wollt|hätte|hab|habe ich|das|den_bericht eigentlich? schon?');
export const omissionVerbs = definePhrases(
  'diktieren|einsprechen|eintragen|einzusprechen|einzutragen|erfassen, bericht ~ vergessen',
);
/** Lines of business that can precede the name. */
export const leadingTradeWords = tradeWords;
/** A capitalised name after one of these may be the customer or a person, so it is only proposed. */
export const possibleCustomerLeads = definePhrases('gespräch|termin|treffen|telefonat mit');
export const recordNouns = defineWords(
  '*bericht *notiz nachtrag *angebot angebotsentwurf offerte kostenvoranschlag protokoll',
);
/** Besides `recordNouns`, these end a heading that names no customer. */
export const headingNouns = defineWords(
  '*kalkulation *indikation *vorschlag *übersicht *preis *preise *entwurf *info fazit',
);
/** The word before one of these stands for a customer who is not named. */
export const openCustomerCues = definePhrases(
  'ist|bleibt? noch? offen|unbekannt|unklar|leer, folgt|fehlt, steht noch nicht, trag|trage|reich|reiche ich',
);
/** Everyday words that are part of a name next to a line of business. */
export const nameAdjectives = defineWords('schwarz weiß grün klein groß lang kurz alt stark schnell frei');
/** Words that name the subject of an offer or a circumstance, never a company by themselves. */
export const topicNouns =
  defineWords(`*chtung *ttung *erung *stung *dung *gung *schutz *material *bedarf *mittel *zubehör
  *vertrag *anlage *halle *wetter regen frost hitze kälte nässe`);
/** A customer before one of these was probably not the one visited. */
export const absenceCues = definePhrases(
  'hat|hatte|haben|hatten kurzfristig? abgesagt|geschlossen, ist|war ausgefallen, war keiner|niemand da',
);
/** A customer after one of these was probably not the one visited. */
export const absenceLeads = definePhrases('wollte|sollte ich? eigentlich|erst|zuerst? zu|zum|zur');
/** Names the company of the person met, which outranks the new name of a venue. */
export const affiliationLeads = definePhrases(
  'mit dem|der chef|chefin|inhaber|inhaberin|einkäufer|einkäuferin|team von|vom',
);
/** With the speaker as subject and today's date, these show that an earlier day is not that of the visit. */
export const revisitCues = definePhrases('erwischt|angetroffen|getroffen|besucht, war ~ da|dort|vor_ort');
/** People whose visit is not the speaker's. */
export const visitorNouns = defineWords(
  '*techniker monteur fahrer prüfer kundendienst kollege kollegin wettbewerb wettbewerber konkurrenz',
);
