import type { ReactElement } from 'react';

import { WORRY_ICONS } from '@/constants/appearance';
import { WORRIES } from '@/domain/tables';
import { useTranslation } from '@/hooks/useTranslation';

import { ChoiceCard } from './ChoiceCard';
import type { QuestionProps } from './QuestionProps';

export function WorryQuestion({
  draft,
  onChange,
}: QuestionProps): ReactElement[] {
  const { t } = useTranslation();
  return WORRIES.map(worry => (
    <ChoiceCard
      key={worry}
      role="radio"
      icon={WORRY_ICONS[worry]}
      title={t(`profile.worries.${worry}.title`)}
      description={t(`profile.worries.${worry}.description`)}
      isSelected={draft.topWorry === worry}
      onPress={() => onChange({ topWorry: worry })}
    />
  ));
}
