import { definePhrases, defineWords } from '../phraseSets.js';

/** Infinitives that name an action without a separable prefix. */
export const actionVerbs = defineWords(`schicken senden mailen bringen schreiben pruefen klaeren bestellen machen
  vereinbaren erstellen besorgen organisieren buchen reservieren fragen erfragen veranlassen informieren besuchen
  kontaktieren kalkulieren rechnen berechnen aendern aktualisieren ueberarbeiten ueberpruefen checken planen melden
  kuemmern sprechen reden telefonieren besprechen bestaetigen beantragen beantworten verlaengern verschicken
  versenden liefern tauschen ersetzen erledigen erfassen ergaenzen korrigieren stornieren verschieben holen
  praesentieren zeigen geben fahren treffen schauen gucken testen messen drucken uebergeben uebersetzen uebermitteln
  unterschreiben verhandeln vergleichen beauftragen hinterlegen entwerfen bearbeiten erinnern erkundigen sperren
  bedanken erneuern ermitteln beschaffen faxen scannen pflegen kuendigen erklaeren regeln richten sagen packen
  einpflegen entsperren schulen bitten entschuldigen vermitteln vermerken verfassen vervollstaendigen beschreiben begleiten besichtigen bewerten beheben berichtigen benachrichtigen verstaendigen vermessen veroeffentlichen ueberbringen ueberreichen unterbreiten erarbeiten erlaeutern entsorgen basteln
  kennenlernen erstatten verrechnen verbuchen erhoehen senken loeschen zeichnen sammeln sichten sichern verteilen
  vergeben verabreden beraten betreuen befragen begutachten beschriften benennen beziffern uebertragen
  unterweisen unterstuetzen untersuchen wiederholen widerrufen verfolgen erwirken schildern simsen`);

/** Infinitives that describe a state or a habit; with a separable prefix they name an action. */
export const otherVerbs =
  defineWords(`kaufen mieten leasen brauchen suchen bauen laufen stehen gehen kommen nehmen lassen sehen
  rufen fassen haken legen stellen setzen tragen fuellen leiten reichen laden bieten bereiten arbeiten stimmen passen
  fordern fuehren halten ziehen hoeren finden glauben denken meinen hoffen schaetzen wissen kennen warten bleiben
  liegen kosten zahlen bezahlen nutzen benutzen verwenden beziehen klagen ueberlegen entscheiden wechseln probieren
  oeffnen eroeffnen schliessen starten beginnen fehlen kriegen bekommen erhalten erwarten benoetigen wuenschen verkaufen
  produzieren funktionieren interessieren ueberweisen zaehlen teilen weisen werfen stossen heben fertigen tun haengen
  verlieren druecken reissen scheinen verstehen vermuten fuerchten freuen empfehlen schulden klingeln mahnen spielen
  werten lesen sitzen wachsen erweitern investieren expandieren schieben klappen dauern lauten betragen stecken enden steigen sinken gehoeren gefallen meckern fluchen loben streiken feiern aergern beschweren bevorzugen besitzen beschaeftigen versuchen runden
  treiben raeumen schneiden schalten binden greifen drehen wickeln gleichen heften`);

export const SEPARABLE_PREFIXES = `vorbei zusammen zurueck weiter heraus herum hinaus rueber runter fertig bereit
  durch nach raus rein rum frei fest klar teil hoch gut hin her auf aus ein mit vor weg los ab an um zu`.split(/\s+/);
export const particles = defineWords(`${SEPARABLE_PREFIXES.join(' ')} drin drauf bescheid`);

/** Modal verbs that express an obligation or an intention. */
export const intentModals = defineWords(`muss muessen muesste muessten soll sollen sollte sollten will wollen werde werd
  werden wird moechte moechten`);
export const otherModals =
  defineWords(`kann kannst koennen koennte koennten koenntest darf duerfen wuerde wuerden wollte
  wollten musste mussten konnte konnten durfte`);
/** Modal verbs that also take a plain object. */
export const transitiveModals = defineWords('will wollen moechte moechten wollte wollten wird werden');
export const auxiliaries = defineWords(`bin ist sind war waren waere waer waeren sei hab habe hat haben ham hatte hatten
  haette haett haetten wurde wurden gibt's gibts geht's gehts war's wars hab's habs`);

export const irregularVerbs =
  defineWords(`gibt nimmt laeuft faehrt haelt laesst traegt sieht *spricht trifft weiss faellt
  gefaellt mag tut liest laedt schlaegt uebernimmt empfiehlt gilt waechst misst wirft bricht hilft beraet braet raet waescht faengt`);
export const pastVerbs = defineWords(`war waren hatte hatten wurde wurden kam kamen ging gingen lief liefen gab fand
  fanden stand sah traf sprach fuhr blieb sass lag hiess rief nahm brachte dachte wusste bat bekam wollte wollten musste
  mussten konnte konnten`);
export const irregularParticiples = defineWords(`besprochen versprochen uebernommen entschieden verloren verschoben
  unterschrieben empfohlen ueberwiesen verstanden begonnen getan hinterlassen vergessen gebeten`);
/** Verbs whose past participle equals the infinitive. */
export const invariantVerbs = defineWords('uebergeben vergeben uebertragen vermessen beraten bekommen erhalten');

/** Words that have the form of a participle, an infinitive or a finite verb, but are something else. */
export const verbLookalikes = defineWords(`angebot geraet geschaeft gebiet gewicht gegen gestern gesamt gehalt geruest
  gebaeuden geraeten gebuehren gesellen gespraechen gelegenheit gesellschaft angeboten insgesamt genauen gesamten gelben
  *ungen *heiten *keiten papieren nachrichten vorbereitungen auftraegen anlagen unterlagen zeit arbeit fahrt kosten
  bericht nachmittagen zusammen eigenen einen meinen meine bitte rollen test nachbarn`);

/** Verb phrases with the speaker as subject that name no action. */
export const nonActions = definePhrases(`muss ~ ehrlich|schon|echt|wirklich|ich sagen, muss sagen|zugeben|gestehen,
  zugeben|abwarten|gestehen|schauen_wir_mal|mal_schauen|mal_sehen|mal_gucken|sag_ich_mal|sag_mal|sagen_wir|ich_sag_mal,
  geh|gehe|gehen ~ davon|von ~ aus, rechne|rechnen ich|wir? mit|damit, mach|mache ~ sorgen|feierabend|schluss|pause|hoffnung,
  komm|komme|fahr|fahre ich? gerade|grad|eben|jetzt, werden wir? sehen, werd|werde ich? sehen, im urlaub,
  nehm|nehme ich? an, stell|stelle ~ mir ~ vor, komm|komme ich? von|vom|aus, aufpassen|verlieren|gewinnen, festhalten|diktieren|einsprechen, halt|halte ~ fest, diktier|diktiere, trag|trage ~ bericht|besuch ~ nach, bericht|besuch ~ nachtragen`);

/** Verbs that name no action, even with a date. */
export const stativeVerbs = defineWords(`glauben denken meinen hoffen schaetzen wissen kennen warten finden brauchen
  vermuten fuerchten freuen verstehen kriegen bekommen erhalten erwarten erfahren hoeren bleiben tippen bezweifeln`);

/** Words with which a request such as "Kannst du mir … eintragen?" ends. */
export const reminderVerbs = defineWords('erinnern eintragen notieren vormerken aufschreiben');

/** Those of `otherVerbs` that name an action even without a prefix or a date. */
export const lightVerbs = defineWords('lassen nehmen setzen stellen legen suchen kaufen');
