import { definePhrases, defineWords } from '../phraseSets.js';

export const currencies = {
  EUR: definePhrases('€|eur|euro|euros'),
  GBP: definePhrases('£|gbp, britische|britischen? pfund sterling?'),
  USD: definePhrases('$|usd|usdollar, us? dollar'),
  CHF: definePhrases('chf|sfr|stutz, schweizer? franken'),
};
/** The key `any` is a hundredth of whichever currency the offer has. */
export const minorUnits = { CHF: defineWords('rappen'), GBP: defineWords('pence'), any: defineWords('cent cents ct') };
export const percentWords = definePhrases('%|prozent');

export const units =
  defineWords(`stueck stk st einheit einheiten karton kartons box boxen paar rolle rollen fass faesser
  faessern kanister kanistern dose dosen liter litern feld felder feldern packung packungen pack packs paeckchen paket
  pakete palette paletten kiste kisten sack saecke flasche flaschen satz saetze set sets eimer gebinde meter metern
  quadratmeter kilo kilogramm kg tonne tonnen schachtel schachteln tube tuben beutel bund lizenz lizenzen stunde
  stunden tag tage tagen manntage ve mal x saecken eimern gebinden beuteln paketen saetzen paare paaren quadratmetern`);
/** A number before one of these describes an item or its setting and is no quantity. */
export const measureWords =
  defineWords(`mm cm m millimeter zentimeter my mue zoll watt w volt v kw ampere bar gramm g ml
  grad newtonmeter nm lumen er leute mann mitarbeiter mitarbeitern personen teilnehmer azubis monteure fahrer
  standorte standorten filialen schichten sachen dinge positionen posten punkte varianten woche wochen monat monate
  monaten jahr jahre jahren minuten`);
/** A number after one of these is a label. */
export const labelWords =
  defineWords(`position pos posten punkt *nummer nr groesse groessen typ modell version *klasse stufe
  iso din en hlp halle werk gebaeude tor linie bauabschnitt variante artikel serie ausschreibung anfrage`);

export const unitPricePrefixes = definePhrases(`zu|à|a|je|jeweils|@|x|mal, zu|fuer je|jeweils,
  zum? stueckpreis|einzelpreis|paarpreis|literpreis|rollenpreis|kartonpreis|tagessatz|stundensatz von|ist?,
  das|die|der|pro|je stueck|rolle|paar|fass|karton|liter|kanister|feld|box|packung|tag fuer|zu|kostet?`);
export const pricePrefixes = definePhrases(`fuer|kostet|kosten|preis|macht,
  preis|festpreis|pauschalpreis|sonderpreis|paketpreis|gesamtpreis|komplettpreis|aktionspreis|pauschale von|ist|auf?,
  kommt|kommen auf, liegt|liegen bei, sagen wir, geeinigt|runter auf, runden|runde|rund|abgerundet|gerundet wir|ich? das? ab? auf`);
export const priceHedges = defineWords('nur etwa rund ca circa genau glatt glatte netto dann noch nochmal : ,');
export const unitPriceSuffixes = definePhrases('jeweils|stueckpreis|einzelpreis');
export const perWords = defineWords('pro je per / das die der den');
export const priceScales = definePhrases('das dutzend|hundert|tausend');
export const totalCues = definePhrases(`zusammen|insgesamt|gesamt|pauschal|pauschale|festpreis|pauschalpreis|paketpreis|
  gesamtpreis|komplettpreis|komplett|einmalig|summe|gesamtsumme|fixpreis|komplettpaket|gesamtpaket|endpreis,
  alles in allem, fuer alle|alles|beide, das|im|als paket, total|gesamthaft|gesamtbetrag|rundum`);
/** Those of `totalCues` that can as well qualify the next word. */
export const weakTotalCues = definePhrases('komplett|zusammen|einmalig|total|rundum');
/** Introduces a price that replaces the sum of the lines. */
export const finalPriceCues = definePhrases(`glatt|glatte|abgerundet|runden|paketpreis|sonderpreis|endpreis|hauspreis,
  sagen wir, das|im|als paket, fuer alles, alles zusammen fuer`);
export const sumCues = definePhrases(
  'macht|ergibt|sind|waeren|also|summe|gesamt|insgesamt|zusammen|gesamtsumme|gesamtwert',
);

const DISCOUNT_NOUNS = '*rabatt *nachlass abzug *gutschrift *bonus abschlag inzahlungnahme kulanz';
export const discountCues = defineWords(`${DISCOUNT_NOUNS} abzueglich abzgl minus weniger runter abziehen ab`);
export const discountPrefixes = definePhrases(`abzueglich|abzgl|minus|weniger,
  rabatt|nachlass|abzug|gutschrift|abschlag von|ist|auf|in_hoehe_von?`);
