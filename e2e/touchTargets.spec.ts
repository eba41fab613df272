import { LARGE_TOUCH_SIZE } from '@/constants/emergency';

import { expect, test } from './fixtures';
import { openState } from './openState';
import { SCREEN_STATES } from './states';

// sms-unreadable also shows the storage notice, which keeps its size on every screen.
const EMERGENCY_STATE_PATTERN =
  /^(emergency|sms(?!-unreadable)|signal|message-dial|after-shaking|helplines)/;

test.use({ viewport: { width: 320, height: 568 } });

for (const state of SCREEN_STATES) {
  if (!EMERGENCY_STATE_PATTERN.test(state.name)) continue;

  test(`${state.name} has no touch target under ${LARGE_TOUCH_SIZE} dp`, async ({
    page,
    previewUrl,
  }) => {
    await openState(page, previewUrl, state, 'en');

    const targets = await page
      .getByRole('button')
      .or(page.getByRole('checkbox'))
      .evaluateAll(elements =>
        elements.map(element => ({
          name: element.ariaLabel ?? element.textContent,
          size: Math.min(element.offsetWidth, element.offsetHeight),
        }))
      );

    expect(targets).not.toEqual([]);
    expect(targets.filter(({ size }) => size < LARGE_TOUCH_SIZE)).toEqual([]);
  });
}
