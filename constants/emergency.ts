/** The minimum touch target in the emergency area. */
export const LARGE_TOUCH_SIZE = 72;

/** The same in both themes. */
export const LIGHT_SIGNAL_COLORS = { on: '#FFFFFF', off: '#000000' } as const;
