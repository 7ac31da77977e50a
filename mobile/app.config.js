import { privacyManifest } from './plugins/privacyManifest.cjs';

const {
  API_URL = '',
  JOIN_URL = '',
  FORGOT_PASSWORD_URL = '',
  PRIVACY_URL = '',
  APP_ID = 'app.courierdelivery.courier',
  BUILD_NUMBER = '1',
  GOOGLE_MAPS_API_KEY,
  GOOGLE_MAPS_API_KEY_ANDROID,
  GOOGLE_MAPS_API_KEY_IOS,
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICE_INFO_PLIST,
} = process.env;

const BRAND = '#FA6205';
/** Google Play's limit. */
const HIGHEST_BUILD_NUMBER = 2_100_000_000;

for (const [name, value] of Object.entries({ API_URL, JOIN_URL, FORGOT_PASSWORD_URL, PRIVACY_URL })) {
  if (value && !/^https?:\/\/\S+$/.test(value.trim())) {
    throw new Error(`${name} must start with http:// or https://, but is "${value}".`);
  }
}
if (!/^[1-9]\d*$/.test(BUILD_NUMBER) || Number(BUILD_NUMBER) > HIGHEST_BUILD_NUMBER) {
  throw new Error(
    `BUILD_NUMBER must be a whole number from 1 to ${HIGHEST_BUILD_NUMBER}, but is "${BUILD_NUMBER}".`,
  );
}
if (Boolean(GOOGLE_SERVICES_JSON) !== Boolean(GOOGLE_SERVICE_INFO_PLIST)) {
  throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICE_INFO_PLIST, or neither.');
}

// Google lets a key be restricted to Android or to iOS, but not to both.
const androidGoogleMapsApiKey = GOOGLE_MAPS_API_KEY_ANDROID || GOOGLE_MAPS_API_KEY;
const iosGoogleMapsApiKey = GOOGLE_MAPS_API_KEY_IOS || GOOGLE_MAPS_API_KEY;

// Firebase's plugins fail without its files. react-native.config.js then leaves its native code out too.
const hasFirebase = Boolean(GOOGLE_SERVICES_JSON);
const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const firebaseLinking = { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] };

const androidPermissions = (...names) => names.map((name) => `android.permission.${name}`);

export default {
  name: 'Courier',
  slug: 'courier-delivery',
  scheme: 'courier-delivery',
  version: '0.4.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    googleServicesFile: GOOGLE_SERVICE_INFO_PLIST,
    // The only encryption is the system's own, for HTTPS and the keychain.
    config: { usesNonExemptEncryption: false },
    privacyManifests: privacyManifest({ hasFirebase }),
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
    // Guests' addresses and unsent steps must not travel to another phone in a backup.
    allowBackup: false,
    // Lets the 5-minute warning come on time, where the system grants it.
    permissions: androidPermissions('SCHEDULE_EXACT_ALARM'),
    blockedPermissions: androidPermissions(
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ),
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  locales: { es: './locales/es.native.json' },
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: API_URL.trim().replace(/\/+$/, ''),
    joinUrl: JOIN_URL.trim(),
    forgotPasswordUrl: FORGOT_PASSWORD_URL.trim(),
    privacyUrl: PRIVACY_URL.trim(),
    hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey),
    hasIosMapsKey: Boolean(iosGoogleMapsApiKey),
    hasFirebase,
  },
  plugins: [
    './plugins/withoutVendorPush.cjs',
    './plugins/withoutDataTransfer.cjs',
    './plugins/withReleaseSigning.cjs',
    './plugins/withReleaseCheck.cjs',
    './plugins/withMoreMetaspace.cjs',
    // Built with Xcode 27, an app without scenes stops at launch. Listed before Firebase, it runs after it.
    ['expo-build-properties', { ios: { enableSceneSupport: true, ...(hasFirebase && firebaseLinking) } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'While you are on duty, also with the screen off, your position finds orders near you and tells guests when you will arrive.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location always links the motion API, and Apple refuses an upload that has no text for it.
        motionUsagePermission:
          'Courier never asks for your motion or fitness activity, and does not read it. Only its location library includes this feature.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    'expo-background-task',
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ...(hasFirebase ? firebasePlugins : []),
  ],
};
