import type { AfterShakingStep } from '@/content/afterShakingSteps';

import type { SliceContext } from '../AppState';

export interface AfterShakingSlice {
  /** Never persisted, so that a relaunch resets the checklist. */
  checkedSteps: readonly AfterShakingStep[];
  setCheckedSteps(steps: readonly AfterShakingStep[]): void;
}

export function createAfterShakingSlice({
  set,
}: SliceContext): AfterShakingSlice {
  return {
    checkedSteps: [],
    setCheckedSteps: checkedSteps => set({ checkedSteps }),
  };
}
