import {
  recordDecision,
  selectGrantedConsents,
  selectRecipientHosts,
  selectRequestedCategories,
  setRequestedCategories,
} from '../redux/slices/consentSlice';

/** Records consent decisions and opens the consent sheet for missing ones. */
export function createConsentGate({ services, store, select }) {
  let resolveDecision = null;

  const hasConsents = (categories) => categories.every((category) => select(selectGrantedConsents).includes(category));

  function closeRequest(isGranted) {
    resolveDecision?.(isGranted);
    resolveDecision = null;
    store.dispatch(setRequestedCategories(null));
  }

  /** Resolves with true once all `categories` are granted, and with false if one is declined or the sheet is dismissed. */
  async function requestConsents(categories) {
    if (hasConsents(categories)) return true;
    resolveDecision?.(false);
    store.dispatch(setRequestedCategories(categories));
    return new Promise((resolve) => (resolveDecision = resolve));
  }

  function setConsent(category, granted) {
    const changedAt = services.clock.now().toISOString();
    store.dispatch(recordDecision({ category, granted, changedAt, hosts: select(selectRecipientHosts) }));
    const requestedCategories = select(selectRequestedCategories);
    if (requestedCategories?.includes(category) && (!granted || hasConsents(requestedCategories)))
      closeRequest(granted);
  }

  return { hasConsents, requestConsents, setConsent, dismissRequest: () => closeRequest(false) };
}
