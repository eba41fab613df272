import { screen } from '@testing-library/react-native';

import {
  listFileNames,
  openRerecording,
  openVoices,
  readVoices,
  recordTake,
} from '@/test/openVoices';
import { pressButton, typeText } from '@/test/renderApp';

describe('editing', () => {
  it('replaces a clip although every slot is in use', async () => {
    const services = await openVoices('usual,five-voices');
    await openRerecording('Dad');

    await recordTake();
    await pressButton('Keep this voice');

    expect(readVoices(services)[1]).toMatchObject({
      label: 'Dad',
      durationMs: 2000,
    });
    expect(listFileNames(services)).toHaveLength(5);
    expect(listFileNames(services)).not.toContain('sample-2.m4a');
  });

  it('renames a voice, counting the length by code point', async () => {
    const services = await openVoices('usual,three-voices');
    await pressButton('Edit');
    await pressButton('Rename Mum');
    await typeText('Whose voice is it?', '𠮷'.repeat(21));
    await pressButton('Save');
    expect(screen.getByText(/20 characters or fewer/)).toBeOnTheScreen();

    await typeText('Whose voice is it?', ` ${'𠮷'.repeat(20)}　`);
    await pressButton('Save');

    expect(readVoices(services)[0].label).toBe('𠮷'.repeat(20));
  });

  it('deletes a voice and its file after confirmation', async () => {
    const services = await openVoices('usual,three-voices');
    await pressButton('Edit');
    await pressButton('Delete Dad');
    expect(readVoices(services)).toHaveLength(3);

    await pressButton('Delete');

    expect(readVoices(services).map(voice => voice.slot)).toEqual([1, 3]);
    expect(listFileNames(services)).toEqual(['sample-1.m4a', 'sample-3.m4a']);
  });

  it('asks before it discards an edited label', async () => {
    await openVoices('usual,three-voices');
    await pressButton('Edit');
    await pressButton(/^Rename.*Dad/);
    await typeText('Whose voice is it?', 'Haru');

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
