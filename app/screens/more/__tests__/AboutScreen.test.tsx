import { screen } from '@testing-library/react-native';

import { PACKAGE_NOTICES } from '@/content/credits/licenseNotices';
import { version } from '@/package.json';
import { openMore } from '@/test/openMore';
import { pressButton } from '@/test/renderApp';

beforeEach(async () => {
  await openMore();
  await pressButton(/^About Sonaneko/);
});

it('shows the version and the medical disclaimer', () => {
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
});

it.each([
  [/^Sources/, '東京備蓄ナビ'],
  [/^Typeface/, /PERMISSION & CONDITIONS/],
  [/^Japanese voice/, /Creative Commons Attribution 4.0/],
  [/^English voice/, /THE AUTHORS OF THIS WORK DISCLAIM/],
  [/^Open-source libraries/, PACKAGE_NOTICES[0].name],
])('opens %s', async (buttonName, expectedText) => {
  await pressButton(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
