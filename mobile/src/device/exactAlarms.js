const FIRST_RESTRICTED_API_LEVEL = 31;
const SETTINGS_INTENT = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

/** Android 12 and later delay reminders unless the user allows exact alarms. The app cannot read that setting. */
export function createExactAlarms(Linking, Platform) {
  return {
    isRestricted: Platform.OS === 'android' && Platform.Version >= FIRST_RESTRICTED_API_LEVEL,
    openSettings: () => Linking.sendIntent(SETTINGS_INTENT).catch(() => Linking.openSettings()),
  };
}
