import { AppState } from 'react-native';

import type { AppLifecycle } from '@/interfaces/AppLifecycle';

export const appLifecycle: AppLifecycle = {
  subscribe(event, listener) {
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // Face ID and the notification shade make an iOS app `inactive`.
      if (state !== 'active' && state !== 'background') return;
      const isInBackground = state === 'background';
      if (isInBackground === wasInBackground) return;
      wasInBackground = isInBackground;
      if (event === (isInBackground ? 'background' : 'resume')) listener();
    });
    return () => subscription.remove();
  },
};
