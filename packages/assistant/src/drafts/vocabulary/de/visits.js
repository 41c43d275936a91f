import { definePhrases, defineWords } from '../phraseSets.js';

const ARTICLE = 'der|die|das|den|dem';

/** Phrases after which any name is the customer's. */
export const customerLeads = definePhrases(`firma|fa,
  besuch|kaltbesuch|erstbesuch|termin|ersttermin|stopp|gespraech|kaltakquise|war|gerade|eben|grad bei ${ARTICLE}?,
  bericht|besuchsbericht|notiz|nachtrag|angebot|angebotsentwurf|offerte|kostenvoranschlag fuer|an|zu|zur|zum|fuers? ${ARTICLE}?,
  kunde|kundin|kunden|neukunde|neukunden|neukundin|interessent|interessenten ist|war|heisst? ${ARTICLE}?,
  komme|komm gerade|grad|eben? von|vom|aus ${ARTICLE}?, namens, die|der|das|firma|laden|betrieb heissen|heisst, bericht|besuchsbericht ueber ${ARTICLE}?, gespraechsnotiz|aktennotiz|protokoll|preisangebot|kurzbericht fuer|an|zu|zur|zum? ${ARTICLE}?, angebot|offerte geht an ${ARTICLE}?, kaltbesuch|kaltakquise|erstbesuch|erstkontakt|neukontakt, neuer|neue kontakt|anfrage|adresse`);
/** Phrases after which a name is the customer's if it is known or looks like a company's. */
export const weakCustomerLeads = definePhrases(`bei|fuer|mit|von|an|in|zu|war|ist|besuch|termin|auf ${ARTICLE}?,
  beim|im|ins|vom|vorm|vor_dem|vor_der|zur|zum|fuers|ans, inhaber|inhaberin|chef|chefin|geschaeftsfuehrer|geschaeftsfuehrerin|einkaeufer der|des`);
/** Those of `customerLeads` that a town can follow as well. */
export const travelLeads = definePhrases('komme|komm gerade|grad|eben? aus|von');

/** Near the start of a dictation these count as `customerLeads`. */
export const openingCustomerLeads = definePhrases('bei|fuer');
export const newCustomerCues = definePhrases(`neukunde|neukunden|neukundin|interessent|interessenten|kaltbesuch|
  kaltakquise|erstbesuch|erstkontakt, neuer|neuen|kein kunde|kunden, ein neuer, nicht im system, nicht angelegt, nicht in der kartei|liste|datenbank, noch nie ~ gekauft|bestellt, neuer kontakt, keine kundennummer, kein konto|kundenkonto`);

/** Phrases after which a company is a third party. */
export const thirdPartyLeads =
  definePhrases(`empfehlung|tipp|angebot|preis|preise|empfohlen|gegenueber von|vom|durch ${ARTICLE}?,
  wettbewerber|konkurrent|konkurrenz|mitbewerber|lieferant|lieferanten ist|war|heisst?,
  kaufen|kauft|beziehen|bezieht|bestellen|bestellt ~ bei|von|beim, wie|als bei|beim|fuer? ${ARTICLE}?,
  frueher|vorher bei|beim ${ARTICLE}?, neben|beliefern|beliefert|gegen ${ARTICLE}?, weg zu|zum|zur, zulieferer von|fuer,
  kam|kommt ueber ${ARTICLE}?, rueckweg|heimweg|weg|rueckfahrt von|vom ${ARTICLE}?`);
export const competitorCues = definePhrases(`wettbewerb|wettbewerber|wettbewerbers|konkurrenz|konkurrent|konkurrenten|
  mitbewerber|konkurrenzangebot|gegenangebot|vergleichsangebot|wechselbereit|unterboten|unterbietet|fremdfabrikat,
  kaufen|kauft|beziehen|bezieht|bestellen ~ bei|von|woanders, anderen|anderer|bisherigen|bisheriger|jetzigen
    lieferant|lieferanten|anbieter, ist|sind|liegt|liegen ~ billiger|guenstiger|drunter, auch mit drin|im_rennen`);
export const ownCompanyCues = definePhrases('bei|von uns, wir sind|liegen');

/** Words that name a line of business, so that they belong to a company name without identifying it. */
export const tradeWords =
  defineWords(`*bau *technik *erei *werke *werk *handel *handlung *service *logistik *haus *markt
  *zentrum *center *klinik klinikum *hotel *hof *betrieb *betriebe *dienst *dienste *systeme *transporte *verpackungen
  *praxis *apotheke *heim *schule *fabrik *manufaktur *muehle *werft *reinigung *werkstatt *werkstaetten *verarbeitung
  *bearbeitung *fertigung *beschichtung *veredelung *entsorgung *genossenschaft *studio *labor *waren *moebel
  elektro reifen spedition druck gebrueder gebr soehne sohn partner gruppe sanitaer heizung metall stahl holz glas
  kunststoff kunststoffe getraenke restaurant café weingut gemeinde stadt maler dachdecker baecker metzger schreiner
  transport recycling chemie pharma textil fenster kuechen fliesen baustoffe maschinen werkzeuge hydraulik
  elektronik automotive catering solar energie kfz verpackung bedachungen *schmiede *stube *laden *kontor *vertrieb *verleih
  *vermietung *verlag *institut *anlagen *geraete *teile *produkte *industrie *grosskueche *park *bad *stift *verein
  *verwaltung *gesellschaft *montagen *metall *stahl *holz *druck *guss *design installateur elektriker tischler
  schlosser zimmerer pension gaststaette feinkost obst fleisch beton kies garage carrosserie autoteile *zucht *anstalt *agentur *shop`);

