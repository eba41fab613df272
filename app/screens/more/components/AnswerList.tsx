import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/LinkRow';
import { ListCard } from '@/components/ListCard';
import type { Appearance } from '@/constants/appearance';
import { getDependentCount, isCountedAnswer } from '@/domain/household';
import { QUESTIONS } from '@/domain/profileDraft';
import type { Question } from '@/domain/profileDraft';
import type { Profile } from '@/domain/tables';
import { useTranslation } from '@/hooks/useTranslation';

const APPEARANCE: Record<Question, Appearance> = {
  household: { icon: 'home-heart', tone: 'primary' },
  topWorry: { icon: 'thought-bubble', tone: 'violet' },
  periodTracking: { icon: 'calendar-heart', tone: 'rose' },
  displayName: { icon: 'account', tone: 'teal' },
  reminderTime: { icon: 'bell', tone: 'accent' },
};

function formatAnswers(
  t: TFunction,
  profile: Profile
): Record<Question, string> {
  const household = profile.household.map(answer =>
    isCountedAnswer(answer)
      ? t(`settings.dependents.${answer}`, {
          count: getDependentCount(profile, answer),
        })
      : t(`profile.household.${answer}`)
  );
  return {
    household: household.join(t('common.listSeparator')),
    topWorry: t(`profile.worries.${profile.topWorry}.title`),
    periodTracking: t(profile.periodTracking ? 'settings.on' : 'settings.off'),
    displayName: profile.displayName,
    reminderTime: profile.reminderTime,
  };
}

export function AnswerList({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const answers = formatAnswers(t, profile);
  return (
    <ListCard>
      {QUESTIONS.map(question => (
        <LinkRow
          key={question}
          icon={APPEARANCE[question].icon}
          iconTone={APPEARANCE[question].tone}
          title={t(`profile.questions.${question}.label`)}
          description={answers[question]}
          onPress={() => navigation.navigate('EditAnswer', { question })}
        />
      ))}
    </ListCard>
  );
}
