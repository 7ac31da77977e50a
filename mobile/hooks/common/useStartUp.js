import Ionicons from '@expo/vector-icons/Ionicons';
import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { goLive } from '../../store/live/goLive';
import { selectSignedIn } from '../../store/state/session';

const FONTS = {
  ...Ionicons.font,
  Montserrat_400Regular,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  Montserrat_800ExtraBold,
};

preventAutoHideAsync();

/** Starts the app's live jobs, and holds the splash until the fonts and the stored session are in. */
export function useStartUp() {
  const store = useStore();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const restored = useSelector(({ session }) => session.status !== 'starting');
  const signedIn = useSelector(selectSignedIn);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => store.dispatch(goLive(store)), [store]);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return { ready, signedIn };
}
