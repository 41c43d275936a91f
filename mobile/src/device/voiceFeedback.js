const KEEP_AWAKE_TAG = 'voice-session';

// Both features are optional: a phone without a vibration motor, or a paused activity, rejects the call.
const ignoreFailure = (promise) => promise.catch(() => {});

/** Adapts expo-haptics and expo-keep-awake for a voice session. */
export function createVoiceFeedback(hapticsModule, keepAwakeModule) {
  const { ImpactFeedbackStyle, NotificationFeedbackType } = hapticsModule;
  return {
    signalPress: () => ignoreFailure(hapticsModule.impactAsync(ImpactFeedbackStyle.Medium)),
    signalRelease: () => ignoreFailure(hapticsModule.impactAsync(ImpactFeedbackStyle.Light)),
    signalFailure: () => ignoreFailure(hapticsModule.notificationAsync(NotificationFeedbackType.Warning)),
    keepScreenAwake: () => ignoreFailure(keepAwakeModule.activateKeepAwakeAsync(KEEP_AWAKE_TAG)),
    allowScreenSleep: () => ignoreFailure(keepAwakeModule.deactivateKeepAwake(KEEP_AWAKE_TAG)),
  };
}
