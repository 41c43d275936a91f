import { definePhrases } from '../phraseSets.js';

const DRAFT = 'es|das|den|ihn|alles|diesen|dieses? ganze|ganzen? entwurf|bericht|besuchsbericht|angebot?';
const SOFTENER = 'bitte|so|mal|jetzt|nochmal|noch_mal|noch_einmal|wieder?';
const START = 'erstell|erstelle|mach|mache|schreib|schreibe|starte|diktiere|öffne';
const FINISH = 'erstellen|machen|schreiben|anlegen|diktieren|starten|aufnehmen';
const SWITCH = 'wechsel|wechsle|geh|gehe|zurück|weiter|wechseln|umschalten zurück? zu|zum|zur|zu_den|auf|in_den';

/** Words around a command that do not change it. */
export const courtesyWords = definePhrases(`bitte|ok|okay|jetzt|danke|gut|super|prima|perfekt|so|und|dann|also|einfach|
  ach|hey|roadlark|mal|sorry|moment|passt, alles klar, kannst|könntest du, ich möchte|will, lass uns, das passt`);

export const commands = {
  save: definePhrases(`${DRAFT} ${SOFTENER} speichern|abspeichern|sichern|ablegen,
    speicher|speichere|sichere ${DRAFT} ${SOFTENER} ab?, leg|lege ${DRAFT} ${SOFTENER} ab, mit aufgaben speichern`),
  saveWithoutTasks: definePhrases(`${DRAFT} ohne die? aufgabe|aufgaben speichern,
    speichern|speicher|speichere ${DRAFT} aber? ohne die? aufgabe|aufgaben`),
  discard: definePhrases(`${DRAFT} ${SOFTENER} verwerfen|löschen|abbrechen|wegwerfen|nicht_speichern,
    verwirf|verwerfe|lösch|lösche|vergiss ${DRAFT} ${SOFTENER}, nochmal|noch_mal? von vorn|vorne`),
  readBack:
    definePhrases(`mir? ${DRAFT} ${SOFTENER} vorlesen, lies|les|lese mir? ${DRAFT} mir? ${SOFTENER} ${SOFTENER} vor,
    was steht im entwurf|bericht|angebot, was haben|hast wir|du bisher|bis_jetzt`),
};

export const scenarioSwitches = {
  report:
    definePhrases(`${START}? ein|einen? neuer|neuen|nächster|weiterer|weiteren bericht|besuchsbericht|besuch ${FINISH}?,
    ${START} mir? einen bericht|besuchsbericht, einen? bericht|besuchsbericht ${FINISH},
    ${SWITCH} bericht|berichten|besuchsbericht|berichtsmodus, zum bericht|besuchsbericht wechseln, berichtsmodus`),
  offer:
    definePhrases(`${START}? ein|eine? neues|neue|nächstes|weiteres angebot|offerte ${FINISH}?, ${START} mir? ein angebot,
    ein? angebot ${FINISH} für|an, ein angebot ${FINISH}, ${SWITCH} angebot|angeboten|angebotsmodus,
    zum angebot wechseln, angebotsmodus`),
  question: definePhrases(`${SWITCH} frage|fragen|fragemodus, zu den? fragen wechseln, fragemodus, neue frage,
    ich hab|habe eine|ne frage, eine frage stellen`),
};
/** After "Bericht", these make the turn a sales question. */
export const analysisCues = definePhrases(`umsatz|umsätze|gewinn|marge|top nach|pro|je|für|im|von|<number>,
  über|zum|zu|mit den|die|dem? umsatz|umsätze|umsätzen|gewinn|marge|top`);

export const confirmations = definePhrases(`ja|jawohl|jo|jep|genau|richtig|stimmt|korrekt|passt|ok|okay|gerne|gern|
  bestätigen|bestätigt|übernehmen|einverstanden, nimm|übernimm den|ihn letzten_preis?,
  den? gleicher|gleichen|letzter|letzten preis übernehmen|nehmen?, wie beim? letztes|letzten mal`);
export const rejections = definePhrases('nein|nee|ne|nö|falsch, keiner davon|von_beiden?, weder noch');

export const appendLeads =
  definePhrases(`ergänze|ergänz|ergänzen|ergänzung|nachtrag|notiere|notier|hinzufügen noch|bitte?,
  füg|füge bitte? noch? hinzu, füg|füge noch?, schreib|schreibe noch? dazu|rein, noch was|etwas|eins`);
export const customerEditLeads =
  definePhrases(`der|die? kunde|kundin|firma|kundenname ist|war|heißt|lautet eigentlich|doch?,
  änder|ändere|setz|setze den kunden auf|in|zu, kunde|kunden ändern auf|in|zu?, falscher kunde es_war|das_war?, kunde,
  das angebot ist|geht für|an, der bericht ist für`);
/** Words that may surround a bare value in a correction or an answer. */
export const valueEditWords =
  definePhrases(`mach|mache|machen|änder|ändere|ändern|setz|setze|setzen|verschieb|verschiebe|
  verschieben|korrigiere|korrektur|es|das|die|der|den|dem|daraus|draus|auf|ist|war|sind|waren|sein|soll|sollen|sollte|nein|
  nee|nicht|sondern|statt|lieber|doch|besser|ich|wir|meine|meinte|sagen|nimm|zu|für|bei|beim|in|aus|nur|erst|gib|von|
  eigentlich|alles|preise|währung`);
export const changeVerbs = definePhrases(`mach|mache|änder|ändere|ändern|setz|setze|verschieb|verschiebe|verschieben|
  korrigiere|korrektur|erhöhe|erhöhen|senke|senken|reduziere|statt|lieber|doch|sondern`);
export const dateEditCues = definePhrases('datum|besuchsdatum|war|waren|fand');
export const dateEditWords = definePhrases(`besuch|termin|gespräch|bericht|angebot|datum|besuchsdatum|dort|da|schon|
  bereits|fand|statt`);
export const titleEditLeads = definePhrases('änder|ändere den titel auf|in|zu, der? titel ist|lautet, titel');
export const replacementLeads = definePhrases('ersetze|ersetz|änder|ändere');
export const replacementSeparators = definePhrases('durch|mit|in|zu');
export const removalCues =
  definePhrases(`entferne|entfernen|lösch|lösche|löschen|streich|streiche|streichen|vergiss|ohne|
  kein|keine|keinen|raus|weg|weglassen|rausnehmen, nimm|lass ~ raus|weg`);
export const taskWords = definePhrases(
  'aufgabe|aufgaben|erinnerung|erinnerungen|todo|todos|fällig|frist|wiedervorlage',
);
export const allWords = definePhrases('alle|beide|aufgaben|erinnerungen|todos');
export const lastWords = definePhrases('letzte|letzten|letzter|letztere');
export const priceWords = definePhrases('preis|stückpreis|einzelpreis|kostet|kosten|je|pro|zu');
export const quantityWords = definePhrases('menge|anzahl|stückzahl');
export const lineWords = definePhrases('position|posten|zeile');
export const completions = definePhrases("fertig|ende, das war's|wars, das ist alles");
export const removalWords = definePhrases(`entferne|entfernen|lösch|lösche|löschen|streich|streiche|streichen|vergiss|
  raus|weg|weglassen|rausnehmen|nimm|lass`);
