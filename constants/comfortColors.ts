/** The night sky of comfort mode, the same in both themes. */
export const NIGHT_COLORS = {
  zenith: '#071A2C',
  horizon: '#0A3A57',
  tile: 'rgba(255, 255, 255, 0.1)',
  hint: '#CDE6F3',
} as const;
