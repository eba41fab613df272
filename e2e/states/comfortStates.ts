import type { Driver, ScreenState } from './ScreenState';

type Step = (driver: Driver) => Promise<unknown>;

const TAKE_DURATION_MS = 1200;

function combineSteps(...steps: Step[]): Step {
  return async driver => {
    for (const step of steps) await step(driver);
  };
}

const openComfort: Step = ({ t, click }) => click(t('home.comfort.title'));
const strokeMascot: Step = ({ t, click }) => click(t('comfort.stroke'));
const openVoices = combineSteps(openComfort, ({ t, click }) =>
  click(t('voices.title'))
);
const playVoice: Step = ({ page }) => page.getByRole('radio').nth(1).click();
const openEditor = combineSteps(openVoices, ({ t, click }) =>
  click(t('common.edit'))
);
const openRecorder = combineSteps(openVoices, ({ t, click }) =>
  click(t('voices.record'))
);
const startRecording = combineSteps(
  openRecorder,
  ({ t, click }) => click(t('recording.start')),
  ({ page }) => page.waitForTimeout(TAKE_DURATION_MS)
);
const recordTake = combineSteps(startRecording, ({ t, click }) =>
  click(t('recording.stop'))
);

const THREE_VOICES = 'usual,three-voices';
const FIVE_VOICES = 'usual,five-voices';

export const COMFORT_STATES: ScreenState[] = [
  { name: 'comfort', scenario: 'usual', open: openComfort },
  {
    name: 'comfort-playing',
    scenario: 'usual',
    open: combineSteps(openComfort, strokeMascot),
  },
  {
    name: 'comfort-silent',
    scenario: 'usual,playback-error',
    open: combineSteps(
      openComfort,
      ({ t, click }) => click(t('comfort.modes.charm.label'), 'radio'),
      strokeMascot
    ),
  },
  { name: 'voices-empty', scenario: 'usual', open: openVoices },
  {
    name: 'voices-read-error',
    scenario: 'usual,voices-read-error',
    open: openVoices,
  },
  { name: 'voices', scenario: THREE_VOICES, open: openVoices },
  {
    name: 'voices-playing',
    scenario: FIVE_VOICES,
    open: combineSteps(openVoices, playVoice),
  },
  {
    name: 'voices-missing-file',
    scenario: `${THREE_VOICES},voice-files-missing`,
    open: combineSteps(openVoices, playVoice),
  },
  { name: 'voices-full', scenario: FIVE_VOICES, open: openRecorder },
  { name: 'voices-edit', scenario: FIVE_VOICES, open: openEditor },
  {
    name: 'voices-rename',
    scenario: THREE_VOICES,
    open: combineSteps(openEditor, ({ t, click }) => click(t('voices.rename'))),
  },
  {
    name: 'voices-delete',
    scenario: THREE_VOICES,
    open: combineSteps(openEditor, ({ t, click }) => click(t('common.delete'))),
  },
  { name: 'recording-ready', scenario: THREE_VOICES, open: openRecorder },
  { name: 'recording-active', scenario: THREE_VOICES, open: startRecording },
  { name: 'recording-review', scenario: THREE_VOICES, open: recordTake },
  {
    name: 'recording-quiet-unnamed',
    scenario: `${THREE_VOICES},microphone-silent`,
    open: combineSteps(recordTake, ({ t, click }) =>
      click(t('recording.keep'))
    ),
  },
  {
    name: 'recording-discard',
    scenario: THREE_VOICES,
    open: combineSteps(recordTake, ({ t, click }) => click(t('common.back'))),
  },
  {
    name: 'recording-denied',
    scenario: `${THREE_VOICES},microphone-denied`,
    open: startRecording,
  },
  {
    name: 'recording-disk-full',
    scenario: `${THREE_VOICES},voice-disk-full`,
    open: recordTake,
  },
];
