const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const REMOVED_COMPONENTS = {
  service: [
    `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
    `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
};

/**
 * ML Kit has no switch for its usage metrics, so the manifest merger is told to drop the components that upload
 * them, and the one that initialises Firebase.
 */
module.exports = function withoutUsageMetrics(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tag, names] of Object.entries(REMOVED_COMPONENTS)) {
      application[tag] = [
        ...(application[tag] ?? []).filter((component) => !names.includes(component.$['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return modConfig;
  });
};
