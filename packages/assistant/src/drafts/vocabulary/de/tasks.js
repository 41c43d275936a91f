import { definePhrases, defineWords } from '../phraseSets.js';

const REMINDER_REQUESTS = `erinner|erinnere|erinnre|erinnern_sie mich, neue aufgabe|erinnerung,
  stups|stupse|ping|weck|wecke|benachrichtige|piep|nerv mich, gib mir ~ stups|erinnerung|stupser|schubs,
  setz|setze|schreib|schreibe|pack mir|das|es? bitte|mal|noch? auf|in die|meine|den|meinen liste|todoliste|zettel|kalender,
  lass mich nicht vergessen, ich brauch|brauche eine|ne erinnerung, merk dir|mal,
  notiz an|fuer mich selbst?, erstell|erstelle|leg|lege|setz|setze|mach|mache|stell|stelle mir? bitte? eine|ne neue?
    aufgabe|erinnerung|wiedervorlage an?`;

/** Requests for a task, which are commands at the start of a turn. */
export const reminderRequests = definePhrases(`${REMINDER_REQUESTS}, kannst|koenntest du mich`);

/** Phrases that introduce a task within a dictation. */
export const reminderLeads = definePhrases(`${REMINDER_REQUESTS}, kannst|koenntest du mich|mir,
  trag|trage|notier|notiere|setz|setze|schreib|leg mir, ich_darf? nicht vergessen, dran|daran denken,
  erste|zweite|dritte|weitere|meine|einzige|noch_eine? aufgabe|aufgaben|todo|todos|to_do|to_dos|hausaufgabe <number>? fuer_mich?,
  erinnerung|merker|merken|wiedervorlage, mein|der|die? naechster|naechste schritt|schritte ist|sind?,
  was ich ~ muss|soll|werde|mache ist, sag mir <time> bescheid, offener|offene punkt|punkte fuer_mich|meinerseits?, zu erledigen|tun :,
  fuer mich bleibt|heisst_das, bleibt fuer mich, massnahme|massnahmen|aktion|wv :, bitte notieren|eintragen|vormerken|merken|erinnern|einplanen,
  notieren|eintragen|vormerken|notiere|notier|kalendereintrag :|<time>, trag|trage bitte? ein, fuer mich :, <number> punkte|sachen|dinge|aufgaben|todos fuer_mich|zu_tun|zu_erledigen, bitte <time> notieren|eintragen|vormerken|erinnern|einplanen`);

/** Another person's request; the speaker's action follows. */
export const requestLeads = definePhrases(`will|wollen|moechte|moechten|erwartet|erwarten|wuenscht|bittet ~ dass ich,
  hat|haben mich ~ gebeten, bat|bittet|baten mich, fragt|fragte|gefragt ~ ob ich,
  vereinbart|abgemacht|ausgemacht|verblieben ~ dass ich`);

/** Phrases that make a clause an obligation of the speaker whatever its subject is. */
export const obligationCues = definePhrases(`ich schulde|schuld, schulde ich|ihm|ihr|ihnen|denen, bin ~ schuldig,
  muss|muessen|soll|sollen|sollte|geht|gehen ~ raus|rausgehen,
  muss|muessen ~ geschickt|verschickt|erstellt|angelegt|geaendert|aktualisiert|eingereicht|abgegeben|geschrieben|
    nachgereicht|angepasst|korrigiert werden|sein,
  kriegt|kriegen|bekommt|bekommen|erwartet|erwarten|braucht|brauchen|will|wollen|moechte|hoert|hoeren ~ von mir,
  von mir kriegt|kriegen|bekommt|bekommen|erwartet|erwarten|braucht|brauchen|will|wollen|moechte er|sie|die|der,
  liegt bei mir, ist meine aufgabe|sache|baustelle, meinerseits|unsererseits, von meiner|unserer seite,
  wird|werden|erfolgt|folgt ~ von|durch mir|mich, wird|werden ~ nachgereicht|zugesandt|zugeschickt|nachgeliefert, steht ~ bei mir an,
  steht auf meiner liste, sollen|soll ~ von mir, will|wollen|moechte ~ angerufen|zurueckgerufen werden`);
/** Makes the preceding statement a task of the speaker. */
export const ownershipCues = definePhrases(
  'das liegt bei mir, das ist meine aufgabe|sache|baustelle, das ist mein job|part',
);
export const promiseCues = definePhrases('hab|habe ~ versprochen|zugesagt|zugesichert');

/** A customer's wish that is a task when it has a deadline and no explicit action follows. */
export const requestVerbs =
  defineWords(`will wollen moechte moechten braucht brauchen erwartet erwarten wuenscht wuenschen
  haette haetten bittet benoetigt benoetigen kriegt kriegen bekommt bekommen wartet warten`);
/** Things that a salesperson sends or does for a customer. */
export const deliverables = defineWords(`*angebot offerte *muster rueckruf anruf antwort preis preise preisliste
  rueckmeldung *datenblatt *datenblaetter unterlagen zeichnung katalog *zertifikat *zertifikate bescheid
  kostenvoranschlag ersatz gutschrift kalkulation`);

export const appointmentCues = defineWords(`*termin *besuch *gespraech treffen meeting *vorfuehrung demo praesentation
  *begehung aufmass *schulung einweisung rueckruf anruf telefonat telko videocall mittagessen *besichtigung anprobe
  bin nachfassaktion auswertung abnahme besprechung verhandlung workshop *rundgang testlauf probelauf uebergabe inventur *konferenz *meeting *treffen *praesentation *telefonat *besprechung call teamscall`);
export const followUpCues = defineWords(`naechster naechste naechsten naechstes folgetermin folgebesuch folgegespraech
  rueckruf wieder nochmal neuer neuen zweiter zweittermin anschlusstermin`);
