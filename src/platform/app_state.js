import {AppState} from 'react-native';

export const appState = {
  isForeground() {
    return AppState.currentState !== 'background';
  },
  /** Calls `listener(isForeground)`; returns a function that unsubscribes. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