/** Phrases that date the visit wherever they stand. */
export const presenceCues = definePhrases(`ich war ~ dort|da|vor_ort|bei_denen, war ich ~ dort|da|vor_ort|bei_denen,
  war <time> dort|da|vor_ort, besuch|termin|gespraech|treffen|das selbst? war|fand|ist_von|ist_noch_von, besuchsdatum|besuchstag,
  mir <time> ~ gezeigt, bin ich|dann|deshalb? dann? <time> hin|hingefahren|vorbeigefahren`);
/** Phrases that date the visit at the start of a report or beside the customer's name. */
export const visitCues =
  defineWords(`*besuch besucht *termin *gespraech *bericht gesprochen getroffen treffen gewesen war
  waren vorbeigeschaut reingeschaut vorbeigefahren nachtrag nachgetragen notiz stopp vorfuehrung meeting bei beim
  geredet zusammengesessen vorgestellt`);
export const remoteContactVerbs = defineWords(
  'gemailt geschrieben geschickt angerufen versucht versprochen angemahnt gehoert bekommen erhalten verpasst verloren gewonnen *liefert *lieferten',
);
/** Stands for the customer's premises. */
export const premisesCues = definePhrases('dort|vor_ort, bei denen|ihnen');

export const otherVisitCues = definePhrases(`letzter|letzten|letztes|letzte|vorigen|naechster|naechsten|naechstes
  besuch|termin|mal|gespraech|treffen, folgetermin|zuletzt|abgesagt|verschoben`);
/** A date after one of these is when the report should have been made. */
export const omissionCues = definePhrases('wollte|wollt|haette|hab|habe ich|das|den_bericht eigentlich? schon?');
export const lateReportCues = definePhrases(
  'diktieren|einsprechen|eintragen|einzusprechen|einzutragen|erfassen, bericht ~ vergessen',
);
/** Lines of business that can precede the name. */
export const leadingTradeWords = tradeWords;
/** A capitalised name after one of these may be the customer or a person, so it is only proposed. */
export const possibleCustomerLeads = definePhrases('gespraech|termin|treffen|telefonat mit');
export const recordNouns = defineWords(
  '*bericht *notiz nachtrag *angebot angebotsentwurf offerte kostenvoranschlag protokoll',
);
/** Besides `recordNouns`, these end a heading that names no customer. */
export const headingNouns = defineWords(
  '*kalkulation *indikation *vorschlag *uebersicht *preis *preise *entwurf *info fazit',
);
/** The word before one of these stands for a customer who is not named. */
export const openCustomerCues = definePhrases(
  'ist|bleibt? noch? offen|unbekannt|unklar|leer, folgt|fehlt, steht noch nicht, trag|trage|reich|reiche ich',
);
/** Everyday words that are part of a name next to a line of business. */
export const nameAdjectives = defineWords('schwarz weiss gruen klein gross lang kurz alt stark schnell frei');
/** Words that name the subject of an offer or a circumstance, never a company by themselves. */
export const topicNouns =
  defineWords(`*chtung *ttung *erung *stung *dung *gung *schutz *material *bedarf *mittel *zubehoer
  *vertrag *anlage *halle *wetter regen frost hitze kaelte naesse`);
/** A customer before one of these was probably not the one visited. */
export const absenceCues = definePhrases(
  'hat|hatte|haben|hatten kurzfristig? abgesagt|geschlossen, ist|war ausgefallen, war keiner|niemand da',
);
/** A customer after one of these was probably not the one visited. */
export const absenceLeads = definePhrases('wollte|sollte ich? eigentlich|erst|zuerst? zu|zum|zur');
/** Names the company of the person met, which outranks the new name of a venue. */
export const affiliationLeads = definePhrases(
  'mit dem|der chef|chefin|inhaber|inhaberin|einkaeufer|einkaeuferin|team von|vom',
);
/** With the speaker as subject and today's date, these show that an earlier day is not that of the visit. */
export const revisitCues = definePhrases('erwischt|angetroffen|getroffen|besucht, war ~ da|dort|vor_ort');
/** People whose visit is not the speaker's. */
export const visitorNouns = defineWords(
  '*techniker monteur fahrer pruefer kundendienst kollege kollegin wettbewerb wettbewerber konkurrenz',
);
