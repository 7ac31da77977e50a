import { loadEnvFiles } from './plugins/loadEnvFiles.cjs';

loadEnvFiles();

const unlinked = { platforms: { android: null, ios: null } };

// Without its service files, Firebase's native code would stop the app at launch.
export default {
  dependencies: process.env.GOOGLE_SERVICES_JSON
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
