/** Texts of the roleplay result. Each tip follows a quotation of the learner. */
export const feedback = {
  noTurns: 'Sie haben nichts gesagt, daher gibt es keine Bewertung.',
  goalReached: {
    bookMeeting: 'Sie haben sich den Termin verdient.',
    discoverNeeds: 'Ihr Gegenüber fühlte sich verstanden.',
    defendPrice: 'Sie haben Ihren Preis gehalten.',
    closeDeal: 'Sie haben den Abschluss erreicht.',
  },
  goalMissed: {
    bookMeeting: 'Es kam kein Termin zustande.',
    discoverNeeds: 'Ihr Gegenüber hat keine Zusammenfassung des Bedarfs bestätigt.',
    defendPrice: 'Ihr voller Preis wurde nicht akzeptiert.',
    closeDeal: 'Der Abschluss steht noch aus.',
  },
  concernCounts: [
    'Alle drei Anliegen blieben verborgen.',
    'Sie haben eines von drei Anliegen aufgedeckt.',
    'Sie haben zwei von drei Anliegen aufgedeckt.',
    'Sie haben alle drei Anliegen aufgedeckt.',
  ],
  tips: {
    insult: 'Damit ist ein echtes Gespräch vorbei. Bleiben Sie höflich, gerade wenn Ihr Gegenüber es nicht ist.',
    keywordList:
      'Eine Liste von Begriffen sagt nichts aus. Formulieren Sie einen Gedanken als ganzen Satz oder stellen Sie eine Frage.',
    repetition: 'Das hatten Sie schon gesagt. Kommt ein Argument nicht an, fragen Sie, was fehlt.',
    blame: 'So muss sich Ihr Gegenüber verteidigen. Nehmen Sie die Erfahrung an und fragen Sie nach den Folgen.',
    pressure: 'Druck erzeugt Widerstand. Nennen Sie einen Grund zum Handeln, der aus der Lage des Kunden kommt.',
    disparagement:
      'Wer den Wettbewerber abwertet, kritisiert die Wahl des Kunden. Fragen Sie, was er dort schätzt und was fehlt.',
    monologue: 'Dieser Beitrag war zu lang. Hören Sie nach zwei, drei Sätzen auf und übergeben Sie mit einer Frage.',
    overclaim:
      'Absolute Versprechen kosten Vertrauen. Bieten Sie Prüfbares an: eine Referenz, eine Zahl oder einen Test.',
    discount:
      'Sie haben Geld ohne Gegenleistung verschenkt. Klären Sie, womit verglichen wird, und tauschen Sie jedes Zugeständnis.',
    deflection:
      'Sie sind über das eben Gesagte hinweggegangen. Greifen Sie es auf, bevor Sie zu Ihrem Punkt zurückkehren.',
    interrogation:
      'Das wirkte wie ein Fragebogen. Stellen Sie eine offene Frage und bauen Sie die nächste auf der Antwort auf.',
    boasting: 'Hier geht es um Ihre Firma. Sagen Sie lieber, was sich für den Kunden ändert.',
    stockPhrase: 'Das passt in jedes Gespräch. Nutzen Sie die Worte des Kunden und werden Sie konkret.',
    resignation:
      'Sie haben sich kleingemacht. Nehmen Sie ein erstes Nein als Information und fragen Sie nach dem Grund.',
    vagueStep: 'So bleibt der nächste Schritt dem Zufall überlassen. Schlagen Sie Tag, Uhrzeit und Zweck vor.',
    offTopic: 'Plaudern kostet an dieser Stelle die Zeit des Kunden. Bleiben Sie bei seinem Geschäft.',
    askOpenQuestion: 'Schließen Sie eine offene Frage an, etwa wie es heute läuft. So kommen die Anliegen ans Licht.',
    askForImpact: 'Gehen Sie nach dieser Frage tiefer: Was kostet das Problem an Zeit oder Geld?',
    askFurther: 'Haken Sie nach so einer Frage nach, was sonst noch stört, bevor Sie weitergehen.',
    summarize:
      'Fassen Sie vor so einem Satz die Antwort in eigenen Worten zusammen. So merkt der Kunde, dass Sie zuhören.',
    acknowledge:
      'Stößt das auf Zweifel, erkennen Sie ihn an, bevor Sie argumentieren. Wer sich ernst genommen fühlt, hört zu.',
    offerProof:
      'Verständnis allein räumt keinen Einwand aus. Ergänzen Sie einen Beleg, etwa eine Referenz oder einen kleinen Test.',
    nameBenefit: 'Ergänzen Sie, was der Kunde gewinnt: weniger Zeitverlust, weniger Kosten oder weniger Risiko.',
    quantifyBenefit: 'Beziffern Sie diesen Nutzen, am besten mit einer Zahl des Kunden.',
    proposeDate: 'Hören Sie hier nicht auf. Bitten Sie um einen konkreten nächsten Schritt mit Tag und Uhrzeit.',
    earnStep:
      'Sie haben gefragt, bevor es einen Grund zum Ja gab. Decken Sie erst ein Anliegen auf und beantworten Sie es.',
    impactQuestion: 'Weiter so: Bei der Frage nach den Folgen benennt der Kunde den Nutzen selbst.',
    reflection: 'Weiter so: Wer die Worte des Kunden aufgreift, zeigt, dass er zuhört.',
    reference: 'Weiter so: Ein vergleichbarer Kunde überzeugt mehr als jede Behauptung.',
    trial: 'Weiter so: Ein kleiner Test macht das Ja leicht.',
    ownership: 'Weiter so: Verantwortung zu übernehmen, nimmt die Schärfe heraus.',
    datedStep: 'Weiter so: Einen konkreten Vorschlag nimmt man leicht an.',
    openQuestion: 'Weiter so: Eine offene Frage bringt den Kunden zum Reden.',
  },
};
