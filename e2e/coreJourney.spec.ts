import { expect, test } from './fixtures';
import { loadScenario } from './openState';
import { answerQuestions } from './states/profileStates';

test('a new user finds her first check again after reopening the app', async ({
  page,
  driver,
  previewUrl,
}) => {
  await loadScenario(page, previewUrl, 'fresh');
  await answerQuestions(driver, 5);
  await driver.click("See today's item");
  await driver.clickTestId('daily-item-button');
  await expect(page.getByTestId('streak-count')).toHaveText('1');

  await page.reload();

  await expect(page.getByTestId('streak-count')).toHaveText('1');
  await expect(page.getByTestId('bag-progress')).toHaveText('1 / 46');
});

test('the day rolls over at midnight with the app open', async ({
  page,
  driver,
  previewUrl,
}) => {
  await page.clock.install({ time: new Date('2027-01-10T23:50:00+09:00') });
  await loadScenario(page, previewUrl, 'usual');
  await driver.clickTestId('daily-item-button');

  await page.clock.fastForward('15:00');

  await expect(page.getByTestId('daily-item-title')).toHaveText(
    'Drinking water'
  );
});

test('the share card is a 1080 by 1920 image', async ({
  page,
  driver,
  previewUrl,
}) => {
  await loadScenario(page, previewUrl, 'checked-three');
  await driver.click('Share my progress');
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.waitForFunction(() => fakeServices.fileSharer.calls.length === 1);

  const size = await page.evaluate(async () => {
    const image = new Image();
    image.src = fakeServices.fileSharer.calls[0].content;
    await image.decode();
    return [image.naturalWidth, image.naturalHeight];
  });

  expect(size).toEqual([1080, 1920]);
});
