import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

import type { AppState, AppStore } from './AppState';
import { createAfterShakingSlice } from './slices/afterShakingSlice';
import { createArticleSlice } from './slices/articleSlice';
import { createBackupSlice } from './slices/backupSlice';
import { createBagSlice } from './slices/bagSlice';
import { createContactSlice } from './slices/contactSlice';
import { createNotificationSlice } from './slices/notificationSlice';
import { createPeriodSlice } from './slices/periodSlice';
import { createProfileSlice } from './slices/profileSlice';
import { createStorageSlice } from './slices/storageSlice';
import { createVoiceSlice } from './slices/voiceSlice';

export function createAppStore(services: Services): AppStore {
  return createStore<AppState>()((set, get) => {
    const context = { set, get, services };
    return {
      ...createAfterShakingSlice(context),
      ...createArticleSlice(context),
      ...createBackupSlice(context),
      ...createBagSlice(context),
      ...createContactSlice(context),
      ...createNotificationSlice(context),
      ...createPeriodSlice(context),
      ...createProfileSlice(context),
      ...createStorageSlice(context),
      ...createVoiceSlice(context),
    };
  });
}
