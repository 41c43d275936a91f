export const LONG_COMPANY_NAME = 'Niederrheinische Verpackungsmaschinenfabrik GmbH & Co. KG';
export const LONG_PERSON_NAME = 'Dr. Annemarie Schwarzenberg-Hohenlohe';

/** What the user of a tour types or says, by language. */
export const TOUR_TEXTS = {
  en: {
    visit:
      'Visited Hotel Möwenkai today. They liked the new espresso and want it for the breakfast room. I need to send samples tomorrow. I have to call the buyer next week.',
    offer:
      'Offer for Hotel Möwenkai: 40 bags of espresso at 18.50 euros each and 2 grinders at 1249 euros each, 5 percent discount.',
    reminder: 'Remind me to order brochures tomorrow',
    summaryRequest: 'Brief me on Möwenkai',
    taskTitle: 'Renegotiate the framework agreement and the annual rebate before the trade fair',
    objection: 'That is too expensive for us.',
    promise: "I'll send you the revised quote tomorrow.",
  },
  de: {
    visit:
      'War heute bei Hotel Möwenkai. Der neue Espresso kam gut an und soll in den Frühstücksraum. Ich muss morgen Muster schicken. Ich muss nächste Woche den Einkauf anrufen.',
    offer:
      'Angebot für Hotel Möwenkai: 40 Beutel Espresso zu je 18,50 Euro und 2 Mühlen zu je 1249 Euro, 5 Prozent Rabatt.',
    reminder: 'Erinnere mich morgen daran, Prospekte zu bestellen',
    summaryRequest: 'Kundenüberblick zu Möwenkai',
    taskTitle: 'Rahmenvertragsverlängerung und Jahresrückvergütung vor der Messe nachverhandeln',
    objection: 'Das ist uns zu teuer.',
    promise: 'Ich schicke Ihnen morgen das überarbeitete Angebot.',
  },
};
