import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import { deviceSmsComposer } from '../deviceSmsComposer';

jest.mock('expo-sms', () => ({
  isAvailableAsync: jest.fn(),
  sendSMSAsync: jest.fn(),
}));

const DRAFT = { recipients: ['09000000001', '+819000000002'], body: 'Help' };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
});

it('passes the recipients as an array', async () => {
  await deviceSmsComposer.open(DRAFT);

  expect(sendSMSAsync).toHaveBeenCalledWith(DRAFT.recipients, 'Help');
});

it.each(['sent', 'cancelled', 'unknown'] as const)(
  'reports the result "%s" only as closed',
  async result => {
    jest.mocked(sendSMSAsync).mockResolvedValue({ result });

    expect(await deviceSmsComposer.open(DRAFT)).toBe('closed');
  }
);

it('opens nothing on a device without SMS', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);

  expect(await deviceSmsComposer.open(DRAFT)).toBe('unavailable');
  expect(sendSMSAsync).not.toHaveBeenCalled();
});

it('rejects when SMS is available but no messaging app exists', async () => {
  jest.mocked(sendSMSAsync).mockRejectedValue(new Error('No SMS app'));

  await expect(deviceSmsComposer.open(DRAFT)).rejects.toThrow('No SMS app');
});
