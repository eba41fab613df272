import type { StoreApi } from 'zustand';

import type { Services } from '@/services/Services';

import type { AfterShakingSlice } from './slices/afterShakingSlice';
import type { ArticleSlice } from './slices/articleSlice';
import type { BackupSlice } from './slices/backupSlice';
import type { BagSlice } from './slices/bagSlice';
import type { ContactSlice } from './slices/contactSlice';
import type { NotificationSlice } from './slices/notificationSlice';
import type { PeriodSlice } from './slices/periodSlice';
import type { ProfileSlice } from './slices/profileSlice';
import type { StorageSlice } from './slices/storageSlice';
import type { VoiceSlice } from './slices/voiceSlice';

export type AppState = AfterShakingSlice &
  ArticleSlice &
  BackupSlice &
  BagSlice &
  ContactSlice &
  NotificationSlice &
  PeriodSlice &
  ProfileSlice &
  StorageSlice &
  VoiceSlice;

export type AppStore = StoreApi<AppState>;

export interface SliceContext {
  set: AppStore['setState'];
  get: AppStore['getState'];
  services: Services;
}
