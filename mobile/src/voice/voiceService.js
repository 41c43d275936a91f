import { getRequiredConsents } from '@roadlark/protocol';
import { selectGrantedConsents } from '../redux/slices/consentSlice';
import { selectScenario } from '../redux/slices/conversationSlice';
import { selectSettings } from '../redux/slices/settingsSlice';
import { selectIsOffline } from '../redux/slices/workspaceSlice';
import { createVoiceController } from './voiceController';

const ENVIRONMENT_SELECTORS = {
  grantedConsents: selectGrantedConsents,
  isOffline: selectIsOffline,
  lang: (state) => selectSettings(state).assistantLang,
};

/** Holds the voice controller and keeps its environment equal to the app's state. */
export function createVoiceService({ services, select, observe, consent }) {
  const controller = createVoiceController(services.voice);

  /**
   * Asks for missing consents, then starts a session and resolves with true. A button is no longer held after the
   * consent sheet, so hold-to-talk starts only synchronously. `isCancelled()` is checked after the sheet.
   */
  async function startSession(options, { isCancelled } = {}) {
    const categories = getRequiredConsents({ scenario: options.scenario, inputMode: 'voice' });
    if (!consent.hasConsents(categories)) {
      const isGranted = await consent.requestConsents(categories);
      if (!isGranted || options.mode === 'holdToTalk' || isCancelled?.()) return false;
    }
    controller.start(options);
    return true;
  }

  function startModule() {
    // iOS is `inactive` behind a notification or a permission dialog, where the app keeps running.
    const applyAppState = (appState) => controller.setEnvironment({ isForeground: appState !== 'background' });
    applyAppState(services.appState.getState());
    const stopFunctions = Object.entries(ENVIRONMENT_SELECTORS).map(([name, selector]) => {
      const applyValue = (value) => controller.setEnvironment({ [name]: value });
      applyValue(select(selector));
      return observe(selector, applyValue);
    });
    return [
      ...stopFunctions,
      services.appState.subscribe(applyAppState),
      observe(selectScenario, (scenario, previousScenario) => {
        if (controller.getState().scenario === previousScenario) controller.setScenario(scenario);
      }),
      controller.stop,
    ];
  }

  return { controller, startModule, startSession };
}
