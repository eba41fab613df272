import * as Notifications from 'expo-notifications';

import { createDeviceNotifier } from '../createDeviceNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifier = createDeviceNotifier({ getLanguageTags: () => ['ja-JP'] });

beforeEach(() => jest.clearAllMocks());

it('creates the Android channel before it asks for permission', async () => {
  await notifier.requestPermission();

  const [channelOrder] =
    Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]
  );
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifier.getPermission()).toBe(expected);
});

it('schedules a dated request under a stable identifier', async () => {
  const date = new Date('2027-01-10T20:00');

  await notifier.schedule('daily:2027-01-10', date, 'Title', 'Body');

  expect(
    Notifications.scheduleNotificationAsync.mock.calls[0][0]
  ).toMatchObject({
    identifier: 'daily:2027-01-10',
    trigger: { type: 'date', date, channelId: 'reminders' },
  });
});

it('delivers and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { identifier: 'review:2027-04-10' } },
  });
  const listener = jest.fn();

  notifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['review:2027-04-10']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
