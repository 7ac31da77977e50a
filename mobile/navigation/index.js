import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { colors } from '../constants/theme';
import { useOrderNavigation, usePageLanguage, useTexts } from '../hooks';
import { EarningsScreen } from '../screens/EarningsScreen';
import { ScheduleScreen } from '../screens/ScheduleScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { OrdersStack } from './OrdersStack';
import { TabBar } from './TabBar';

// Phones have this by default. On the web it keeps the keyboard out of tabs that aren't shown.
if (Platform.OS === 'web') enableScreens();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};

const Tabs = createBottomTabNavigator();

function MainTabs() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Orders" component={OrdersStack} />
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Earnings" component={EarningsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

function SignedIn() {
  const { t } = useTexts();
  return (
    <NavigationContainer
      {...useOrderNavigation()}
      theme={THEME}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <MainTabs />
    </NavigationContainer>
  );
}

/** Signing out unmounts every screen, so nothing of one courier's is left for the next. */
export function CourierNavigator({ signedIn }) {
  usePageLanguage();
  return signedIn ? <SignedIn /> : <SignInScreen />;
}
