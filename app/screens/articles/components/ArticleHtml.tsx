import {
  RenderHTMLConfigProvider,
  RenderHTMLSource,
  TRenderEngineProvider,
} from '@native-html/render';
import type { TRenderEngineConfig } from '@native-html/render';
import { memo, useMemo } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import type { AppTheme } from '@/constants/theme';
import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/typography';
import { useAppTheme } from '@/contexts/ThemeContext';

import { ARTICLE_LINE_HEIGHT, BLOCK_RENDERERS } from './blockRenderers';

function createEngineConfig({ colors }: AppTheme): TRenderEngineConfig {
  return {
    // The user-agent styles set fontWeight, which Android ignores on a custom font.
    enableUserAgentStyles: false,
    enableCSSInlineProcessing: false,
    systemFonts: Object.values(FONT_FAMILIES),
    baseStyle: {
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 16,
      lineHeight: ARTICLE_LINE_HEIGHT,
      color: colors.onSurface,
    },
    tagsStyles: {
      h2: { ...TEXT_STYLES.heading, fontSize: 19, color: colors.primary },
      strong: {
        fontFamily: FONT_FAMILIES.bold,
        color: colors.onPrimaryContainer,
      },
    },
  };
}

/** Shares one render engine, styled with the app's theme, among its ArticleHtml descendants. */
export function ArticleHtmlProvider({
  children,
}: PropsWithChildren): ReactElement {
  const theme = useAppTheme();
  const engineConfig = useMemo(() => createEngineConfig(theme), [theme]);
  return (
    <TRenderEngineProvider {...engineConfig}>
      <RenderHTMLConfigProvider renderers={BLOCK_RENDERERS}>
        {children}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}

export const ArticleHtml = memo(function ArticleHtml({
  html,
}: {
  html: string;
}): ReactElement {
  // contentWidth is required, but it only limits images, which articles lack.
  return (
    <RenderHTMLSource source={{ html }} contentWidth={MAX_CONTENT_WIDTH} />
  );
});