export const agreementCues = defineWords(`vereinbart ausgemacht abgemacht gemacht festgelegt festgemacht angesetzt
  geplant eingetragen gebucht verschoben verabredet steht fix zugesagt`);
/** Marks an event as one that the speaker does not attend. */
export const foreignEventCues = definePhrases(`intern|interne|internen|internes|abgesagt|urlaub|seinem|ihrem|seiner,
  er|sie|die|der hat|haben, hat|haben er|sie|die, liefertermin|zahlungstermin|abgabetermin|starttermin|eroeffnungstermin|wunschtermin|montagetermin|fertigstellungstermin`);
export const participationCues = definePhrases('mir|mich|uns|wir|ich|unserem|unserer');

/** A clause that only supplies the date of the preceding task. */
export const dueDateLeads = definePhrases(`frist|deadline|faellig|stichtag|abgabe, und zwar, am besten|liebsten,
  moeglichst|idealerweise|spaetestens|sagen_wir <time>, das|die|es|beides muss|muessen|soll|sollte ~ <time>,
  mach|mache|erledige|erledig ich, ich mach|mache|erledige das, erinner|erinnere mich <time>,
  braucht|brauchen|will|wollen er|sie|die|es|das ~ <time>, hat zeit <time>, termin|erledigung|zieltermin dafuer|hierfuer|:? ist? <time>`);
export const undatedCues =
  definePhrases(`irgendwann|gelegentlich|demnaechst|ausserdem|ach|noch, bei gelegenheit, eilt nicht,
  ohne termin|datum|frist, keine eile`);

export const contactVerbs = defineWords(`anrufen zurueckrufen hinfahren vorbeifahren vorbeischauen vorbeikommen fahren
  vorbeigehen hingehen telefonieren melden besuchen sprechen reden kontaktieren rausfahren durchklingeln nachfassen nachhaken nachtelefonieren`);
/** Whatever follows one of these and "und" is the purpose of the same task. */
export const motionVerbs = defineWords('*fahren hingehen vorbeigehen vorbeischauen vorbeikommen');
/** After a contact verb and "und", these give the purpose of the same task. */
export const purposeVerbs = defineWords(`fragen nachfragen schauen gucken sehen klaeren besprechen sagen zeigen hoeren
  nachhaken erklaeren pruefen anschauen ansehen angucken durchgehen vereinbaren ausmachen abstimmen messen ausmessen
  vorstellen vorfuehren machen durchgeben geben abholen`);
/** Words that are dropped from a task title. */
export const titleNoise = definePhrases(`aber|also|dann|noch|auch|mal|bitte|unbedingt|halt|eben|ja|ach|okay|uebrigens|
  ausserdem|jedenfalls|daran|dran|deshalb|deswegen|erstens|zweitens|drittens|ansonsten|danke|irgendwann|gleich,
  und zwar, auf jeden fall, im gegenzug, nicht vergessen, bei gelegenheit, das war's|wars, am besten, meinerseits|unsererseits|frist, sonst nichts|nix besonderes|neues|weiter?`);

export const necessityCues = defineWords(`muss muesste soll sollte muessen sollen`);
/** Shows that the left-out subject of a clause is not the speaker. */
export const otherSubjectCues = definePhrases('sich|uns|werden|sein|seinem|seinen|seiner|ihrem|intern, bei mir');
/** A date after one of these is the date of the reason, not of the task. */
export const reasonSubordinators = defineWords('weil damit bevor obwohl sodass ob der die das');
/** After "erinnere mich", these ask for a fact and not for a task. */
export const recallCues = definePhrases(
  'bitte|mal|kurz|nochmal? daran|dran? was|wer|wie|wieviel|wann|wo|welche|welcher|welches',
);
export const appointmentModifiers = defineWords('naechster naechstes naechste neuer zweiter');
export const pendingCues = definePhrases('noch nicht, vergessen');
/** Refers to the day that was named last. */
export const earlierDateCues = definePhrases('bis dahin');
/** Each key is a distance in days from the day that was named last. */
export const earlierDateOffsets = {
  '-7': definePhrases('eine woche vorher|davor'),
  '-1': definePhrases('einen|am tag vorher|davor, am vortag'),
  0: definePhrases('bis dahin, am selben|gleichen tag'),
  1: definePhrases('einen|am tag danach|spaeter|darauf, am naechsten tag'),
  7: definePhrases('eine woche spaeter|danach'),
};
/** Within an action, these refer to the date of the preceding statement. */
export const dateAnaphors = definePhrases('dann|darum|drum');

/** A date directly after one of these belongs to the same statement. */
export const eventWords = defineWords('da wieder urlaub geschlossen faellig audit *lieferung *pruefung eroeffnung');

export const urgencyCues = defineWords('wichtig dringend unbedingt');
/** A subordinate clause after one of these describes something that will not happen. */
export const counterfactualCues = definePhrases('dachte|gedacht|befuerchtet, glaube|glaub|will|moechte|wollen nicht');
export const preferredDateCues = definePhrases('am_besten|am_liebsten|moeglichst gleich|noch? <time>');
/** Stand for the verb in a note such as "Muster morgen raus". */
export const dispatchParticles = defineWords('raus');
export const assistantPronouns = defineWords('du mir');
/** Words before and after the noun that names an appointment or a deliverable in a task title. */
export const nounTitleNoise =
  definePhrases(`bin ich zur|zum, ich bin zur|zum, hab|habe|haben ich|wir, ich|wir hab|habe|haben, der|die|das|den|ein|eine|einen|ne|nen,
  an|dort|da|ist|sind, steht an?, findet statt`);
/** The object that an action in an offer refers to if it names none. */
export const offerNoun = 'Angebot';
