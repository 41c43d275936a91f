/**
 * Rules per signal as `[topic, weight, condition]`, shared by all languages. In a condition, concepts joined by `+`
 * must be close together in one sentence, and all space-separated terms must hold.
 * Weight 3 is unambiguous and outweighs small talk, 2 is clear, 1 is sufficient, and 0.5 needs a second rule.
 */
export const SIGNAL_RULES = {
  price: [
    ['tooHigh', 2.5, 'expensive'],
    ['tooHigh', 2, 'money+excess'],
    ['tooHigh', 2, 'expectation+lower'],
    ['tooHigh', 1.5, 'expectation+excess'],
    ['tooHigh', 1, 'expectation+money'],
    ['tooHigh', 1, 'money+lower'],
    ['tooHigh', 1.5, 'amountFor shock'],
    ['tooHigh', 1, 'amountFor money'],
    ['tooHigh', 1, 'shock number'],
    ['tooHigh', 1, 'shock money'],
    ['tooHigh', 1, 'money obstacle'],
    ['tooHigh', 0.5, 'money excess'],
    ['tooHigh', 0.5, 'number+excess'],
    ['tooHigh', 0.5, 'expectation+number'],
    ['tooHigh', 0.5, 'money+number'],
    ['discount', 2.5, 'discount'],
    ['discount', 2, 'money+concession'],
    ['budget', 2.5, 'lowBudget'],
  ],
  competitor: [
    ['comparison', 2.75, 'rival'],
    ['comparison', 2, 'comparing'],
    ['comparison', 1.5, 'difference'],
    ['comparison', 2.5, 'difference name'],
    ['comparison', 1.5, 'name+rivalAction'],
    ['incumbent', 2, 'current+supplier'],
    ['incumbent', 2.5, 'supplier loyalty'],
    ['incumbent', 2.5, 'sourcing loyalty'],
    ['incumbent', 2.5, 'sourcing+name'],
    ['incumbent', 2.5, 'sourcing+supplier'],
    ['incumbent', 2, 'sourcing+firm'],
    ['incumbent', 1, 'sourcing'],
    ['incumbent', 1.5, 'name loyalty usage'],
    ['incumbent', 0.5, 'usage+name'],
    ['incumbent', 0.5, 'name+loyalty'],
    ['incumbent', 0.5, 'rivalAction loyalty'],
  ],
  timing: [
    ['later', 2.5, 'postponement'],
    ['later', 2, 'recontact+later'],
    ['later', 1, 'later recontact'],
    ['later', 3, 'disruption+timeLimit negation'],
    ['later', 1, 'disruption+timeLimit'],
    ['later', 1.5, 'disruption now'],
    ['later', 1.5, 'disruption recontact'],
    ['later', 1.5, 'runningTerm'],
    ['later', 0.5, 'later+negation'],
    ['busy', 2.5, 'badMoment'],
    ['busy', 2, 'busy now'],
    ['busy', 2, 'busy recontact'],
    ['busy', 1, 'busy'],
  ],
  authority: [
    ['approval', 3, 'noAuthority'],
    ['approval', 3, 'superior+deciding'],
    ['approval', 3, 'superior+consulting'],
    ['approval', 3, 'associate+deciding'],
    ['approval', 2, 'associate+consulting'],
    ['approval', 1, 'name+deciding'],
    ['approval', 1, 'name+consulting'],
    ['approval', 1, 'superior deciding'],
    ['approval', 1, 'superior consulting'],
  ],
  need: [
    ['noNeed', 2.5, 'noNeed'],
    ['noNeed', 1.5, 'needing+negation'],
    ['noNeed', 1, 'discontinued'],
    ['noNeed', 1.5, 'lowVolume needing'],
    ['statusQuo', 2, 'sufficing statusQuo'],
    ['statusQuo', 2, 'sufficing lowVolume'],
    ['statusQuo', 1, 'sufficing'],
    ['statusQuo', 0.5, 'lowVolume'],
    ['statusQuo', 0.5, 'statusQuo'],
  ],
  trust: [
    ['doubt', 2.75, 'doubt'],
    ['doubt', 2, 'proof'],
    ['doubt', 2.5, 'unknownVendor'],
    ['doubt', 2, 'everySeller+promising'],
    ['doubt', 1.75, 'questioningClaim'],
    ['badExperience', 2.75, 'failure pastDealing'],
    ['badExperience', 2, 'promising pastDealing'],
    ['badExperience', 1.5, 'promising failure'],
  ],
  buyingSignal: [
    ['details', 1.5, 'enquiry+fulfilment'],
    ['commitment', 2.5, 'commitment'],
    ['commitment', 2, 'preparing+paperwork'],
    ['commitment', 2.75, 'urgency'],
    ['details', 2.25, 'supposedPurchase'],
    ['interest', 1.5, 'enthusiasm'],
  ],
};

/** Concepts that lean towards a signal. The first one and any other match give the topic of its first rule. */
export const CUE_CONCEPTS = {
  price: ['priceCue', 'priceContext', 'money', 'excess', 'lower', 'shock', 'amountFor', 'concession'],
  competitor: ['competitorCue', 'competitorContext', 'supplier', 'firm', 'name', 'loyalty', 'rivalAction'],
  timing: ['timingCue', 'timingContext', 'later', 'disruption', 'busy'],
  authority: ['authorityCue', 'authorityContext', 'superior', 'deciding', 'consulting'],
  need: ['needCue', 'needContext', 'needing', 'lowVolume', 'statusQuo'],
  trust: ['trustCue', 'trustContext', 'promising', 'pastDealing', 'failure'],
  buyingSignal: ['buyingSignalCue', 'buyingSignalContext', 'fulfilment', 'paperwork', 'preparing'],
};

/** Concepts that a preceding negation cancels: "not too expensive" is no objection. */
export const NEGATABLE_SIGNAL_CONCEPTS = new Set([
  'expensive',
  'excess',
  'commitment',
  'enthusiasm',
  'preparing',
  'sufficing',
  'loyalty',
  'busy',
  'consulting',
]);

/** Weight that each of these concepts subtracts from every signal of the utterance. */
export const SIGNAL_PENALTIES = { smallTalk: 2, sellerSpeech: 2, formality: 0.75 };
