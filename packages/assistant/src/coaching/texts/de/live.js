/** Texts of live coaching. Advice has at most 75 characters, which leaves room for the quotation in a hint. */
export const live = {
  nothingHeard: 'Es war nichts zu hören, daher gibt es keine Zusammenfassung.',
  commitments: {
    addresseeWords: { Ihnen: 'dem Kunden', Sie: 'den Kunden' },
    sendingLead: 'Ich schicke',
    politeWords: ['bitte', 'doch', 'mal'],
    sendingVerbs: ['schicken', 'zuschicken', 'senden', 'zusenden', 'mailen'],
    meetingLead: 'Ich besuche den Kunden',
    meetingTitle: 'Termin mit dem Kunden',
  },
  reportingWords:
    'Kunde Verkäufer Einwand Bedenken äußerte sagte findet hält fragte möchte vereinbart wurde nächster Schritt',
  signalNames: {
    price: 'Preis',
    competitor: 'Wettbewerb',
    timing: 'Zeitpunkt',
    authority: 'Entscheider',
    need: 'Bedarf',
    trust: 'Vertrauen',
  },
  summary: {
    objections: 'Einwände:',
    noObjections: 'Es waren keine Einwände zu hören.',
    buyingSignal: 'Der Kunde zeigte Kaufinteresse.',
    nextSteps: 'Nächste Schritte:',
    noNextSteps: 'Ein nächster Schritt war nicht zu hören.',
  },
  topics: {
    tooHigh: {
      finding: 'Findet den Preis zu hoch',
      advice: [
        'Fragen Sie, womit der Preis verglichen wird.',
        'Rechnen Sie gemeinsam die Kosten pro Einsatz aus.',
        'Fragen Sie, was das Problem heute kostet.',
        'Fragen Sie, ob nur noch der Preis offen ist.',
      ],
    },
    discount: {
      finding: 'Möchte bessere Konditionen',
      advice: [
        'Noch nicht nachgeben. Fragen Sie nach einer Gegenleistung.',
        'Tauschen Sie Rabatt gegen Menge oder Laufzeit.',
        'Ändern Sie erst den Umfang, dann den Preis.',
      ],
    },
    budget: {
      finding: 'Hat ein knappes Budget',
      advice: [
        'Fragen Sie, was jetzt geht und wann es neues Budget gibt.',
        'Bieten Sie einen kleineren Einstieg oder Raten an.',
        'Fragen Sie, in welchem Budget die Ersparnis ankäme.',
      ],
    },
    comparison: {
      finding: 'Vergleicht andere Angebote',
      advice: [
        'Fragen Sie, welche Kriterien den Ausschlag geben.',
        'Nennen Sie einen wichtigen Unterschied, ohne abzuwerten.',
        'Prüfen Sie, ob beide Angebote dasselbe umfassen.',
      ],
    },
    incumbent: {
      finding: 'Hat bereits einen Lieferanten',
      advice: [
        'Fragen Sie, was dort gut läuft und was besser sein könnte.',
        'Bieten Sie sich als zweite Quelle für einen Artikel an.',
        'Fragen Sie, wann der Lieferant wieder geprüft wird.',
      ],
    },
    later: {
      finding: 'Möchte später entscheiden',
      advice: [
        'Fragen Sie, was dann anders ist, und vereinbaren Sie ein Datum.',
        'Fragen Sie, was das Warten pro Monat kostet.',
        'Bieten Sie einen kleinen Schritt zur Vorbereitung an.',
      ],
    },
    busy: {
      finding: 'Hat gerade keine Zeit',
      advice: [
        'Respektieren Sie das. Bieten Sie zwei konkrete Termine an.',
        'Nennen Sie den Nutzen in einem Satz und bitten Sie um einen Termin.',
        'Fragen Sie, wann es ruhiger wird, und halten Sie den Tag fest.',
      ],
    },
    approval: {
      finding: 'Braucht die Zustimmung anderer',
      advice: [
        'Fragen Sie, wer entscheidet, und bieten Sie ein Gespräch zu dritt an.',
        'Fragen Sie, worauf es dem Entscheider ankommt.',
        'Fragen Sie, ob Ihr Gegenüber es selbst empfehlen würde.',
        'Bieten Sie eine kurze Vorlage zum Weitergeben an.',
      ],
    },
    noNeed: {
      finding: 'Sieht keinen Bedarf',
      advice: [
        'Nicht anpreisen. Fragen Sie, wie es heute gelöst wird.',
        'Fragen Sie, wann es zum Thema würde.',
        'Fragen Sie, was stattdessen am meisten Mühe macht.',
      ],
    },
    statusQuo: {
      finding: 'Ist mit dem Ist-Zustand zufrieden',
      advice: [
        'Fragen Sie, was passiert, wenn die jetzige Lösung ausfällt.',
        'Fragen Sie, wie viel Zeit das pro Woche kostet.',
        'Fragen Sie nach den Plänen fürs nächste Jahr.',
      ],
    },
    doubt: {
      finding: 'Zweifelt an den Aussagen',
      advice: [
        'Zeigen Sie Verständnis und bieten Sie eine Referenz an.',
        'Fragen Sie, welcher Beleg überzeugen würde.',
        'Schlagen Sie einen kleinen Test nach Kundenkriterien vor.',
      ],
    },
    badExperience: {
      finding: 'Hat schlechte Erfahrungen gemacht',
      advice: [
        'Nicht rechtfertigen. Fragen Sie, was passiert ist.',
        'Sagen Sie, was sich geändert hat, und geben Sie es schriftlich.',
        'Machen Sie eine kleine Zusage mit festem Datum.',
      ],
    },
    commitment: {
      finding: 'Ist bereit zu bestellen',
      advice: [
        'Nicht weiter verkaufen. Bestätigen Sie Menge und Termin.',
        'Wiederholen Sie das Vereinbarte und kündigen Sie die Bestätigung an.',
        'Fragen Sie, wer die Unterlagen bekommt.',
      ],
    },
    details: {
      finding: 'Fragte nach Einzelheiten',
      advice: [
        'Antworten Sie kurz und fragen Sie dann nach dem Auftrag.',
        'Fragen Sie nach dem gewünschten Starttermin.',
        'Fragen Sie, ob sonst noch etwas offen ist.',
      ],
    },
    interest: {
      finding: 'Zeigte Interesse',
      advice: [
        'Fragen Sie, was überzeugt, und schlagen Sie den nächsten Schritt vor.',
        'Fragen Sie, wo es zuerst zum Einsatz käme.',
        'Schlagen Sie einen Starttermin vor.',
      ],
    },
  },
};
