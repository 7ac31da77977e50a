import { Accuracy, watchPositionAsync } from 'expo-location';

/** With no least distance, a courier who stands still keeps a recent position. */
export const watchFixes = (onFix) =>
  watchPositionAsync({ accuracy: Accuracy.High, timeInterval: 5000, distanceInterval: 0 }, onFix);
