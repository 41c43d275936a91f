/** Texts of live coaching. Advice has at most 75 characters, which leaves room for the quotation in a hint. */
export const live = {
  nothingHeard: 'Nothing was heard, so there is no summary.',
  commitments: {
    addresseeWords: { you: 'the customer', your: "the customer's" },
    sendingLead: 'I will send',
    sendingVerbs: [],
    politeWords: ['please', 'over'],
    meetingLead: 'I will visit the customer',
    meetingTitle: 'Meeting with the customer',
  },
  reportingWords: 'customer salesperson objection concern raised said finds considers asked wants agreed next step',
  signalNames: {
    price: 'price',
    competitor: 'competitor',
    timing: 'timing',
    authority: 'decision-maker',
    need: 'need',
    trust: 'trust',
  },
  summary: {
    objections: 'Objections:',
    noObjections: 'No objections were heard.',
    buyingSignal: 'The customer showed buying interest.',
    nextSteps: 'Next steps:',
    noNextSteps: 'No next step was heard.',
  },
  topics: {
    tooHigh: {
      finding: 'Finds the price too high',
      advice: [
        'Ask what they are comparing the price with.',
        'Work out the cost per use together.',
        'Ask what the problem costs them today.',
        'Ask whether price is the only open point.',
      ],
    },
    discount: {
      finding: 'Asked for better terms',
      advice: [
        "Don't concede yet. Ask what they can offer in return.",
        'Trade any discount for volume or a longer term.',
        'Change the scope before you change the price.',
      ],
    },
    budget: {
      finding: 'Has a limited budget',
      advice: [
        'Ask what is possible now and when the next budget starts.',
        'Offer a smaller first step or staged payments.',
        'Ask which budget the savings would show up in.',
      ],
    },
    comparison: {
      finding: 'Is comparing other offers',
      advice: [
        'Ask which criteria will decide between the offers.',
        "Name one difference that matters to them. Don't criticise.",
        'Check that both offers cover the same scope.',
      ],
    },
    incumbent: {
      finding: 'Already has a supplier',
      advice: [
        'Ask what they value there, and what they would improve.',
        'Offer to be the second source for one item.',
        'Ask when they next review that supplier.',
      ],
    },
    later: {
      finding: 'Wants to decide later',
      advice: [
        'Ask what will be different by then, and fix a date.',
        'Ask what waiting costs them each month.',
        'Offer one small step that can be prepared now.',
      ],
    },
    busy: {
      finding: 'Has no time at the moment',
      advice: [
        'Respect it. Offer two specific times to talk.',
        'Give the benefit in one sentence, then ask for a slot.',
        'Ask when things calm down, and book that day.',
      ],
    },
    approval: {
      finding: "Needs someone else's approval",
      advice: [
        'Ask who decides, and offer a joint conversation.',
        'Ask what matters most to the person who signs.',
        'Ask whether they would recommend it themselves.',
        'Offer a one-page summary to pass on.',
      ],
    },
    noNeed: {
      finding: 'Sees no need',
      advice: [
        "Don't pitch. Ask how they handle it today.",
        'Ask what would have to change for it to matter.',
        'Ask what causes the most trouble instead.',
      ],
    },
    statusQuo: {
      finding: 'Is content with things as they are',
      advice: [
        'Ask what happens when the current way fails.',
        'Ask how much time it takes them each week.',
        'Ask what they plan for the next year.',
      ],
    },
    doubt: {
      finding: 'Doubts the claims',
      advice: [
        'Agree that doubt is fair. Offer a reference to call.',
        'Ask what proof would convince them.',
        'Suggest a small trial with their own criteria.',
      ],
    },
    badExperience: {
      finding: 'Had a bad experience',
      advice: [
        "Don't defend. Ask what happened and what it caused.",
        'Say what has changed since, and put it in writing.',
        'Make one small promise and name the date.',
      ],
    },
    commitment: {
      finding: 'Is ready to order',
      advice: [
        'Stop selling. Confirm quantity, date and next step.',
        'Repeat what is agreed and say when you will confirm it.',
        'Ask who needs the paperwork.',
      ],
    },
    details: {
      finding: 'Asked about the details',
      advice: [
        'Answer briefly, then ask for the order.',
        'Ask when they would like to start.',
        'Ask whether anything else is still open.',
      ],
    },
    interest: {
      finding: 'Showed interest',
      advice: [
        'Ask what they like most, then propose the next step.',
        'Ask where they would use it first.',
        'Suggest a start date.',
      ],
    },
  },
};
