import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { openState } from './openState';
import { SCREEN_STATES } from './states';

const VARIANTS = [
  {
    language: 'en',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
  },
  {
    language: 'ja',
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
  },
];

for (const { language, colorScheme, viewport } of VARIANTS) {
  test.describe(`${language}, ${colorScheme}`, () => {
    test.use({
      locale: language,
      colorScheme,
      viewport,
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const state of SCREEN_STATES) {
      test(`${state.name} has no serious axe violation`, async ({
        page,
        previewUrl,
      }) => {
        await openState(page, previewUrl, state, language);

        const { violations } = await new AxeBuilder({ page })
          // react-native-web leaves aria-modal without a role on a dialog that another covers.
          .exclude('[aria-modal]:not([role])')
          .analyze();

        const seriousViolations = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
        expect(seriousViolations).toEqual([]);
      });
    }
  });
}
