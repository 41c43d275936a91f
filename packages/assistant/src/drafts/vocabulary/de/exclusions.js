// Cues that keep a spoken figure out of an offer's total. `<figure>` is the price or the discount in question.
import { definePhrases, defineWords } from '../phraseSets.js';

/** A price or percentage after one of these is not a term of the offer. */
export const referenceCues =
  definePhrases(`liste|listenpreis|katalogpreis|normalerweise|normal|normalpreis|regulaer|sonst|
  eigentlich|uvp|budget|bisher|frueher|zuletzt|aktuell|zahlen|zahlt|gezahlt|bezahlt|statt|anstatt|wettbewerb|wettbewerber|
  konkurrenz|verlangt|bietet|nimmt|anzahlung|mindestbestellwert|spart|sparen|ersparnis|umsatz|wollte|wollten|gefordert|waren,
  letztes|letzten mal|jahr, alter|alte preis, mehr|weniger als, liegt bei, frei haus? ab, einkaufspreis|schmerzgrenze|limit|obergrenze|preisvorstellung|zielpreis|vorjahrespreis|ueblicherweise|offen, letzte bestellung`);
/** Those of `referenceCues` that can be part of an item's name. */
export const itemModifiers = defineWords('budget');
/** Nouns that continue a reference cue and name no item. */
export const referenceNouns = defineWords('*preis *preise *wert *angebot *angebote');
/** Cancels a preceding reference cue. */
export const offerCues = definePhrases(`aber|jetzt|diesmal|wir|ich|unser|angebot|anbieten|sonderpreis|kriegt|kriegen|
  bekommt|bekommen|geeinigt|also, zum listenpreis, fuer ihn|sie|die`);
/** Past forms that describe a product and do not report an earlier price. */
export const productParticiples = defineWords('ueberholte *ierte');
/** Those of `referenceCues` that name the seller's regular price. */
export const listPriceCues = definePhrases('liste|listenpreis|katalogpreis|normalerweise|normalpreis|regulaer|uvp');

const WAIVERS =
  'erlasse|erlass|erlassen|entfaellt|entfallen|uebernehmen|uebernehme|schenk|schenke|schenken|gratis|kostenlos';

/** Marks an option or a part payment. */
export const exclusionCues = definePhrases(`optional|alternativ|wahlweise|auf_wunsch ~ <figure>,
  als option|alternative ~ <figure>, zahlbar? in <number> raten|teilzahlungen zu|à|von? je|jeweils? <figure>,
  inklusive|inkl|einschliesslich <figure>`);
/** Marks a figure that probably does not count, so that the speaker has to confirm the total without it. */
export const probableExclusionCues = definePhrases(`ohne|keine die|den? <figure>,
  die|den <figure> ~ ${WAIVERS}, von <figure> ${WAIVERS},
  inklusive|inkl|einschliesslich|davon|enthaelt|beinhaltet <figure>, nach abzug_von? <figure>,
  <figure> rabatt|nachlass? ist|sind? da? schon|bereits drin|enthalten|abgezogen|eingerechnet|beruecksichtigt, schon|bereits <figure> ~ drin|enthalten|abgezogen,
  <figure> anzahlung|vorab|kaution, oder <number>|ein|eine|einen|das|den|die ~ <figure>, variante <number>|b ~ <figure>,
  ab <number> ~ <figure>, <figure> rabatt|nachlass gibt's|gibt_es? erst|nur? ab <number>|<money>,
  wenn|falls er|sie|die <number> ~ <figure>, <figure> auf_wunsch|bei_bedarf|als_option|falls_gewuenscht,
  <figure> ~ auf|fuer|bei|beim die|den|der? naechste|naechsten bestellung|auftrag|lieferung`);
/** After a discount, one of these says that it was not granted. */
export const refusalCues = definePhrases(`abgelehnt|ausgeschlossen|verweigert, nein gesagt, keine chance,
  nicht drin|moeglich|machbar|genehmigt, geht|gibt's|gibt_es|kriegt_er|bekommt_er|geb_ich|gebe_ich aber|leider? nicht`);
/** With one of these, a refusal concerns a higher discount. */
export const limitWords = defineWords('mehr tiefer weiter');

/** In a task, a figure beside one of these is the task's topic and no term of the offer. */
export const topicCues = defineWords(
  'wegen bezueglich ob *fragen *klaeren pruefen *sprechen freigabe freigeben genehmigen rechnung',
);

/** These reverse a negation: "vergiss den Rabatt nicht" grants it. */
export const forgetVerbs = defineWords('vergiss vergessen');
