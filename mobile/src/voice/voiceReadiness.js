export const INITIAL_READINESS = { permission: 'undetermined', recognition: 'available', hasVoice: true };

const VOICE_QUERY_TIMEOUT_MS = 3000;

function waitForVoice(voiceQuery) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), VOICE_QUERY_TIMEOUT_MS);
    voiceQuery.then(resolve).finally(() => clearTimeout(timer));
  });
}

/** Tracks what the phone can do for voice. It is queried ahead of time, so that a press need not wait for it. */
export function createVoiceReadiness({ recognizer, synthesizer }, onChange) {
  let readiness = INITIAL_READINESS;
  let queryCount = 0;
  let queriedLang = null;
  let firstQuery = null;
  let latestQuery = null;

  function updateReadiness(changes) {
    readiness = { ...readiness, ...changes };
    onChange(readiness);
  }

  async function queryDevice(lang) {
    const queryIndex = ++queryCount;
    const voiceQuery = synthesizer.prepareVoice(lang);
    const [permission, recognition, hasVoice] = await Promise.all([
      recognizer.getPermission().catch(() => 'undetermined'),
      recognizer.getAvailability(lang),
      waitForVoice(voiceQuery),
    ]);
    // A speech engine that starts after the timeout still serves the later sessions.
    voiceQuery.then((isFound) => isFound && queryIndex === queryCount && updateReadiness({ hasVoice: true }));
    if (queryIndex === queryCount) updateReadiness({ permission, recognition, hasVoice });
    else await latestQuery;
  }

  function refreshReadiness(lang) {
    latestQuery = queryDevice(lang);
    if (lang !== queriedLang) firstQuery = latestQuery;
    queriedLang = lang;
    return latestQuery;
  }

  return {
    update: updateReadiness,
    refresh: refreshReadiness,
    get: () => readiness,

    /** Resolves once the values describe the current language. A missing one may have been downloaded meanwhile. */
    async waitUntilKnown({ shouldRecheck }) {
      await firstQuery;
      if (shouldRecheck && readiness.recognition !== 'available') await refreshReadiness(queriedLang);
    },

    async requestPermission() {
      updateReadiness({ permission: await recognizer.requestPermission() });
    },
  };
}
