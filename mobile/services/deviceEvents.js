import { dequal } from 'dequal';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

// iOS is "inactive" under a system prompt or the app switcher, when the courier can still see the app.
const isFront = (state) => state !== 'background';

export const appState = {
  /** Calls back at once, and at each change. */
  watchFront(onChange) {
    onChange(isFront(AppState.currentState));
    const subscription = AppState.addEventListener('change', (state) => onChange(isFront(state)));
    return () => subscription.remove();
  },
};

export const network = {
  /** A hint that trying again may pay. What the phone believes about being online is left out. */
  onChange(onChange) {
    let last;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the same state at every change of signal strength.
      if (dequal(state, last)) return;
      last = state;
      onChange();
    });
    return () => subscription.remove();
  },
};
