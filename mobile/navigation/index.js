import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { colors } from '../constants/theme';
import { useSignedIn } from '../hooks/account/useSignIn';
import { usePageLanguage } from '../hooks/common/usePageLanguage';
import { useTexts } from '../hooks/common/useTexts';
import { SignInScreen } from '../screens/SignInScreen';
import { MainTabs } from './MainTabs';

// Phones have this by default. On the web it keeps the keyboard out of tabs that aren't shown.
if (Platform.OS === 'web') enableScreens();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};

/** Signing out unmounts every screen, so nothing of one courier's is left for the next. */
export function Navigation() {
  const { t } = useTexts();
  usePageLanguage();
  if (!useSignedIn()) return <SignInScreen />;
  return (
    <NavigationContainer theme={THEME} documentTitle={{ formatter: () => t('appName') }}>
      <MainTabs />
    </NavigationContainer>
  );
}
