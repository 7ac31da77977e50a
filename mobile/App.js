import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Dialog, ErrorBoundary, StateMessage } from './components/common';
import { colors } from './constants/theme';
import { DialogProvider } from './context/DialogContext';
import { useStartUp } from './hooks/common/useStartUp';
import { CourierNavigator } from './navigation';

function Screens() {
  const { ready, signedIn } = useStartUp();
  if (!ready) return null;
  return (
    <ErrorBoundary fallback={(retry) => <StateMessage state="crashed" onRetry={retry} />}>
      {/* A question ends with the session that it was asked in. */}
      <DialogProvider key={signedIn} Dialog={Dialog}>
        <CourierNavigator signedIn={signedIn} />
      </DialogProvider>
    </ErrorBoundary>
  );
}

export function App({ store }) {
  return (
    <Provider store={store}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <Screens />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

const styles = StyleSheet.create({
  // A wide window gets a phone's column.
  root: { flex: 1, width: '100%', maxWidth: 560, marginHorizontal: 'auto', backgroundColor: colors.page },
});
