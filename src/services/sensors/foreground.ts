import { AppState } from 'react-native';

import type { Foreground } from './types';

export const foreground: Foreground = {
  // iOS is `inactive` under a system prompt or the app switcher, where everything still runs.
  isActive: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', () => listener());
    return () => subscription.remove();
  },
};
