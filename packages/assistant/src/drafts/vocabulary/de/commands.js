import { definePhrases } from '../phraseSets.js';

const DRAFT = 'es|das|den|ihn|alles|diesen|dieses? ganze|ganzen? entwurf|bericht|besuchsbericht|angebot?';
const SOFTENER = 'bitte|so|mal|jetzt|nochmal|noch_mal|noch_einmal|wieder?';
const START = 'erstell|erstelle|mach|mache|schreib|schreibe|starte|diktiere|oeffne';
const FINISH = 'erstellen|machen|schreiben|anlegen|diktieren|starten|aufnehmen';
const SWITCH = 'wechsel|wechsle|geh|gehe|zurueck|weiter|wechseln|umschalten zurueck? zu|zum|zur|zu_den|auf|in_den';

/** Words around a command that do not change it. */
export const courtesyWords = definePhrases(`bitte|ok|okay|jetzt|danke|gut|super|prima|perfekt|so|und|dann|also|einfach|
  ach|hey|roadlark|mal|sorry|moment|passt, alles klar, kannst|koenntest du, ich moechte|will, lass uns, das passt`);

export const commands = {
  save: definePhrases(`${DRAFT} ${SOFTENER} speichern|abspeichern|sichern|ablegen,
    speicher|speichere|sichere ${DRAFT} ${SOFTENER} ab?, leg|lege ${DRAFT} ${SOFTENER} ab, mit aufgaben speichern`),
  saveWithoutTasks: definePhrases(`${DRAFT} ohne die? aufgabe|aufgaben speichern,
    speichern|speicher|speichere ${DRAFT} aber? ohne die? aufgabe|aufgaben`),
  discard: definePhrases(`${DRAFT} ${SOFTENER} verwerfen|loeschen|abbrechen|wegwerfen|nicht_speichern,
    verwirf|verwerfe|loesch|loesche|vergiss ${DRAFT} ${SOFTENER}, nochmal|noch_mal? von vorn|vorne`),
  readBack:
    definePhrases(`mir? ${DRAFT} ${SOFTENER} vorlesen, lies|les|lese mir? ${DRAFT} mir? ${SOFTENER} ${SOFTENER} vor,
    was steht im entwurf|bericht|angebot, was haben|hast wir|du bisher|bis_jetzt`),
};

export const scenarioSwitches = {
  report:
    definePhrases(`${START}? ein|einen? neuer|neuen|naechster|weiterer|weiteren bericht|besuchsbericht|besuch ${FINISH}?,
    ${START} mir? einen bericht|besuchsbericht, einen? bericht|besuchsbericht ${FINISH},
    ${SWITCH} bericht|berichten|besuchsbericht|berichtsmodus, zum bericht|besuchsbericht wechseln, berichtsmodus`),
  offer:
    definePhrases(`${START}? ein|eine? neues|neue|naechstes|weiteres angebot|offerte ${FINISH}?, ${START} mir? ein angebot,
    ein? angebot ${FINISH} fuer|an, ein angebot ${FINISH}, ${SWITCH} angebot|angeboten|angebotsmodus,
    zum angebot wechseln, angebotsmodus`),
  question: definePhrases(`${SWITCH} frage|fragen|fragemodus, zu den? fragen wechseln, fragemodus, neue frage,
    ich hab|habe eine|ne frage, eine frage stellen`),
};
/** After "Bericht", these make the turn a sales question. */
export const analysisCues = definePhrases(`umsatz|umsaetze|gewinn|marge|top nach|pro|je|fuer|im|von|<number>,
  ueber|zum|zu|mit den|die|dem? umsatz|umsaetze|umsaetzen|gewinn|marge|top`);

export const confirmations = definePhrases(`ja|jawohl|jo|jep|genau|richtig|stimmt|korrekt|passt|ok|okay|gerne|gern|
  bestaetigen|bestaetigt|uebernehmen|einverstanden, nimm|uebernimm den|ihn letzten_preis?,
  den? gleicher|gleichen|letzter|letzten preis uebernehmen|nehmen?, wie beim? letztes|letzten mal`);
export const rejections = definePhrases('nein|nee|ne|noe|falsch, keiner davon|von_beiden?, weder noch');

export const appendLeads =
  definePhrases(`ergaenze|ergaenz|ergaenzen|ergaenzung|nachtrag|notiere|notier|hinzufuegen noch|bitte?,
  fueg|fuege bitte? noch? hinzu, fueg|fuege noch?, schreib|schreibe noch? dazu|rein, noch was|etwas|eins`);
export const customerEditLeads =
  definePhrases(`der|die? kunde|kundin|firma|kundenname ist|war|heisst|lautet eigentlich|doch?,
  aender|aendere|setz|setze den kunden auf|in|zu, kunde|kunden aendern auf|in|zu?, falscher kunde es_war|das_war?, kunde,
  das angebot ist|geht fuer|an, der bericht ist fuer`);
/** Words that may surround a bare value in a correction or an answer. */
export const valueEditWords =
  definePhrases(`mach|mache|machen|aender|aendere|aendern|setz|setze|setzen|verschieb|verschiebe|
  verschieben|korrigiere|korrektur|es|das|die|der|den|dem|daraus|draus|auf|ist|war|sind|waren|sein|soll|sollen|sollte|nein|
  nee|nicht|sondern|statt|lieber|doch|besser|ich|wir|meine|meinte|sagen|nimm|zu|fuer|bei|beim|in|aus|nur|erst|gib|von|
  eigentlich|alles|preise|waehrung`);
export const changeVerbs = definePhrases(`mach|mache|aender|aendere|aendern|setz|setze|verschieb|verschiebe|verschieben|
  korrigiere|korrektur|erhoehe|erhoehen|senke|senken|reduziere|statt|lieber|doch|sondern`);
export const dateEditCues = definePhrases('datum|besuchsdatum|war|waren|fand');
export const dateEditWords = definePhrases(`besuch|termin|gespraech|bericht|angebot|datum|besuchsdatum|dort|da|schon|
  bereits|fand|statt`);
export const titleEditLeads = definePhrases('aender|aendere den titel auf|in|zu, der? titel ist|lautet, titel');
export const replacementLeads = definePhrases('ersetze|ersetz|aender|aendere');
export const replacementSeparators = definePhrases('durch|mit|in|zu');
export const removalCues =
  definePhrases(`entferne|entfernen|loesch|loesche|loeschen|streich|streiche|streichen|vergiss|ohne|
  kein|keine|keinen|raus|weg|weglassen|rausnehmen, nimm|lass ~ raus|weg`);
export const taskWords = definePhrases(
  'aufgabe|aufgaben|erinnerung|erinnerungen|todo|todos|faellig|frist|wiedervorlage',
);
export const allWords = definePhrases('alle|beide|aufgaben|erinnerungen|todos');
export const lastWords = definePhrases('letzte|letzten|letzter|letztere');
export const priceWords = definePhrases('preis|stueckpreis|einzelpreis|kostet|kosten|je|pro|zu');
export const quantityWords = definePhrases('menge|anzahl|stueckzahl');
export const lineWords = definePhrases('position|posten|zeile');
export const completions = definePhrases("fertig|ende, das war's|wars, das ist alles");
export const removalWords =
  definePhrases(`entferne|entfernen|loesch|loesche|loeschen|streich|streiche|streichen|vergiss|
  raus|weg|weglassen|rausnehmen|nimm|lass`);
