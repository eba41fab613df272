import { COMFORT_CLIPS } from '../clips';
import { COMFORT_MODES } from '../ComfortClip';

describe.each(['en', 'ja'])('%s', language => {
  it.each(COMFORT_MODES)('times every %s cue within its clip', mode => {
    const clips = COMFORT_CLIPS[language][mode];

    expect(clips).toHaveLength(2);
    for (const { cues, durationMs } of clips) {
      const times = [...cues.map(cue => cue.startMs), durationMs];
      expect(times[0]).toBe(0);
      expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
    }
  });
});
