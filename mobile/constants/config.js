import Constants from 'expo-constants';
import { Platform } from 'react-native';

const extra = Constants.expoConfig.extra;

/** The web build is served by the server that it talks to, unless the build names another. */
export const API_URL = Platform.OS === 'web' ? extra.apiUrl || window.location.origin : extra.apiUrl;
if (!API_URL) throw new Error('This build has no server address. Set API_URL and build it again.');

export const JOIN_URL = extra.joinUrl;
export const FORGOT_PASSWORD_URL = extra.forgotPasswordUrl;
export const PRIVACY_URL = extra.privacyUrl;
export const HAS_MAPS_KEY = Platform.OS === 'ios' ? extra.hasIosMapsKey : extra.hasAndroidMapsKey;
export const HAS_FIREBASE = extra.hasFirebase;
