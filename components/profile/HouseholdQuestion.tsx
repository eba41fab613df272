import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HOUSEHOLD_ICONS } from '@/constants/appearance';
import { CARD_GAP } from '@/constants/layout';
import {
  COUNTED_ANSWERS,
  getDependentCount,
  toggleHouseholdAnswer,
} from '@/domain/household';
import { LIMITS } from '@/domain/limits';
import { HOUSEHOLD_ANSWERS } from '@/domain/tables';
import { useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

import { Card } from '../Card';
import { Stepper } from '../Stepper';
import { ChoiceCard } from './ChoiceCard';
import type { QuestionProps } from './QuestionProps';

export function HouseholdQuestion({
  draft,
  onChange,
}: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const countedAnswers = COUNTED_ANSWERS.filter(answer =>
    draft.household.includes(answer)
  );
  return (
    <>
      <View style={[styles.choices, !isStacked && styles.grid]}>
        {HOUSEHOLD_ANSWERS.map(answer => (
          <ChoiceCard
            key={answer}
            role="checkbox"
            icon={HOUSEHOLD_ICONS[answer]}
            title={t(`profile.household.${answer}`)}
            isSelected={draft.household.includes(answer)}
            isTile={!isStacked}
            onPress={() =>
              onChange({
                household: toggleHouseholdAnswer(draft.household, answer),
              })
            }
          />
        ))}
      </View>
      {countedAnswers.length > 0 && (
        <Card style={styles.counts}>
          {countedAnswers.map(answer => (
            <Stepper
              key={answer}
              label={t(`profile.counts.${answer}`)}
              value={getDependentCount(draft, answer)}
              min={1}
              max={LIMITS.dependentCount}
              onChange={count =>
                onChange({
                  householdCounts: {
                    ...draft.householdCounts,
                    [answer]: count,
                  },
                })
              }
            />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: CARD_GAP },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  counts: { paddingVertical: 10, gap: 8 },
});
