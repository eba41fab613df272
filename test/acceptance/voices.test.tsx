import { screen } from '@testing-library/react-native';

import { openVoices } from '@/test/openVoices';
import { advanceTime, pressButton } from '@/test/renderApp';

it('check 8: a sixth clip is blocked with a message', async () => {
  await openVoices('usual,five-voices');

  await pressButton('Record');

  expect(screen.getByText('All 5 places are full')).toBeOnTheScreen();
  expect(screen.queryByText('Start recording')).toBeNull();
});

it('check 8: a recording stops by itself at 10 s', async () => {
  const services = await openVoices('usual');
  await pressButton('Record the first voice');
  await pressButton('Start recording');

  await advanceTime(9900);
  expect(
    screen.getByRole('timer', { name: '1 second left' })
  ).toBeOnTheScreen();
  await advanceTime(100);
  expect(services.voiceRecorder.isRecording).toBe(false);
});
