import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** Outline paths on a 24-unit grid, for objects that the icon font lacks. */
export const CUSTOM_ICON_PATHS = {
  pad: 'M12 2.2c2.3 0 3.7 1.6 3.7 3.8v2.3h1.6c1.7 0 2.7 1.4 2.7 3.7s-1 3.7-2.7 3.7h-1.6V18c0 2.2-1.4 3.8-3.7 3.8S8.3 20.2 8.3 18v-2.3H6.7C5 15.7 4 14.3 4 12s1-3.7 2.7-3.7h1.6V6c0-2.2 1.4-3.8 3.7-3.8zM12 7c.7 0 1.1.5 1.1 1.2v7.6c0 .7-.4 1.2-1.1 1.2s-1.1-.5-1.1-1.2V8.2c0-.7.4-1.2 1.1-1.2z',
  liner:
    'M12 2.5c2.8 0 4.5 1.8 4.5 4.3 0 1.9-1 3.2-1 5.2s1 3.3 1 5.2c0 2.5-1.7 4.3-4.5 4.3s-4.5-1.8-4.5-4.3c0-1.9 1-3.2 1-5.2s-1-3.3-1-5.2c0-2.5 1.7-4.3 4.5-4.3zM12 7v1M12 11.5v1M12 16v1',
  underwear:
    'M3 6h18v4.5c-3.8.7-6 3.7-6.6 8H9.6c-.6-4.3-2.8-7.3-6.6-8zM3 8.7h18',
  'sanitary-shorts':
    'M3 5h18v7c-3.6.6-5.7 3.2-6.3 7H9.3c-.6-3.8-2.7-6.4-6.3-7zM12 8.5c1.1 1.4 1.7 2.3 1.7 3.1a1.7 1.7 0 0 1-3.4 0c0-.8.6-1.7 1.7-3.1z',
  diaper:
    'M3 6h18v5c0 4.6-3.8 8-9 8s-9-3.4-9-8zM3 9.5h4M21 9.5h-4M3.6 13.3c2.7 0 4.8 2 5 5M20.4 13.3c-2.7 0-4.8 2-5 5',
  'adult-diaper':
    'M4 4h16l1 9c-3.5.5-5.6 3-6.2 7H9.2c-.6-4-2.7-6.5-6.2-7zM3.7 8h16.6M8 4v4M12 4v4M16 4v4',
  'pill-strip':
    'M7 2.5h10a2 2 0 0 1 2 2v15a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-15a2 2 0 0 1 2-2zM9.3 6.5a.5.5 0 1 0 .01 0M14.7 6.5a.5.5 0 1 0 .01 0M9.3 11.5a.5.5 0 1 0 .01 0M14.7 11.5a.5.5 0 1 0 .01 0M9.3 16.5a.5.5 0 1 0 .01 0M14.7 16.5a.5.5 0 1 0 .01 0',
  'personal-alarm':
    'M12 8c3 0 5 3.5 5 7.5 0 3.6-2 6-5 6s-5-2.4-5-6C7 11.5 9 8 12 8zM12 8V6.2M12 2.2a2 2 0 1 0 .01 0M10.5 14h3M10.5 17h3M3.5 11.5c-1 2.4-1 5 0 7.4M20.5 11.5c1 2.4 1 5 0 7.4',
  'pet-carrier':
    'M6.5 7.5h11c1.8 0 3 1.3 3.2 3l.8 7.5c.1 1.3-.7 2.2-2 2.2h-15c-1.3 0-2.1-.9-2-2.2l.8-7.5c.2-1.7 1.4-3 3.2-3zM9 7.5V5.3c0-.8.5-1.3 1.3-1.3h3.4c.8 0 1.3.5 1.3 1.3v2.2M8.5 11.5v5M12 11.5v5M15.5 11.5v5',
  poncho:
    'M12 2.5c2.2 0 3.6 1.6 3.6 3.7 0 .7-.1 1.3-.4 1.8l6.3 9.5L12 21.5l-9.5-4L8.8 8c-.3-.5-.4-1.1-.4-1.8 0-2.1 1.4-3.7 3.6-3.7zM8.8 8c.7 1.3 1.8 2 3.2 2s2.5-.7 3.2-2M12 10v4',
  wipes:
    'M5 11h14a2 2 0 0 1 2 2v5.5a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V13a2 2 0 0 1 2-2zM8.5 11L7 4.5c3 1.3 5.5-1.5 9.5-.8L15.5 11M9 15.7h6',
} as const;

type CustomIconName = keyof typeof CUSTOM_ICON_PATHS;
export type IconName =
  keyof typeof MaterialCommunityIcons.glyphMap | CustomIconName;

export function isCustomIcon(name: IconName): name is CustomIconName {
  return name in CUSTOM_ICON_PATHS;
}
