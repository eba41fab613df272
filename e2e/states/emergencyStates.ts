import type { Driver, ScreenState } from './ScreenState';

type Step = (driver: Driver) => Promise<unknown>;

/** Returns a state that opens Emergency and then runs `steps`. */
function createState(
  name: string,
  scenario: string,
  ...steps: Step[]
): ScreenState {
  return {
    name,
    scenario,
    open: async driver => {
      await driver.clickTestId('emergency-button');
      for (const step of steps) await step(driver);
    },
  };
}

function createLinkStep(
  key: 'messageDial' | 'afterShaking' | 'helplines' | 'setup'
): Step {
  return ({ t, click }) => click(t(`emergency.links.${key}.description`));
}

const scrollDown: Step = ({ scrollToEnd }) => scrollToEnd();
const scrollToMiddleTopic: Step = ({ t, page }) =>
  page
    .getByRole('heading', { name: t('helplines.topics.domesticViolence') })
    .evaluate(element => element.scrollIntoView());
const pressHelp: Step = ({ clickTestId }) => clickTestId('sms-help-button');
const confirmDialog: Step = ({ clickTestId }) =>
  clickTestId('dialog-confirm-button');
const waitForTimeout: Step = ({ t, page }) =>
  page.getByText(t('statusMessage.opened.help')).waitFor({ timeout: 15_000 });
const startLight: Step = ({ t, click }) => click(t('emergency.light.caption'));
const selectSteady: Step = ({ t, click }) => click(t('signals.useSteady'));
const startAlarm: Step = ({ t, click }) => click(t('emergency.alarm.caption'));
const callPolice: Step = ({ t, click }) => click(t('emergency.police'));
const checkFirstStep: Step = ({ t, click }) =>
  click(t('afterShaking.steps.protect.title'), 'checkbox');
const tryAlarm: Step = ({ t, click }) =>
  click(t('emergencySetup.tryAlarm.title'));
const openContacts: Step = ({ t, click }) => click(t('contacts.title'));
const addContact: Step = ({ t, click }) => click(t('contacts.add'));
const deleteContact: Step = ({ t, click }) =>
  click(t('contacts.deleteLabel', { name: 'Mum' }));
const openMessageDial = createLinkStep('messageDial');
const openSteps = createLinkStep('afterShaking');
const openHelplines = createLinkStep('helplines');
const openSetup = createLinkStep('setup');

export const EMERGENCY_STATES: ScreenState[] = [
  createState('emergency', 'contacts'),
  createState('emergency-end', 'contacts', scrollDown),
  createState('emergency-location-off', 'location-disabled'),
  createState('emergency-last-known', 'location-stale'),
  createState('emergency-dial-by-hand', 'dialer-error', callPolice),
  createState('sms-no-contacts', 'usual', pressHelp),
  createState('sms-unreadable', 'contacts-read-error', pressHelp),
  createState('sms-locating', 'location-pending', pressHelp),
  createState('sms-timed-out', 'location-pending', pressHelp, waitForTimeout),
  createState('sms-opened', 'contacts', pressHelp),
  createState('sms-denied', 'location-denied', pressHelp),
  createState('sms-unavailable', 'sms-unavailable', pressHelp),
  createState('sms-failed', 'sms-error', pressHelp),
  createState('signal-light', 'contacts', startLight),
  createState('signal-screen-only', 'camera-denied', startLight, selectSteady),
  createState('signal-alarm', 'contacts', startAlarm),
  createState('signal-both', 'alarm-volume-fixed', startAlarm, startLight),
  createState('message-dial', 'contacts', openMessageDial),
  createState('message-dial-end', 'contacts', openMessageDial, scrollDown),
  createState('after-shaking', 'contacts', openSteps, checkFirstStep),
  createState(
    'after-shaking-end',
    'contacts',
    openSteps,
    checkFirstStep,
    scrollDown
  ),
  createState('helplines', 'contacts', openHelplines),
  createState(
    'helplines-middle',
    'contacts',
    openHelplines,
    scrollToMiddleTopic
  ),
  createState('helplines-end', 'contacts', openHelplines, scrollDown),
  createState('setup-pending', 'permissions-undetermined', openSetup),
  createState('setup-ready', 'contacts', openSetup),
  createState('setup-alarm-warning', 'contacts', openSetup, tryAlarm),
  createState('contacts', 'contacts', openContacts),
  createState('contacts-empty', 'usual', openContacts),
  createState('contacts-full', 'contacts-full', openContacts),
  createState('contacts-unreadable', 'contacts-read-error', openContacts),
  createState('contacts-form', 'usual', openContacts, addContact),
  createState(
    'contacts-form-errors',
    'contacts',
    openContacts,
    addContact,
    confirmDialog
  ),
  createState('contacts-delete', 'contacts', openContacts, deleteContact),
];
