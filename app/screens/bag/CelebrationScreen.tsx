import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MascotDisc } from '@/components/mascot/MascotDisc';
import { ReviewDateTag } from '@/components/ReviewDateTag';
import { RowContent } from '@/components/RowContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { StatusBarInset } from '@/components/screen/StatusBarInset';
import { TiltedBand } from '@/components/screen/TiltedBand';
import { MASCOT_COLORS } from '@/constants/colors';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';
import { selectProgress } from '@/store/selectors';

import { Confetti } from './components/Confetti';

export function CelebrationScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const isStacked = useIsStacked();
  const discSize = useIsCompact() ? 150 : 240;
  const { totalCount } = useAppStore(selectProgress);
  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  const shareButton = (
    <Button
      label={t('common.share')}
      icon="share-variant"
      variant="tonal"
      onPress={() => navigation.navigate('ShareCard')}
    />
  );
  return (
    <Screen
      header={<StatusBarInset backgroundColor={colors.headerBackground} />}
      footer={
        <>
          {!isStacked && shareButton}
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <ScrollContent>
        <TiltedBand>
          <View style={styles.hero}>
            <Confetti discRadius={discSize / 2} />
            <MascotDisc
              pose="carrying"
              size={discSize}
              backgroundColor={MASCOT_COLORS.moon}
            />
            <AppText
              role="heading"
              variant="title"
              color="onHeader"
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.title}
            >
              {t('celebration.title')}
            </AppText>
            <AppText
              color="onHeader"
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t('celebration.message', { count: totalCount })}
            </AppText>
          </View>
        </TiltedBand>
        <Card>
          <RowContent
            icon="door"
            iconTone="accent"
            title={t('celebration.storageTitle')}
            description={t('celebration.storageDescription')}
          />
          <RowContent
            icon="clipboard-check"
            title={t('celebration.reviewTitle')}
            description={t('celebration.reviewDescription')}
          />
          <ReviewDateTag />
        </Card>
        {isStacked && shareButton}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: 40, paddingBottom: 6, gap: 4 },
  title: { marginTop: 16 },
});
