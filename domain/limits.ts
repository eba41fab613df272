/** Input limits. Text lengths are counted in Unicode code points. */
export const LIMITS = {
  displayNameLength: 20,
  dependentCount: 10,
  customItemCount: 100,
  customItemNameLength: 40,
  customItemQuantityLength: 40,
  noteLength: 200,
  contactCount: 10,
  contactNameLength: 30,
  voiceSlotCount: 5,
  voiceLabelLength: 20,
  voiceDurationMs: 10_000,
} as const;
