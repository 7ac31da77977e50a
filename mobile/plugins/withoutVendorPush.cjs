const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/**
 * expo-notifications prepares for remote push, which this app doesn't use. This keeps Firebase Messaging from
 * registering the phone with Google, and drops Apple's push entitlement. Listed first, it runs last.
 */
module.exports = function withoutVendorPush(config) {
  const withQuietAndroid = withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return mod;
  });
  return withEntitlementsPlist(withQuietAndroid, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
