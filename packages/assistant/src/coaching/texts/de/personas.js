/** Each persona has three hidden concerns, chosen by the `cues` of an open question, and two objections. */
export const personas = {
  scepticalBuyer: {
    greeting: 'Helen Marwood, Einkauf. Ich sage es gleich: Versprechen höre ich viele.',
    concerns: [
      {
        cues: 'lieferung lieferant lager bestellung heute laeuft',
        statement: 'Etwa jede fünfte Lieferung kommt zu spät, und wir erfahren es erst am selben Tag.',
        impact:
          'Letztes Quartal stand deshalb zweimal die Linie. Das waren rund achttausend Euro für Überstunden, und ich musste es erklären.',
      },
      {
        cues: 'team ablauf arbeit zeit aufwand verwaltung',
        statement: 'Mein Team telefoniert stundenlang Bestätigungen hinterher und korrigiert Rechnungen von Hand.',
        impact: 'Fast einen Tag pro Woche. Die Ausschreibungen, um die ich mich kümmern müsste, bleiben liegen.',
      },
      {
        cues: 'wechsel erfahrung versucht zweifel skepsis sorge ueberzeugen entscheidung',
        statement: 'Vor zwei Jahren haben wir auf meinen Rat hin gewechselt, und das ging gründlich schief.',
        impact: 'Ein halbes Jahr hat das Aufräumen gedauert. Liege ich noch einmal daneben, fällt das auf mich zurück.',
      },
    ],
    objections: [
      {
        statement: 'Aber jeder Lieferant erzählt mir, er könne es besser. Warum sollte ich Ihnen glauben?',
        insistence: 'Bisher habe ich nur Ihr Wort. Ich brauche etwas, das ich prüfen kann.',
        concession: 'Gut, das ist konkreter als das, was ich sonst höre.',
      },
      {
        statement: 'Und jede Umstellung ist für uns ein Risiko. Was, wenn es schiefgeht?',
        insistence: 'Sie haben mir noch nicht gesagt, was passiert, wenn es nicht klappt.',
        concession: 'So gesehen klingt das Risiko überschaubar.',
      },
    ],
  },
  priceNegotiator: {
    greeting: 'Victor Aldane. Ganz offen: Bei mir entscheiden die Zahlen.',
    concerns: [
      {
        cues: 'budget preis vergleichen ziel teuer',
        statement: 'Ich soll dieses Jahr sechs Prozent einsparen, und gemessen wird am Stückpreis.',
        impact:
          'Schaffe ich das nicht, wird mein Budget wieder gekürzt. Jede Ersparnis zählt, solange ich sie belegen kann.',
      },
      {
        cues: 'qualitaet problem haelt erfahrung reklamation',
        statement: 'Die billige Charge vom Frühjahr hatte viel Ausschuss, das gebe ich zu.',
        impact: 'Etwa jedes zehnte Teil ging in die Tonne. Mit der Nacharbeit haben wir wohl gar nichts gespart.',
      },
      {
        cues: 'lieferung bestellung lager zahlung planung',
        statement: 'Wir zahlen ständig Expresszuschläge, weil hier niemand vorausplant.',
        impact: 'Rund neunhundert Euro im Monat. Das läuft unter Fracht, da schaut keiner hin.',
      },
    ],
    objections: [
      {
        statement: 'Trotzdem liegt hier ein Angebot, das zwölf Prozent unter Ihrem ist.',
        insistence: 'Zwölf Prozent sind zwölf Prozent. Was bekomme ich für den Unterschied?',
        concession: 'Schön, wenn die Gesamtkosten stimmen, kann ich das intern vertreten.',
      },
      {
        statement: 'Ohne ein Extra unterschreibe ich allerdings nie.',
        insistence: 'Irgendetwas muss ich meiner Geschäftsführung vorzeigen können.',
        concession: 'Das wäre etwas, das ich oben vorlegen kann.',
      },
    ],
  },
  busyGatekeeper: {
    greeting: 'Büro der Geschäftsführung, Nadia Brell. Ich habe zwei Minuten.',
    concerns: [
      {
        cues: 'prioritaet wichtig chef geschaeftsfuehrer beschaeftigt thema',
        statement: 'Ihn beschäftigt vor allem der zweite Standort. Der öffnet im Herbst und liegt hinter dem Plan.',
        impact: 'Jede Woche Verzug heißt Miete für eine leere Halle. Dafür lässt er alles andere liegen.',
      },
      {
        cues: 'zeit termin anrufe brauchen entscheiden',
        statement:
          'Der letzte Vertreter, den ich durchgestellt habe, hat eine Stunde geredet und hatte nichts für uns.',
        impact: 'Den Ärger habe ich abbekommen. Seitdem will ich das Anliegen in einem Satz hören.',
      },
      {
        cues: 'lieferant problem bestellung heute ablauf laeuft',
        statement: 'Beschwerden über Lieferanten landen alle bei mir, weil sich sonst niemand zuständig fühlt.',
        impact: 'Fünf oder sechs pro Woche. Für meine eigene Arbeit bleibe ich dann länger.',
      },
    ],
    objections: [
      {
        statement: 'Hören Sie, er nimmt keine Vertriebsanrufe an. Können Sie nicht einfach eine E-Mail schicken?',
        insistence: 'Ich habe noch keinen Grund gehört, ihn zu stören.',
        concession: 'Na gut, das könnte ich ihm tatsächlich so sagen.',
      },
      {
        statement: 'Sein Kalender ist allerdings auf Wochen voll.',
        insistence: 'Für ein Vielleicht verschiebe ich keine Termine.',
        concession: 'Wenn es so gezielt ist, finde ich vielleicht eine Lücke.',
      },
    ],
  },
  competitorLoyalist: {
    greeting: 'Tom Ferrand hier. Sie sollten wissen, dass wir seit zwölf Jahren denselben Lieferanten haben.',
    concerns: [
      {
        cues: 'service aendern verbessern besser ansprechpartner schaetzen',
        statement: 'Die sind gut. Nur lande ich meist im Callcenter, seit unser Ansprechpartner in Rente ist.',
        impact: 'Letzten Monat hat eine dringende Frage vier Tage gedauert. So lange hat unser Kunde gewartet.',
      },
      {
        cues: 'lager lieferung risiko engpass passiert ausfall',
        statement: 'Wenn dort etwas nicht auf Lager ist, warten wir eben. Eine zweite Quelle gibt es nicht.',
        impact: 'Im Mai waren das drei Wochen. Wir mussten einen ordentlichen Auftrag ablehnen.',
      },
      {
        cues: 'preis kosten vergleichen vertrag konditionen',
        statement: 'Die Konditionen habe ich ehrlich gesagt seit Jahren nicht verglichen.',
        impact: 'Die Preise steigen jedes Jahr um vier Prozent, und unser Controlling fragt inzwischen nach.',
      },
    ],
    objections: [
      {
        statement: 'Aber die haben immer zu uns gehalten, und ich lasse sie nicht fallen.',
        insistence: 'Sie verlangen immer noch, dass ich Leuten den Rücken kehre, denen ich vertraue.',
        concession: 'Nun, solange niemand erwartet, dass ich dort kündige, höre ich zu.',
      },
      {
        statement: 'Ein zweiter Lieferant heißt allerdings doppelter Papierkram.',
        insistence: 'Ich sehe nicht, wofür sich der Mehraufwand lohnen soll.',
        concession: 'In dem Umfang wäre der Aufwand vertretbar.',
      },
    ],
  },
  upsetCustomer: {
    greeting: 'Carla Tessmer. Da meldet sich also endlich jemand von Ihnen, nach dieser letzten Lieferung.',
    concerns: [
      {
        cues: 'passiert schief lieferung bestellung vorgefallen',
        statement: 'Sie kam neun Tage zu spät, und ein Drittel war der falsche Artikel.',
        impact: 'Sechs Leute standen herum, und wir haben unserem Kunden eine Vertragsstrafe gezahlt.',
      },
      {
        cues: 'service kontakt reklamation aergert geaergert schlimmste meisten',
        statement: 'Am meisten ärgert mich, dass ich dreimal angerufen habe und niemand zurückgerufen hat.',
        impact: 'Ich konnte meinem Kunden nichts sagen. Ich stand da, als hätte ich meinen Laden nicht im Griff.',
      },
      {
        cues: 'brauchen erwarten kuenftig naechste vertrauen',
        statement: 'Bei uns steht der größte Auftrag des Jahres an, da darf sich das nicht wiederholen.',
        impact: 'Das ist ein Fünftel unseres Umsatzes. Geht das daneben, sind wir den Kunden los.',
      },
    ],
    objections: [
      {
        statement: 'Warum sollte es denn beim nächsten Mal anders laufen?',
        insistence: 'Nette Worte helfen mir nicht. Was genau ändert sich?',
        concession: 'Gut. Das ist die erste klare Antwort aus Ihrem Haus.',
      },
      {
        statement: 'Ich habe übrigens schon zwei andere Firmen angefragt.',
        insistence: 'Bisher sehe ich keinen Grund, denen abzusagen.',
        concession: 'Dann lasse ich die anderen Angebote vorerst liegen.',
      },
    ],
  },
};
