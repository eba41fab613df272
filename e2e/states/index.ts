import { ARTICLE_STATES } from './articleStates';
import { BAG_STATES } from './bagStates';
import { COMFORT_STATES } from './comfortStates';
import { EMERGENCY_STATES } from './emergencyStates';
import { HOME_STATES } from './homeStates';
import { MORE_STATES } from './moreStates';
import { PROFILE_STATES } from './profileStates';
import { RECORD_STATES } from './recordStates';
import type { ScreenState } from './ScreenState';

export const SCREEN_STATES: readonly ScreenState[] = [
  ...PROFILE_STATES,
  ...HOME_STATES,
  ...BAG_STATES,
  ...EMERGENCY_STATES,
  ...COMFORT_STATES,
  ...RECORD_STATES,
  ...ARTICLE_STATES,
  ...MORE_STATES,
];
