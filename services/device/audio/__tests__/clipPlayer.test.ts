import { audioState } from './mockExpoAudio';
import { moveDocumentDirectory } from './mockFileSystem';
import { advanceTime, setUpAudioServices } from './setUpAudioServices';

let services;
beforeEach(() => {
  services = setUpAudioServices();
});

async function startClip(source = { assetId: 7 }, onStart = undefined) {
  const result = services.clipPlayer.play(source, onStart);
  await advanceTime();
  return { result, player: audioState.players.at(-1) };
}

it('plays through the silent switch and keeps the session active', async () => {
  const onStart = jest.fn();

  const { player } = await startClip({ assetId: 7 }, onStart);

  expect(onStart).toHaveBeenCalledTimes(1);
  expect(player.options.keepAudioSessionActive).toBe(true);
  expect(player.modeAtPlay).toMatchObject({
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: false,
  });
});

it.each([
  ['ended', 'its end', player => player.emit({ didJustFinish: true })],
  ['ended', 'a system pause', player => player.pause()],
  ['ended', 'backgrounding', () => services.setAppState('background')],
  ['failed', 'a decoder error', player => player.emit({ error: 'Bad file' })],
  ['cancelled', 'stop', () => services.clipPlayer.stop()],
])('resolves to %s and frees the player after %s', async (expected, _, end) => {
  const { result, player } = await startClip();

  end(player);

  expect(await result).toBe(expected);
  expect(player.playing).toBe(false);
  expect(player.remove).toHaveBeenCalled();
  expect(audioState.players).toEqual([]);
});

it('plays only the last of several rapid calls', async () => {
  await startClip({ assetId: 1 });
  void services.clipPlayer.play({ assetId: 2 });

  await startClip({ assetId: 3 });

  expect(audioState.players).toMatchObject([{ source: 3, playing: true }]);
});

it('mixes one quiet effect under the clip', async () => {
  services.clipPlayer.playEffect(9);
  services.clipPlayer.playEffect(9);

  await startClip();

  expect(audioState.players).toMatchObject([
    { source: 9, volume: 0.45 },
    { source: 7, volume: 1 },
  ]);
});

it('reports a missing file without creating a player', async () => {
  const { result, player } = await startClip({ fileName: 'absent.m4a' });

  expect(await result).toBe('missing');
  expect(player).toBeUndefined();
});

it('plays a voice after the document directory has moved', async () => {
  const fileName = await services.voiceFileStore.writeBase64('QUJD');
  moveDocumentDirectory('/container 2/Documents');

  const { player } = await startClip({ fileName });

  expect(player).toMatchObject({
    source: `file:///container%202/Documents/voices/${fileName}`,
    playing: true,
  });
});
