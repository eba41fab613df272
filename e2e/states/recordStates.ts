import type { ScreenState } from './ScreenState';

export const RECORD_STATES: ScreenState[] = [];
