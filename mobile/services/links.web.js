import { Linking } from 'react-native';

// On the web, expo-linking would replace the app's own page; this opens a new tab.
const openPage = (url) => Linking.openURL(url);

export const links = {
  openPage,
  openInMaps: ({ lat, lon }) =>
    openPage(`https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=18/${lat}/${lon}`),
  openSystemSettings: () => Promise.reject(new Error('A page cannot open the settings of its browser')),
};
