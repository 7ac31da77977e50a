import { LocationAccuracy, watchPositionAsync } from 'expo-location';

// With no least distance, a courier who stands still keeps a recent position.
const OPTIONS = { accuracy: LocationAccuracy.High, timeInterval: 5000, distanceInterval: 0 };

export const watchFixes = (onFix, { mayAsk }) =>
  watchPositionAsync({ ...OPTIONS, mayShowUserSettingsDialog: mayAsk }, onFix);
