// Android ignores fontWeight on a custom font, so the family selects the weight.
export const FONT_FAMILIES = {
  regular: 'ZenMaruGothic-Medium',
  bold: 'ZenMaruGothic-Bold',
} as const;

interface TextStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

const LINE_HEIGHT_RATIO = 1.45;

function createTextStyle(
  fontSize: number,
  weight: keyof typeof FONT_FAMILIES
): TextStyle {
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
  };
}

export const TEXT_STYLES = {
  title: createTextStyle(28, 'bold'),
  heading: createTextStyle(21, 'bold'),
  subheading: createTextStyle(17, 'bold'),
  rowTitle: createTextStyle(16, 'bold'),
  body: createTextStyle(15, 'regular'),
  label: createTextStyle(15, 'bold'),
  caption: createTextStyle(13.5, 'regular'),
  captionBold: createTextStyle(13.5, 'bold'),
};

export type TextVariant = keyof typeof TEXT_STYLES;

/** The maxFontSizeMultiplier of controls that must fit without scrolling. */
export const COMPACT_MAX_FONT_SCALE = 1.4;
