import { definePhrases, defineWords } from '../phraseSets.js';

/** Infinitives that name an action without a separable prefix. */
export const actionVerbs = defineWords(`schicken senden mailen bringen schreiben prüfen klären bestellen machen
  vereinbaren erstellen besorgen organisieren buchen reservieren fragen erfragen veranlassen informieren besuchen
  kontaktieren kalkulieren rechnen berechnen ändern aktualisieren überarbeiten überprüfen checken planen melden
  kümmern sprechen reden telefonieren besprechen bestätigen beantragen beantworten verlängern verschicken
  versenden liefern tauschen ersetzen erledigen erfassen ergänzen korrigieren stornieren verschieben holen
  präsentieren zeigen geben fahren treffen schauen gucken testen messen drucken übergeben übersetzen übermitteln
  unterschreiben verhandeln vergleichen beauftragen hinterlegen entwerfen bearbeiten erinnern erkundigen sperren
  bedanken erneuern ermitteln beschaffen faxen scannen pflegen kündigen erklären regeln richten sagen packen
  einpflegen entsperren schulen bitten entschuldigen vermitteln vermerken verfassen vervollständigen beschreiben begleiten besichtigen bewerten beheben berichtigen benachrichtigen verständigen vermessen veröffentlichen überbringen überreichen unterbreiten erarbeiten erläutern entsorgen basteln
  kennenlernen erstatten verrechnen verbuchen erhöhen senken löschen zeichnen sammeln sichten sichern verteilen
  vergeben verabreden beraten betreuen befragen begutachten beschriften benennen beziffern übertragen
  unterweisen unterstützen untersuchen wiederholen widerrufen verfolgen erwirken schildern simsen`);

/** Infinitives that describe a state or a habit; with a separable prefix they name an action. */
export const otherVerbs =
  defineWords(`kaufen mieten leasen brauchen suchen bauen laufen stehen gehen kommen nehmen lassen sehen
  rufen fassen haken legen stellen setzen tragen füllen leiten reichen laden bieten bereiten arbeiten stimmen passen
  fordern führen halten ziehen hören finden glauben denken meinen hoffen schätzen wissen kennen warten bleiben
  liegen kosten zahlen bezahlen nutzen benutzen verwenden beziehen klagen überlegen entscheiden wechseln probieren
  öffnen eröffnen schließen starten beginnen fehlen kriegen bekommen erhalten erwarten benötigen wünschen verkaufen
  produzieren funktionieren interessieren überweisen zählen teilen weisen werfen stoßen heben fertigen tun hängen
  verlieren drücken reißen scheinen verstehen vermuten fürchten freuen empfehlen schulden klingeln mahnen spielen
  werten lesen sitzen wachsen erweitern investieren expandieren schieben klappen dauern lauten betragen stecken enden steigen sinken gehören gefallen meckern fluchen loben streiken feiern ärgern beschweren bevorzugen besitzen beschäftigen versuchen runden
  treiben räumen schneiden schalten binden greifen drehen wickeln gleichen heften`);

export const SEPARABLE_PREFIXES = `vorbei zusammen zurueck weiter heraus herum hinaus rueber runter fertig bereit
  durch nach raus rein rum frei fest klar teil hoch gut hin her auf aus ein mit vor weg los ab an um zu`.split(/\s+/);
export const particles = defineWords(`${SEPARABLE_PREFIXES.join(' ')} drin drauf bescheid`);

/** Modal verbs that express an obligation or an intention. */
export const intentModals = defineWords(`muss müssen müsste müssten soll sollen sollte sollten will wollen werde werd
  werden wird möchte möchten`);
export const otherModals = defineWords(`kann kannst können könnte könnten könntest darf dürfen würde würden wollte
  wollten musste mussten konnte konnten durfte`);
/** Modal verbs that also take a plain object. */
export const transitiveModals = defineWords('will wollen möchte möchten wollte wollten wird werden');
export const auxiliaries = defineWords(`bin ist sind war waren wäre wär wären sei hab habe hat haben ham hatte hatten
  hätte hätt hätten wurde wurden gibt's gibts geht's gehts war's wars hab's habs`);

export const irregularVerbs = defineWords(`gibt nimmt läuft fährt hält lässt trägt sieht *spricht trifft weiß fällt
  gefällt mag tut liest lädt schlägt übernimmt empfiehlt gilt wächst misst wirft bricht hilft berät brät rät wäscht fängt`);
export const pastVerbs = defineWords(`war waren hatte hatten wurde wurden kam kamen ging gingen lief liefen gab fand
  fanden stand sah traf sprach fuhr blieb saß lag hieß rief nahm brachte dachte wusste bat bekam wollte wollten musste
  mussten konnte konnten`);
export const irregularParticiples = defineWords(`besprochen versprochen übernommen entschieden verloren verschoben
  unterschrieben empfohlen überwiesen verstanden begonnen getan hinterlassen vergessen gebeten`);
/** Verbs whose past participle equals the infinitive. */
export const invariantVerbs = defineWords('übergeben vergeben übertragen vermessen beraten bekommen erhalten');

/** Words that have the form of a participle, an infinitive or a finite verb, but are something else. */
export const verbLookalikes = defineWords(`angebot gerät geschäft gebiet gewicht gegen gestern gesamt gehalt gerüst
  gebäuden geräten gebühren gesellen gesprächen gelegenheit gesellschaft angeboten insgesamt genauen gesamten gelben
  *ungen *heiten *keiten papieren nachrichten vorbereitungen aufträgen anlagen unterlagen zeit arbeit fahrt kosten
  bericht nachmittagen zusammen eigenen einen meinen meine bitte rollen test nachbarn`);

/** Verb phrases with the speaker as subject that name no action. */
export const nonActions = definePhrases(`muss ~ ehrlich|schon|echt|wirklich|ich sagen, muss sagen|zugeben|gestehen,
  zugeben|abwarten|gestehen|schauen_wir_mal|mal_schauen|mal_sehen|mal_gucken|sag_ich_mal|sag_mal|sagen_wir|ich_sag_mal,
  geh|gehe|gehen ~ davon|von ~ aus, rechne|rechnen ich|wir? mit|damit, mach|mache ~ sorgen|feierabend|schluss|pause|hoffnung,
  komm|komme|fahr|fahre ich? gerade|grad|eben|jetzt, werden wir? sehen, werd|werde ich? sehen, im urlaub,
  nehm|nehme ich? an, stell|stelle ~ mir ~ vor, komm|komme ich? von|vom|aus, aufpassen|verlieren|gewinnen, festhalten|diktieren|einsprechen, halt|halte ~ fest, diktier|diktiere, trag|trage ~ bericht|besuch ~ nach, bericht|besuch ~ nachtragen`);

/** Verbs that name no action, even with a date. */
export const stativeVerbs = defineWords(`glauben denken meinen hoffen schätzen wissen kennen warten finden brauchen
  vermuten fürchten freuen verstehen kriegen bekommen erhalten erwarten erfahren hören bleiben tippen bezweifeln`);

/** Words with which a request such as "Kannst du mir … eintragen?" ends. */
export const reminderVerbs = defineWords('erinnern eintragen notieren vormerken aufschreiben');

/** Those of `otherVerbs` that name an action even without a prefix or a date. */
export const lightVerbs = defineWords('lassen nehmen setzen stellen legen suchen kaufen');
