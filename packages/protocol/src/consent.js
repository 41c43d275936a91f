export const CONSENT_CATEGORIES = ['audio', 'salesData', 'contacts', 'callAudio'];

const CONSENTS_BY_SCENARIO = {
  question: ['salesData'],
  report: ['salesData'],
  offer: ['salesData'],
  roleplay: ['audio'],
  live: ['audio', 'callAudio'],
};

export const SCENARIOS = Object.keys(CONSENTS_BY_SCENARIO);

/** Returns the consent categories that a client event needs, in the order of `CONSENT_CATEGORIES`. */
export function getRequiredConsents({ type, scenario, inputMode, contacts }) {
  if (type === 'cancel') return [];
  const required = new Set(CONSENTS_BY_SCENARIO[scenario]);
  if (inputMode === 'voice' || type === 'audio_chunk') required.add('audio');
  if (contacts) required.add('contacts');
  return CONSENT_CATEGORIES.filter((category) => required.has(category));
}

export function getMissingConsents(event, grantedCategories) {
  return getRequiredConsents(event).filter((category) => !grantedCategories.includes(category));
}
