import { act, screen } from '@testing-library/react-native';

import { openVoices, recordTake } from '@/test/openVoices';
import { pressButton, pressRole } from '@/test/renderApp';

describe('playback', () => {
  it('plays a slot at once, and replays it with the large button', async () => {
    const services = await openVoices('usual,three-voices');

    await pressRole('radio', 'Dad, penguin');
    await pressButton('Play Dad');
    await pressButton('Play Dad');

    expect(services.clipPlayer.calls).toEqual(
      Array(3).fill({ fileName: 'sample-2.m4a' })
    );
    expect(screen.getByText('Playing…')).toBeOnTheScreen();
  });

  it('offers to record a missing file again', async () => {
    const services = await openVoices('usual,three-voices,voice-files-missing');
    await pressButton('Play Mum');
    expect(screen.getByText(/is missing from the phone/)).toBeOnTheScreen();

    await pressButton('Record again');
    await recordTake();
    await pressButton('Keep this voice');
    await pressButton('Play Mum');

    expect(services.clipPlayer.isPlaying).toBe(true);
  });

  it('says so when the alarm is on', async () => {
    const services = await openVoices('usual,three-voices');
    await services.alarm.start();

    await pressButton('Play Mum');

    expect(screen.getByText(/The alarm is on/)).toBeOnTheScreen();
  });

  it('offers no recording until an unreadable table is read', async () => {
    const services = await openVoices('usual,three-voices,voices-read-error');
    expect(screen.queryByText(/^Record/)).toBeNull();

    services.storage.unreadableKeys.clear();
    await pressButton('Back');
    await act(async () => services.appLifecycle.setVisibility('foreground'));
    await pressButton('Family voices');

    expect(screen.getByRole('button', { name: 'Play Mum' })).toBeOnTheScreen();
  });
});
