import path from 'node:path';

import { expect, test } from './fixtures';
import { loadScenario } from './openState';

test('check 12: articles, Bag, comfort mode, the signals and the share card attempt no request', async ({
  context,
  page,
  previewUrl,
  driver: { t, click, clickTestId },
}) => {
  await loadScenario(page, previewUrl, 'checked-three');
  const attemptedUrls: string[] = [];
  await context.route('**/*', route => {
    const url = new URL(route.request().url());
    // A phone reads these files from the app package.
    if (
      url.origin === new URL(previewUrl).origin &&
      url.pathname.startsWith('/assets/')
    )
      return route.fulfill({
        path: path.join('dev/dist', decodeURIComponent(url.pathname)),
      });
    attemptedUrls.push(url.href);
    return route.abort('internetdisconnected');
  });
  page.on('websocket', socket => attemptedUrls.push(socket.url()));
  await context.setOffline(true);

  await test.step('articles', async () => {
    await clickTestId('tab-articles');
    await clickTestId('article-card-toilets');
    await expect(page.getByText(t('reader.disclaimer'))).toBeVisible();
    await click(t('common.back'));
  });

  await test.step('Bag', async () => {
    await clickTestId('tab-bag');
    await page.getByRole('checkbox', { checked: false }).first().click();
    await expect(page.getByText(/^4 of \d+ packed/)).toBeVisible();
    await clickTestId('tab-home');
  });

  await test.step('comfort mode', async () => {
    await click(t('home.comfort.title'));
    await click(t('comfort.stroke'));
    await expect(page.getByText('And gently let it go.')).toBeVisible();
    expect(await page.evaluate(() => fakeServices.clipPlayer.isPlaying)).toBe(
      true
    );
    await click(t('common.close'));
  });

  await test.step('light and alarm', async () => {
    await clickTestId('emergency-button');
    await click(t('emergency.light.caption'));
    await expect(page.getByText(t('signals.flashing'))).toBeVisible();
    await click(t('signals.stopLight'));
    await click(t('emergency.alarm.caption'));
    await page.waitForFunction(() => fakeServices.alarm.isPlaying);
    await click(t('signals.stopAlarm'));
    await click(t('common.back'));
  });

  await test.step('share card', async () => {
    await click(t('share.title'));
    await page.getByRole('button', { name: 'Share', exact: true }).click();
    await page.waitForFunction(
      () => fakeServices.fileSharer.calls.length === 1
    );
  });

  expect(attemptedUrls).toEqual([]);
});
