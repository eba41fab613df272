import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceViewCapturer } from '../deviceViewCapturer';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => '/tmp/card.png'),
}));

const SIZE = { width: 1080, height: 1920 };

it('requests points on iOS and pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await deviceViewCapturer.capturePng({}, SIZE);

  const expectedSize = Platform.select({
    ios: { width: 360, height: 640 },
    android: SIZE,
  });
  expect(captureRef).toHaveBeenLastCalledWith(
    {},
    expect.objectContaining(expectedSize)
  );
});

it.each(['/tmp/card.png', 'file:///tmp/card.png'])(
  'returns a file URI for %s',
  async path => {
    captureRef.mockResolvedValueOnce(path);

    expect(await deviceViewCapturer.capturePng({}, SIZE)).toBe(
      'file:///tmp/card.png'
    );
  }
);
