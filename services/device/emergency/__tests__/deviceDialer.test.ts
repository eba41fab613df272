import { canOpenURL, openURL } from 'expo-linking';

import { deviceDialer } from '../deviceDialer';

jest.mock('expo-linking', () => ({
  canOpenURL: jest.fn(),
  openURL: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it.each([
  ['110', 'tel:110'],
  ['#8008', 'tel:%238008'],
])('opens %s as %s without calling canOpenURL', async (phone, expected) => {
  await deviceDialer.dial(phone);

  expect(openURL).toHaveBeenCalledWith(expected);
  expect(canOpenURL).not.toHaveBeenCalled();
});

it('rejects when the device cannot dial', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No phone app'));

  await expect(deviceDialer.dial('119')).rejects.toThrow('No phone app');
});
