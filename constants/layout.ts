export const GUTTER = 16;
export const CARD_GAP = 12;
export const CARD_RADIUS = 20;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 600;
export const CARD_SHADOW = '0 1px 4px rgba(20, 33, 43, 0.1)';
export const FLOATING_SHADOW = '0 4px 12px rgba(8, 20, 30, 0.28)';
