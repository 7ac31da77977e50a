/** One of expo-location's positions, as the store takes it. */
export const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  // iOS marks a position that it doesn't vouch for with a negative accuracy.
  accuracy: coords.accuracy < 0 ? 10_000 : (coords.accuracy ?? undefined),
  takenAt: timestamp,
});
