import type { ScreenState } from './ScreenState';

export const MORE_STATES: ScreenState[] = [];
