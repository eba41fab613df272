import { PALETTES, SHARE_CARD_BACKGROUND, TONES } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_PAIRS = [
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['surface', 'onPrimaryContainer'],
  ['onHeader', 'headerBackground'],
  ['onHeader', 'emergencyHeader'],
  ['onEmergency', 'emergency'],
  ['onSuccess', 'success'],
  ['onAccent', 'accent'],
  ['onAccentContainer', 'accentContainer'],
  ['onErrorContainer', 'errorContainer'],
  ['onPeriodContainer', 'periodContainer'],
  ['onSpeechBubble', 'speechBubble'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ...['onSurface', 'onSurfaceVariant', 'primary', 'error'].flatMap(text => [
    [text, 'surface'],
    [text, 'background'],
  ]),
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const [darker, lighter] = colors.map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(['light', 'dark'])('%s theme', scheme => {
  const palette = PALETTES[scheme];

  it.each(TEXT_PAIRS)('has readable %s on %s', (text, background) => {
    expect(
      getContrast(palette[text], palette[background])
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.entries(TONES[scheme]))(
    'has readable text on the %s tone',
    (_, { container, foreground }) => {
      const contrasts = [
        foreground,
        palette.onSurface,
        palette.onSurfaceVariant,
      ].map(text => getContrast(text, container));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
  );
});

it('has a readable app name on the share card', () => {
  expect(
    getContrast(PALETTES.light.primary, SHARE_CARD_BACKGROUND)
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
