const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/**
 * Reminders are local, so this turns off the push set-up of expo-notifications. Mods run in reverse order of
 * registration: list this plugin before that one.
 */
module.exports = function withoutRemotePush(config) {
  const androidConfig = withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return modConfig;
  });
  return withEntitlementsPlist(androidConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
