import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { colors } from '../constants/theme';
import { useSignedIn } from '../hooks/account/useSignIn';
import { useTexts } from '../hooks/common/useTexts';
import { SignInScreen } from '../screens/SignInScreen';
import { MainTabs } from './MainTabs';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};

/** Signing out unmounts every screen, so nothing of one courier's is left for the next. */
export function Navigation() {
  const { t } = useTexts();
  if (!useSignedIn()) return <SignInScreen />;
  return (
    <NavigationContainer theme={THEME} documentTitle={{ formatter: () => t('appName') }}>
      <MainTabs />
    </NavigationContainer>
  );
}
