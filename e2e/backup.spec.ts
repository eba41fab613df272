import { expect, test } from './fixtures';
import { loadScenario } from './openState';

test('a downloaded export restores the data after a profile deletion', async ({
  page,
  previewUrl,
  driver: { t, click, clickTestId },
}) => {
  await loadScenario(page, previewUrl, 'usual,five-voices');
  await clickTestId('tab-more');
  const downloadEvent = page.waitForEvent('download');
  await clickTestId('export-button');
  const download = await downloadEvent;
  await click(t('deleteProfile.title'));
  await clickTestId('dialog-confirm-button');
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);

  const chooserEvent = page.waitForEvent('filechooser');
  await click(t('import.restoreButton'));
  await (await chooserEvent).setFiles(await download.path());
  await clickTestId('dialog-confirm-button');

  await expect(page.getByTestId('streak-count')).toHaveText('3');
  const fileNames = await page.evaluate(() =>
    globalThis.fakeServices.voiceFileStore.listFileNames()
  );
  expect(fileNames).toHaveLength(5);
});
