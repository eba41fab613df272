import type { SliceContext } from '../AppState';

export type PeriodSlice = Record<never, never>;

export function createPeriodSlice(_context: SliceContext): PeriodSlice {
  return {};
}
