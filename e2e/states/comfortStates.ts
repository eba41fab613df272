import type { ScreenState } from './ScreenState';

export const COMFORT_STATES: ScreenState[] = [];
