import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MascotDisc } from '@/components/mascot/MascotDisc';
import type { MascotPose } from '@/components/mascot/poses';
import { TiltedBand, useWedgeHeight } from '@/components/screen/TiltedBand';
import { QUESTIONS } from '@/domain/profileDraft';
import type { Question } from '@/domain/profileDraft';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompact } from '@/hooks/useLayoutMode';

const POSES: Record<Question, MascotPose> = {
  household: 'idle',
  topWorry: 'puzzled',
  periodTracking: 'reading',
  displayName: 'happy',
  reminderTime: 'calm',
};

export function QuestionHero({
  question,
}: {
  question: Question;
}): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const wedgeHeight = useWedgeHeight();
  const title = t(`profile.questions.${question}.title`);
  useAnnouncement(title);
  return (
    <View style={{ marginBottom: wedgeHeight - 16 }}>
      <TiltedBand>
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText variant="caption" color="onHeader">
              {t('onboarding.step', {
                step: QUESTIONS.indexOf(question) + 1,
                total: QUESTIONS.length,
              })}
            </AppText>
            <AppText
              role="heading"
              variant={isCompact ? 'heading' : 'title'}
              color="onHeader"
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </AppText>
          </View>
          <View style={{ marginBottom: 12 - wedgeHeight }}>
            <MascotDisc pose={POSES[question]} size={isCompact ? 104 : 136} />
          </View>
        </View>
      </TiltedBand>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  text: { flex: 1, alignSelf: 'flex-start', marginBottom: -14 },
});
