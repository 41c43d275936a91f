export const LONG_COMPANY_NAME = 'Niederrheinische Verpackungsmaschinenfabrik GmbH & Co. KG';
export const LONG_PERSON_NAME = 'Dr. Annemarie Schwarzenberg-Hohenlohe';
/** A customer of the tour workspace's sales data. */
export const CUSTOMER_NAME = 'Leinetal Druckhaus';

/** What the user of a tour types or says, by language. */
export const TOUR_TEXTS = {
  en: {
    questions: {
      figure: 'Revenue last year',
      'bar chart': 'Revenue by region last year',
      'line chart': 'Revenue by month',
      comparison: 'Revenue by customer in 2026 compared to 2025',
      growth: 'Growth by region last year',
      choices: 'Brief me on a customer',
    },
    visitWithoutCustomer: 'They liked the samples.',
    visit:
      'Visited Leinetal Druckhaus today. They liked the new paper tape and want it for the second warehouse. I need to send samples tomorrow. I have to call the buyer next week.',
    offer:
      'Offer for Leinetal Druckhaus: 40 rolls of film at 18.50 euros each and 2 dispensers at 1249 euros each, 5 percent discount.',
    reminder: 'Remind me to order brochures tomorrow',
    summaryRequest: 'Brief me on Leinetal',
    taskTitle: 'Renegotiate the framework agreement and the annual rebate before the trade fair',
    objection: 'That is too expensive for us.',
    promise: "I'll send you the revised quote tomorrow.",
  },
  de: {
    questions: {
      figure: 'Umsatz letztes Jahr',
      'bar chart': 'Umsatz nach Region letztes Jahr',
      'line chart': 'Umsatz nach Monat',
      comparison: 'Umsatz nach Kunde 2026 im Vergleich zu 2025',
      growth: 'Wachstum nach Region letztes Jahr',
      choices: 'Briefing zu einem Kunden',
    },
    visitWithoutCustomer: 'Die Muster kamen gut an.',
    visit:
      'War heute bei Leinetal Druckhaus. Das neue Papierklebeband kam gut an und soll ins zweite Lager. Ich muss morgen Muster schicken. Ich muss nächste Woche den Einkauf anrufen.',
    offer:
      'Angebot für Leinetal Druckhaus: 40 Rollen Folie zu je 18,50 Euro und 2 Abroller zu je 1249 Euro, 5 Prozent Rabatt.',
    reminder: 'Erinnere mich morgen daran, Prospekte zu bestellen',
    summaryRequest: 'Kundenüberblick zu Leinetal',
    taskTitle: 'Rahmenvertragsverlängerung und Jahresrückvergütung vor der Messe nachverhandeln',
    objection: 'Das ist uns zu teuer.',
    promise: 'Ich schicke Ihnen morgen das überarbeitete Angebot.',
  },
};
