import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

// Apple Maps does not open geo: links.
const mapsUrl = ({ lat, lon }) =>
  Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${lat},${lon}` : `geo:${lat},${lon}?q=${lat},${lon}`;

export const links = {
  openPage: (url) => openURL(url),
  openInMaps: (point) => openURL(mapsUrl(point)),
  openSystemSettings: () => openSettings(),
};