export const discountSuffixes = defineWords(`${DISCOUNT_NOUNS} runter abziehen abgezogen weniger nachlassen`);
export const grantCues = definePhrases(
  `geben|geb|gebe|gibt|kriegt|kriegen|bekommt|bekommen|gewaehren|geeinigt|machen|entgegen|entgegenkommen|ueblichen|gewohnten|einraeumen|eingeraeumt`,
);
export const otherPercentCues = definePhrases(`mehrwertsteuer|mwst|umsatzsteuer|ust|steuer|skonto|anzahlung|vorkasse|
  luftfeuchtigkeit|marge|baumwolle|recycling|teurer|mehr|zinsen|provision, billiger|guenstiger als, bei auftrag|lieferung|abnahme|zahlung`);
/** A percentage of no known kind needs no question next to one of these. */
export const statisticCues = defineWords(
  'umsatz wachstum gestiegen gewachsen gesunken sicher chance fett alkohol ausschuss zahlung zahlbar',
);
export const surchargeCues = defineWords('*zuschlag *aufschlag aufpreis');
export const wholeOfferCues =
  definePhrases(`alles|ganze|gesamt|gesamte|gesamten|gesamtsumme|summe|beides|beide|komplett|
  insgesamt|auftrag|obendrauf|total|gesamtbetrag|gesamtpreis|endsumme|warenwert|auftragswert`);

/** Services that are priced as one sum. */
export const serviceWords = defineWords(`*lieferung versand *kosten fracht porto transport *montage installation aufbau
  einbau einrichtung inbetriebnahme einweisung schulung entsorgung anfahrt verpackung *gebuehr kalibrierung
  frachtpauschale anfahrtspauschale versandpauschale montagepauschale lieferpauschale wartung reparatur miete *pruefung`);
export const freeCues = definePhrases(
  'gratis|kostenlos|kostenfrei|umsonst|geschenkt, ohne berechnung|aufpreis, aufs haus',
);
export const additionCues = defineWords('plus und sowie dazu zuzueglich zzgl ausserdem dann noch');
export const recurringPeriods = {
  week: definePhrases('woechentlich|wochenmiete, pro|je|jede|die|in_der|/ woche'),
  month: definePhrases(
    'monatlich|monatliche|monatlichen|monatsmiete|monatsrate|monatspauschale|mtl, pro|je|jeden|im|den|/ monat',
  ),
  quarter: definePhrases(
    'vierteljaehrlich|vierteljaehrliche|vierteljaehrlicher|quartalsweise, pro|je|jedes|im|das|/ quartal',
  ),
  year: definePhrases(
    'jaehrlich|jaehrliche|jaehrlicher|jahresrechnung|jahreszahlung|jahrespreis|jahresgebuehr|jahrespauschale, pro|je|jedes|im|das|/ jahr',
  ),
};
export const billingCues = defineWords(
  '*rechnung *rechnet *zahlung zahlweise zahlungsweise zahlbar *zahlt voraus vorab',
);

export const validityCues = definePhrases(
  'gueltig|gueltigkeit|gilt|gelten|bindefrist|befristet|angebotsfrist|preisbindung',
);
/** A duration beside one of these is not the term of a contract. */
export const otherDurationCues = definePhrases(`garantie|gewaehrleistung|kuendigungsfrist|zahlungsziel|zahlung|zahlbar|
  lieferzeit|lieferung|gueltig|gueltigkeit|gilt|bindefrist|gratis|kostenlos|netto|ziel|skonto`);

/** Words that are dropped from both ends of an item description. */
export const descriptionNoise = defineWords(`angebot angebotsentwurf offerte kostenvoranschlag entwurf neues *preis
  kostet kosten pauschal pauschale zusammen insgesamt gesamt glatt position posten x mal je jeweils à will wollen
  moechte moechten braucht brauchen anbieten bieten ist sind waeren macht mach kommt kommen kriegt kriegen bekommt
  bekommen nehmen nimmt zuzueglich zzgl netto einmalig erstellen schreib haette haetten @ tagessatz stundensatz anlegen lautet betraegt erhaelt erhalten sagen genauso ebenso viele`);
/** Verbs that, in an offer, state its terms or instruct the assistant. */
export const termVerbs = defineWords(`anbieten bieten geben machen rechnen berechnen abziehen ausweisen aufnehmen
  erstellen schreiben reinschreiben dazuschreiben vermerken erwaehnen liefern ausliefern montieren aufbauen
  einbauen nehmen lassen nachlassen gewaehren ansetzen kalkulieren auffuehren packen legen gehen runtergehen runden
  einrechnen sagen aufsetzen anlegen uebernehmen fertigmachen bleiben halten setzen mitnehmen hinweisen angeben`);
