import { createSelector } from 'reselect';

import { getTrackingStatus, summarizeCycles } from '@/domain/cycle';
import type { TrackingStatus } from '@/domain/cycle';
import type { AppState } from '@/store/AppState';

export type RecordsStatus = TrackingStatus | 'empty' | 'unreadable';

export const selectCycleSummary = createSelector(
  [(state: AppState) => state.tables.periods, (state: AppState) => state.today],
  summarizeCycles
);

export function selectRecordsStatus({
  tables,
  unreadableTables,
}: AppState): RecordsStatus {
  if (unreadableTables.includes('periods')) return 'unreadable';
  const status = getTrackingStatus(tables.profile);
  return status === 'active' && tables.periods.length === 0 ? 'empty' : status;
}
