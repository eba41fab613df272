import type { ReactElement } from 'react';

import { useTranslation } from '@/hooks/useTranslation';

import { Notice } from '../Notice';
import { ChoiceCard } from './ChoiceCard';
import type { QuestionProps } from './QuestionProps';

const OPTIONS = [
  { key: 'on', periodTracking: true, icon: 'calendar-heart' },
  { key: 'off', periodTracking: false, icon: 'calendar-remove' },
] as const;

export function PeriodTrackingQuestion({
  draft,
  onChange,
}: QuestionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {OPTIONS.map(({ key, periodTracking, icon }) => (
        <ChoiceCard
          key={key}
          role="radio"
          icon={icon}
          title={t(`profile.tracking.${key}.title`)}
          description={t(`profile.tracking.${key}.description`)}
          isSelected={draft.periodTracking === periodTracking}
          onPress={() => onChange({ periodTracking })}
        />
      ))}
      <Notice icon="lock-outline" text={t('profile.tracking.privacyNote')} />
    </>
  );
}
