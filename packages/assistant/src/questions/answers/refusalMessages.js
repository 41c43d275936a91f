/** The wording of replies that state no figure, and of the example questions that they offer. */
export const REFUSAL_MESSAGES = {
  en: {
    optionalFields: { profit: 'profit', quantity: 'quantities', orderId: 'order numbers' },
    smallTalk: {
      greeting: 'Hello! Ask me about your sales figures.',
      thanks: 'Any time.',
      help: 'I answer questions about revenue, orders, customers and products: totals, rankings, shares and comparisons, for any period.',
      offTopic: 'I can answer questions about your sales data.',
    },
    topics: {
      inventory: 'The sales data holds no stock levels.',
      forecast: 'I can report past sales, but I make no forecasts or recommendations.',
      target: 'The sales data holds no targets or commissions.',
      payment: 'The sales data holds nothing about payments or taxes.',
      delivery: 'The sales data holds nothing about deliveries, returns or order status.',
      price: 'The sales data holds no list prices, discounts or costs. I can give the average selling price.',
      reason: 'The sales data shows what changed, but not why.',
    },
    tryExample: (example) => `For example: ${example}`,
    noData: () => 'There is no sales data for you yet. An administrator can import it in the web workspace.',
    tooLong: ({ maxLength }) =>
      `That is too long for one question. Please ask one thing at a time, in at most ${maxLength} characters.`,
    unsupportedTopic: ({ phrase }) => `I can’t evaluate “${phrase}” from the sales data.`,
    unknownWords: ({ phrase }) =>
      `I can’t find “${phrase}” in the sales data. Please check the name or put it another way.`,
    suggestion: ({ phrase, names }) => `I can’t find “${phrase}”. Do you mean ${names}?`,
    ambiguousName: ({ names }) => `Do you mean ${names}?`,
    manyNames: ({ phrase, count, names }) =>
      `“${phrase}” matches ${count} names, such as ${names}. Which one do you mean?`,
    inTown: (name, town) => `${name} in ${town}`,
    unknownWord: (word) => `I don’t know “${word}”.`,
    confirmPlan: ({ summary }) => `I understood: ${summary}. Is that right?`,
    rephrase: () => 'All right. Please ask it in other words.',
    unusedQualifier: ({ phrase }) => `I’m not sure how “${phrase}” applies here. Could you put it another way?`,
    openReference: ({ phrase }) => `Who or what do you mean by “${phrase}”?`,
    invalidPeriod: ({ phrase }) => `Which dates do you mean by “${phrase}”? Please name the month and the year.`,
    needsTwoPeriods: () => 'Which two periods should I compare?',
    needsSharePart: () => 'The share of what? Please name a customer, product or region.',
    needsRows: () => 'What should I list: customers, products or months, for example?',
    tooComplex: () => 'I can’t combine all of that in one answer. Could you ask it in smaller steps?',
    tooManyOrders: () => 'That covers too many orders to go through. Please narrow it to a period or a customer.',
    missingField: ({ field }) => `The sales data has no column for ${field}.`,
    incompleteField: ({ field }) => `Some of these sales lines have no ${field}, so the figure would be wrong.`,
    outsideData: ({ period, firstDate, lastDate }) =>
      `I have no data ${period}. The data runs from ${firstDate} to ${lastDate}.`,
    examples: {
      breakdown: (field) => `Revenue by ${field}?`,
      ranking: (rows, year) => `Top 5 ${rows} in ${year}?`,
      trend: (year) => `Monthly revenue in ${year}?`,
      lastOrder: (customer) => `When did ${customer} last order?`,
      lapsed: () => 'Who has not ordered in the last 90 days?',
    },
  },
  de: {
    optionalFields: { profit: 'Gewinne', quantity: 'Mengen', orderId: 'Auftragsnummern' },
    smallTalk: {
      greeting: 'Hallo! Fragen Sie mich nach Ihren Verkaufszahlen.',
      thanks: 'Gern.',
      help: 'Ich beantworte Fragen zu Umsatz, Aufträgen, Kunden und Produkten: Summen, Ranglisten, Anteile und Vergleiche, für jeden Zeitraum.',
      offTopic: 'Ich kann Fragen zu Ihren Verkaufsdaten beantworten.',
    },
    topics: {
      inventory: 'Die Verkaufsdaten enthalten keine Lagerbestände.',
      forecast: 'Ich kann bisherige Verkäufe auswerten, gebe aber keine Prognosen oder Empfehlungen ab.',
      target: 'Die Verkaufsdaten enthalten keine Ziele oder Provisionen.',
      payment: 'Die Verkaufsdaten enthalten nichts zu Zahlungen oder Steuern.',
      delivery: 'Die Verkaufsdaten enthalten nichts zu Lieferungen, Retouren oder zum Auftragsstatus.',
      price:
        'Die Verkaufsdaten enthalten keine Listenpreise, Rabatte oder Kosten. Ich kann den Durchschnittspreis nennen.',
      reason: 'Die Verkaufsdaten zeigen, was sich verändert hat, aber nicht, warum.',
    },
    tryExample: (example) => `Zum Beispiel: ${example}`,
    noData: () =>
      'Für Sie liegen noch keine Verkaufsdaten vor. Ein Administrator kann sie im Web-Workspace importieren.',
    tooLong: ({ maxLength }) =>
      `Das ist zu lang für eine Frage. Bitte fragen Sie eins nach dem anderen, mit höchstens ${maxLength} Zeichen.`,
    unsupportedTopic: ({ phrase }) => `„${phrase}“ kann ich aus den Verkaufsdaten nicht auswerten.`,
    unknownWords: ({ phrase }) =>
      `„${phrase}“ finde ich in den Verkaufsdaten nicht. Bitte prüfen Sie den Namen oder formulieren Sie es anders.`,
    suggestion: ({ phrase, names }) => `„${phrase}“ finde ich nicht. Meinen Sie ${names}?`,
    ambiguousName: ({ names }) => `Meinen Sie ${names}?`,
    manyNames: ({ phrase, count, names }) => `„${phrase}“ passt zu ${count} Namen, etwa ${names}. Welchen meinen Sie?`,
    inTown: (name, town) => `${name} in ${town}`,
    unknownWord: (word) => `„${word}“ kenne ich nicht.`,
    confirmPlan: ({ summary }) => `Ich habe verstanden: ${summary}. Stimmt das?`,
    rephrase: () => 'In Ordnung. Bitte fragen Sie mit anderen Worten.',
    unusedQualifier: ({ phrase }) =>
      `Ich bin nicht sicher, wie „${phrase}“ hier gemeint ist. Können Sie es anders formulieren?`,
    openReference: ({ phrase }) => `Wen oder was meinen Sie mit „${phrase}“?`,
    invalidPeriod: ({ phrase }) => `Welchen Zeitraum meinen Sie mit „${phrase}“? Bitte nennen Sie Monat und Jahr.`,
    needsTwoPeriods: () => 'Welche zwei Zeiträume soll ich vergleichen?',
    needsSharePart: () => 'Der Anteil wovon? Bitte nennen Sie einen Kunden, ein Produkt oder eine Region.',
    needsRows: () => 'Was soll ich auflisten: zum Beispiel Kunden, Produkte oder Monate?',
    tooComplex: () => 'Das alles kann ich nicht in einer Antwort verbinden. Können Sie in kleineren Schritten fragen?',
    tooManyOrders: () => 'Das sind zu viele Aufträge für eine Auswertung. Bitte grenzen Sie Zeitraum oder Kunde ein.',
    missingField: ({ field }) => `Die Verkaufsdaten haben keine Spalte für ${field}.`,
    incompleteField: ({ field }) => `Bei einigen dieser Verkäufe fehlen die ${field}; die Zahl wäre deshalb falsch.`,
    outsideData: ({ period, firstDate, lastDate }) =>
      `Ich habe keine Daten ${period}. Die Daten reichen vom ${firstDate} bis ${lastDate}.`,
    examples: {
      breakdown: (field) => `Umsatz nach ${field}?`,
      ranking: (rows, year) => `Top 5 ${rows} ${year}?`,
      trend: (year) => `Monatsumsätze ${year}?`,
      lastOrder: (customer) => `Wann hat ${customer} zuletzt bestellt?`,
      lapsed: () => 'Wer hat in den letzten 90 Tagen nicht bestellt?',
    },
  },
};
