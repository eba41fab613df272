import type { ScreenState } from './ScreenState';

export const EMERGENCY_STATES: ScreenState[] = [];
