export const INITIAL_READINESS = { permission: 'undetermined', recognition: 'available', hasVoice: true };

/** Tracks what the phone can do for voice. It is queried ahead of time, so that a press need not wait for it. */
export function createVoiceReadiness({ recognizer, synthesizer }, onChange) {
  let readiness = INITIAL_READINESS;
  let queryCount = 0;
  let queriedLang = null;
  let firstQuery = null;
  let latestQuery = null;

  function update(changes) {
    readiness = { ...readiness, ...changes };
    onChange(readiness);
  }

  async function queryDevice(lang) {
    const queryIndex = ++queryCount;
    const [permission, recognition, hasVoice] = await Promise.all([
      recognizer.getPermission().catch(() => 'undetermined'),
      recognizer.getAvailability(lang),
      synthesizer.prepareVoice(lang),
    ]);
    if (queryIndex === queryCount) update({ permission, recognition, hasVoice });
    else await latestQuery;
  }

  function refresh(lang) {
    latestQuery = queryDevice(lang);
    if (lang !== queriedLang) firstQuery = latestQuery;
    queriedLang = lang;
    return latestQuery;
  }

  return {
    update,
    refresh,
    get: () => readiness,

    /** Resolves once the values describe the current language. A missing one may have been downloaded meanwhile. */
    async waitUntilKnown({ shouldRecheck }) {
      await firstQuery;
      if (shouldRecheck && readiness.recognition !== 'available') await refresh(queriedLang);
    },

    async requestPermission() {
      update({ permission: await recognizer.requestPermission() });
    },
  };
}
