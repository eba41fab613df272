import type { ProfileDraft } from '@/domain/profileDraft';

export interface QuestionProps {
  draft: ProfileDraft;
  onChange: (fields: Partial<ProfileDraft>) => void;
}
