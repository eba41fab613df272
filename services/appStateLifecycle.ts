import { AppState } from 'react-native';

import type { AppLifecycle } from './AppLifecycle';

/** Ignores the iOS 'inactive' state, which system prompts and sheets cause. */
export const appStateLifecycle: AppLifecycle = {
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') listener('foreground');
      if (status === 'background') listener('background');
    });
    return () => subscription.remove();
  },
};