/** Verbs that name a term of an offer even with a date. */
export const deliveryVerbs = defineWords(
  'liefern ausliefern anliefern montieren aufbauen einbauen halten anbieten bieten',
);
/** Phrases around an amount or a percentage that make it a deduction. */
export const deductionCues =
  definePhrases(`<figure> weg|guenstiger|billiger|gutgeschrieben|gutschreiben|angerechnet|anrechnen|
  verrechnen|verrechnet|entgegen|zurueck|erlassen, gehen|geht|kommen|kommt|zieh|ziehe|ziehen ~ <figure> ~ ab|runter|weg,
  <figure> gehen|geht|fallen|kommen|ziehen|zieh|ziehe|lassen|lass|lasse ~ ab|runter|weg|nach, <figure> ~ abziehen|abgezogen|runter|in_zahlung,
  <figure> fuer das|den|die|ihr|ihren|sein|seinen altgeraet|alte|alten|altes|altmaschine, <figure> aus|als kulanz|rabatt|nachlass|gutschrift`);
export const priceSuffixes = defineWords('inklusive inkl montiert geliefert komplett frei angeboten genannt gesagt');
/** A sentence with one of these is meant for the customer who reads the offer. */
export const remarkCues =
  defineWords(`*lieferung liefertermin lieferzeit lieferbar liefern geliefert versand *kosten fracht
  zahlung zahlbar zahlungsziel *konditionen *bedingungen skonto *garantie gewaehrleistung *steuer mwst inklusive
  enthalten inbegriffen exklusive zuzueglich vorbehalt vorbehaltlich freibleibend *montage ausfuehrung anzahlung
  optional alternativ wahlweise raten farbe groesse groessen rabatt`);
export const samePriceCues = definePhrases('gleichen|gleicher|selben|selber|derselbe preis|stueckpreis|kurs, dito');
export const sameCountCues = definePhrases(
  'genauso|ebenso|gleich viele|viel, gleiche|selbe|dieselbe anzahl|menge|stueckzahl',
);

export const ownPriceCues = definePhrases('unser|mein angebot|preis, wir|ich bieten|biete, bieten|biete wir|ich');
export const feeCues = defineWords('*pauschale *zuschlag aufpreis extra zusaetzlich obendrauf dazu hinzu einmalig');
export const sharedPriceCues = definePhrases('alle|beide|beides zu|fuer|à je|jeweils?, zu|fuer? jeweils zu|fuer?');
export const freePeriodCues = definePhrases(
  '<number>? monat|monate|woche|wochen ist|sind? frei|gratis|kostenlos|umsonst',
);
export const revisionCues = definePhrases('nee|nein|halt|sorry|moment|korrektur|lieber|doch|stattdessen|erhoehen');
/** A count after one of these replaces the one before. */
export const recountLeads = definePhrases(
  'nee|nein|halt|sorry|moment er|sie|die|es will|wollen|wollte|wollten|sagte|braucht|brauchen|waren doch?',
);
export const lineRemovalCues = definePhrases(
  'weglassen|streichen|streich|vergiss|rausnehmen|entfallen, lass|nimm ~ weg|raus, doch nicht|keine',
);
export const partialDiscountCues = definePhrases(`halben|halber preis,
  <number>|einer|eine|einen davon gibt's|ist|sind? gratis|kostenlos|umsonst|geschenkt,
  <number> sind gratis|kostenlos|umsonst, berechnet werden nur`);
export const repetitionCues = definePhrases(
  'dasselbe|das_gleiche|das_ganze|alles nochmal|noch_mal|noch_einmal|zweimal|dreimal|doppelt, das_ganze|alles mal <number>',
);
export const distributionCues =
  definePhrases(`je|jeweils|jeder|jede|jedem kriegt|bekommt|braucht? <number>|ein|eine|einen,
  pro ~ <number>|ein|eine|einen`);
/** Within a line, one of these makes its quantity or its price uncertain. */
export const uncertainLineCues = definePhrases(`fuer|in|an jede|jeden|jeder|jedes|jedem, zwischen <number>|<money> und,
  <number> oder <number>, inklusive|inkl mehrwertsteuer|mwst, pro|je mann|person|monteur und tag|stunde`);
export const countPartitives = definePhrases('davon gratis|kostenlos|umsonst|geschenkt|in');
/** Words that are an amount of money by themselves. */
export const banknotes = { 100: definePhrases('einen|nen hunderter'), 1000: definePhrases('einen|nen tausender') };
/** A quantity after one of these repeats an earlier one in another unit. */
export const restatementLeads = definePhrases(
  'sind|waeren|macht|ergibt|entspricht|also dann? also|so|etwa|genau|rund?',
);
/** Words about the customer that cannot start the description of a lump sum. */
export const headingWords = defineWords('*kunde *kunden kundenname kundennamen interessent neu neuer offen');
/** A number before one of these is a budget and no quantity. */
export const spendingVerbs = definePhrases(
  'ausgeben|ausgegeben|zahlen|gezahlt|bezahlen|bezahlt|investieren|eingeplant|budget',
);
export const vagueItemWords = defineWords('projekt paket komplettpaket gesamtpaket');
