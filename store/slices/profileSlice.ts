import type { ProfileAnswers, Settings } from '@/domain/tables';

import type { SliceContext } from '../AppState';

const PROFILE_ID = 1;

export interface ProfileSlice {
  /** Creates the profile, or replaces the answers of the existing one. */
  saveProfile(answers: ProfileAnswers): Promise<boolean>;
  updateSettings(fields: Settings): Promise<boolean>;
}

export function createProfileSlice({ get }: SliceContext): ProfileSlice {
  return {
    saveProfile: answers =>
      get().applyChange(({ profile }, now) => ({
        profile: {
          ...answers,
          displayName: answers.displayName.trim(),
          id: profile?.id ?? PROFILE_ID,
          createdAt: profile?.createdAt ?? now.toISOString(),
        },
      })),
    updateSettings: fields =>
      get().applyChange(({ settings }) => ({
        settings: { ...settings, ...fields },
      })),
  };
}
