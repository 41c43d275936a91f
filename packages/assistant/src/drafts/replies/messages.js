// No prompt ends in the word that the user should say: the phone would take the answer for an echo.
const en = {
  formatTitle: (type, customer) =>
    type === 'offer'
      ? customer
        ? `Offer for ${customer}`
        : 'Offer'
      : customer
        ? `Visit to ${customer}`
        : 'Visit report',
  unnamedLine: 'Item',
  periodSuffixes: { week: 'per week', month: 'per month', quarter: 'per quarter', year: 'per year' },
  relativeDays: { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' },
  or: 'or',
  formatDueTime: (day, time) => `${day} at ${time}`,
  formatUnitPrice: (price) => `at ${price}`,
  formatPeriodCount: (periodCount) => `times ${periodCount}`,
  formatDiscount: (discount) => `less ${discount}`,
  formatTotal: (total) => `Net total ${total}.`,
  formatValidity: (date) => `Valid until ${date}.`,
  formatTaskHeading: (taskCount) => (taskCount === 1 ? 'One task:' : `${taskCount} tasks:`),
  updated: 'Updated.',
  saveHint: 'Say “save”, or tell me what to change.',
  askCustomer: 'Which customer is this for?',
  askCustomerBeforeSaving: 'I need the customer before I can save.',
  formatCustomerChoice: (choices) => `Is the customer ${choices}? Please tell me.`,
  askLines: 'What would you like to offer, and at what price?',
  formatQuantityQuestion: (description) => `What is the quantity for ${description}?`,
  formatPriceQuestion: (description) => `What is the unit price for ${description}?`,
  formatPriceChoice: (description, prices) => `Is ${prices} the unit price for ${description}?`,
  formatPriceProposal: (description, price, date) =>
    `The last price for ${description} was ${price}, on ${date}. Say “yes” to use it, or name another price.`,
  formatTotalQuestion: (phrase, total) =>
    `I am not sure how “${phrase}” affects the total. Say “yes” if ${total} is right, or tell me what to change.`,
  askWhichValue: 'I am not sure what to change. Please name the item or the task together with its new value.',
  formatSaved: (type, taskCount) =>
    `${type === 'offer' ? 'Offer' : 'Report'} saved${['', ' with one task'][taskCount] ?? ` with ${taskCount} tasks`}.`,
  discarded: 'Draft discarded.',
  noDraft: 'There is no open draft. Say “new report” or “new offer” to start one.',
  formatUnsavedNotice: (title) => `The draft “${title}” is not saved yet and stays open.`,
  scenarioPrompts: {
    question: 'What would you like to know?',
    report: 'Tell me about your visit.',
    offer: 'Who is the offer for, and what does it include?',
  },
  formatReminderHeading: (taskCount) => (taskCount === 1 ? 'Task added:' : 'Tasks added:'),
  askReminder:
    'What should I remind you of? Say, for example, “remind me to send the price list tomorrow” in one sentence.',
  tooLarge:
    'That does not fit into one draft, which holds 30,000 characters, 200 lines and amounts up to a trillion. Please split it.',
};

const de = {
  formatTitle: (type, customer) =>
    type === 'offer'
      ? customer
        ? `Angebot für ${customer}`
        : 'Angebot'
      : customer
        ? `Besuch bei ${customer}`
        : 'Besuchsbericht',
  unnamedLine: 'Position',
  periodSuffixes: { week: 'pro Woche', month: 'pro Monat', quarter: 'pro Quartal', year: 'pro Jahr' },
  relativeDays: { '-1': 'gestern', 0: 'heute', 1: 'morgen' },
  or: 'oder',
  formatDueTime: (day, time) => `${day} um ${time} Uhr`,
  formatUnitPrice: (price) => `zu ${price}`,
  formatPeriodCount: (periodCount) => `mal ${periodCount}`,
  formatDiscount: (discount) => `abzüglich ${discount}`,
  formatTotal: (total) => `Nettosumme ${total}.`,
  formatValidity: (date) => `Gültig bis ${date}.`,
  formatTaskHeading: (taskCount) => (taskCount === 1 ? 'Eine Aufgabe:' : `${taskCount} Aufgaben:`),
  updated: 'Geändert.',
  saveHint: 'Sagen Sie „speichern“ oder was ich ändern soll.',
  askCustomer: 'Um welchen Kunden geht es?',
  askCustomerBeforeSaving: 'Zum Speichern brauche ich noch den Kunden.',
  formatCustomerChoice: (choices) => `Ist ${choices} gemeint?`,
  askLines: 'Was möchten Sie anbieten, und zu welchem Preis?',
  formatQuantityQuestion: (description) => `Welche Menge gilt für ${description}?`,
  formatPriceQuestion: (description) => `Welcher Einzelpreis gilt für ${description}?`,
  formatPriceChoice: (description, prices) => `Ist ${prices} der Einzelpreis für ${description}?`,
  formatPriceProposal: (description, price, date) =>
    `Der letzte Preis für ${description} war ${price}, am ${date}. Sagen Sie „ja“, um ihn zu übernehmen, oder nennen Sie einen anderen.`,
  formatTotalQuestion: (phrase, total) =>
    `Ich bin nicht sicher, wie sich „${phrase}“ auf die Summe auswirkt. Sagen Sie „ja“, wenn ${total} stimmt, oder was ich ändern soll.`,
  askWhichValue:
    'Ich bin nicht sicher, was ich ändern soll. Bitte nennen Sie die Position oder die Aufgabe mit dem neuen Wert.',
  formatSaved: (type, taskCount) =>
    `${type === 'offer' ? 'Angebot' : 'Bericht'}${['', ' mit einer Aufgabe'][taskCount] ?? ` mit ${taskCount} Aufgaben`} gespeichert.`,
  discarded: 'Entwurf verworfen.',
  noDraft: 'Es ist kein Entwurf offen. Sagen Sie „neuer Bericht“ oder „neues Angebot“, um einen zu beginnen.',
  formatUnsavedNotice: (title) => `Der Entwurf „${title}“ ist noch nicht gespeichert und bleibt offen.`,
  scenarioPrompts: {
    question: 'Was möchten Sie wissen?',
    report: 'Erzählen Sie von Ihrem Besuch.',
    offer: 'Für wen ist das Angebot, und was enthält es?',
  },
  formatReminderHeading: (taskCount) => (taskCount === 1 ? 'Aufgabe angelegt:' : 'Aufgaben angelegt:'),
  askReminder:
    'Woran soll ich Sie erinnern? Sagen Sie zum Beispiel „Erinnere mich morgen an die Preisliste“ in einem Satz.',
  tooLarge:
    'Das passt nicht in einen Entwurf: Er fasst 30.000 Zeichen, 200 Positionen und Beträge bis zu einer Billion. Bitte teilen Sie es auf.',
};

export const MESSAGES = { en, de };
