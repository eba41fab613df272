// Renders the images that app.config.ts names.
import { chromium } from '@playwright/test';

import { PALETTES } from '@/constants/colors';
import { LAUNCH_OPTIONS } from '@/e2e/browser';

import { PORTRAIT, SILHOUETTE } from './iconArtwork';
import type { Artwork } from './iconArtwork';

const OUTPUT_DIRECTORY = 'assets/images';
/** Every launcher mask shows the central 66 dp of a 108 dp adaptive icon. */
const ADAPTIVE_SAFE_RATIO = 66 / 108;

interface ImageDefinition {
  artwork: Artwork;
  sizePx: number;
  /** The artwork's diameter as a fraction of `sizePx`. */
  scale: number;
  /** Omitted for a transparent image. */
  backgroundColor?: string;
}

const IMAGES: Record<string, ImageDefinition> = {
  icon: {
    artwork: PORTRAIT,
    sizePx: 1024,
    scale: 0.88,
    backgroundColor: PALETTES.light.primary,
  },
  'adaptive-icon': {
    artwork: PORTRAIT,
    sizePx: 1024,
    scale: ADAPTIVE_SAFE_RATIO * 0.96,
  },
  'adaptive-icon-monochrome': {
    artwork: SILHOUETTE,
    sizePx: 1024,
    scale: ADAPTIVE_SAFE_RATIO * 0.84,
  },
  'notification-icon': { artwork: SILHOUETTE, sizePx: 96, scale: 1 },
  'splash-icon': { artwork: PORTRAIT, sizePx: 1024, scale: 1 },
};

function createDocument({
  artwork: { markup, centerX, centerY, diameter },
  sizePx,
  scale,
  backgroundColor = 'transparent',
}: ImageDefinition): string {
  const extent = diameter / scale;
  const viewBox = [centerX - extent / 2, centerY - extent / 2, extent, extent];
  return `
    <body style="margin: 0; background: ${backgroundColor}">
      <svg width="${sizePx}" height="${sizePx}" viewBox="${viewBox.join(' ')}" style="display: block">
        ${markup}
      </svg>
    </body>`;
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage();
  for (const [name, image] of Object.entries(IMAGES)) {
    await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
    await page.setContent(createDocument(image));
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.png`,
      omitBackground: !image.backgroundColor,
    });
  }
  await browser.close();
}

void buildIcons();
