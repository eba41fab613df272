import type { ScreenState } from './ScreenState';

export const ARTICLE_STATES: ScreenState[] = [];
