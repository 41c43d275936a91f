export const SUMMARY_MESSAGES = {
  en: {
    requestPrefix: 'Brief me on ',
    missingCustomer: 'Which customer?',
    interpretation: 'Customer summary',
    recent: ({ amount }) => `${amount ?? 'no revenue'} in the last 12 months`,
    yearToDate: ({ amount, year }) => `${amount ?? 'no revenue'} ${year ? `in ${year}` : 'so far this year'}`,
    change: ({ percent, isGrowth }) => `${percent} ${isGrowth ? 'more' : 'less'} than a year earlier`,
    previousRevenue: (amount) => `against ${amount ?? 'none'} a year earlier`,
    lastOrder: (date) => `Last order on ${date}.`,
    topProducts: (names) => `Mainly buys ${names}.`,
    lapsedProducts: (names) => `No longer buys ${names}.`,
  },
  de: {
    requestPrefix: 'Briefing zu ',
    missingCustomer: 'Zu welchem Kunden?',
    interpretation: 'Kundenüberblick',
    recent: ({ amount }) => `in den letzten 12 Monaten ${amount ?? 'kein Umsatz'}`,
    yearToDate: ({ amount, year }) => `${year ? `im Jahr ${year}` : 'dieses Jahr bisher'} ${amount ?? 'kein Umsatz'}`,
    change: ({ percent, isGrowth }) => `${percent} ${isGrowth ? 'mehr' : 'weniger'} als im Vorjahreszeitraum`,
    previousRevenue: (amount) => `im Vorjahreszeitraum ${amount ?? 'nichts'}`,
    lastOrder: (date) => `Letzter Auftrag am ${date}.`,
    topProducts: (names) => `Kauft vor allem ${names}.`,
    lapsedProducts: (names) => `Kauft ${names} nicht mehr.`,
  },
};

/** Returns the text of a turn that asks for the summary of `customer`. */
export const formatSummaryRequest = (customer, lang) => SUMMARY_MESSAGES[lang].requestPrefix + customer;
