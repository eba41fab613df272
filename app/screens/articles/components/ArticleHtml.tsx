import {
  RenderHTMLConfigProvider,
  RenderHTMLSource,
  TRenderEngineProvider,
} from '@native-html/render';
import type { TRenderEngineConfig } from '@native-html/render';
import { useMemo } from 'react';
import type { ReactElement } from 'react';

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

/** Renders each HTML section with one shared engine, in the app's typography. */
export function ArticleHtml({
  sections,
}: {
  sections: readonly string[];
}): ReactElement {
  const theme = useAppTheme();
  const engineConfig = useMemo(() => createEngineConfig(theme), [theme]);
  return (
    <TRenderEngineProvider {...engineConfig}>
      <RenderHTMLConfigProvider renderers={BLOCK_RENDERERS}>
        {sections.map(html => (
          // contentWidth is required, but it only limits images, which articles lack.
          <RenderHTMLSource
            key={html}
            source={{ html }}
            contentWidth={MAX_CONTENT_WIDTH}
          />
        ))}
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}
