import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MascotDisc } from '@/components/mascot/MascotDisc';
import type { MascotPose } from '@/components/mascot/poses';
import { useMascotSize } from '@/components/mascot/useMascotSize';
import { TiltedBand, useWedgeHeight } from '@/components/screen/TiltedBand';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { QUESTIONS } from '@/domain/profileDraft';
import type { Question } from '@/domain/profileDraft';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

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
  const isStacked = useIsStacked();
  const wedgeHeight = useWedgeHeight();
  const mascotSize = useMascotSize({ regular: 124, compact: 104 });
  const title = t(`profile.questions.${question}.title`);
  useAnnouncement(title);
  return (
    <View style={{ marginBottom: wedgeHeight - 16 }}>
      <TiltedBand>
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText
              variant="caption"
              color="onHeader"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t('onboarding.step', {
                step: QUESTIONS.indexOf(question) + 1,
                total: QUESTIONS.length,
              })}
            </AppText>
            <AppText
              role="heading"
              variant={isCompact ? 'heading' : 'title'}
              color="onHeader"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {title}
            </AppText>
          </View>
          <View style={{ marginBottom: isStacked ? -32 : 12 - wedgeHeight }}>
            <MascotDisc pose={POSES[question]} size={mascotSize} />
          </View>
        </View>
      </TiltedBand>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  text: { flex: 1, alignSelf: 'flex-start', marginBottom: -14 },
});
