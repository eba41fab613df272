import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, TouchableCard } from '@/components/Card';
import { MascotDisc } from '@/components/mascot/MascotDisc';
import type { MascotPose } from '@/components/mascot/poses';
import { Tag } from '@/components/Tag';
import { MASCOT_COLORS } from '@/constants/colors';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

import { selectRecommendedArticle } from '../selectors';

interface CardContentProps extends PropsWithChildren {
  caption: string;
  title: string;
  pose: MascotPose;
}

function CardContent({
  caption,
  title,
  pose,
  children,
}: CardContentProps): ReactElement {
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  return (
    <>
      <View style={styles.text}>
        <AppText variant="captionBold" color="onAccentContainer">
          {caption}
        </AppText>
        <AppText variant={isCompact ? 'subheading' : 'heading'}>
          {title}
        </AppText>
        {children}
      </View>
      {!isStacked && (
        <MascotDisc
          pose={pose}
          size={isCompact ? 88 : 116}
          backgroundColor={MASCOT_COLORS.moon}
        />
      )}
    </>
  );
}

/** The next article for the household, or the completed state when none is left. */
export const RecommendationCard = memo(
  function RecommendationCard(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const language = useLanguage();
    const navigation = useNavigation();
    const article = useAppStore(selectRecommendedArticle);

    if (!article) {
      return (
        <Card tone="accent" style={styles.card}>
          <CardContent
            caption={t('articles.recommendation.doneCaption')}
            title={t('articles.recommendation.doneTitle')}
            pose="happy"
          />
        </Card>
      );
    }
    const { title, minutes } = article.summary[language];
    return (
      <TouchableCard
        tone="accent"
        onPress={() =>
          navigation.navigate('Article', { articleId: article.id })
        }
        style={styles.card}
      >
        <CardContent
          caption={t('articles.recommendation.caption')}
          title={title}
          pose="reading"
        >
          <Tag
            label={t('articles.minutes', { minutes })}
            icon="clock-outline"
            tone={{
              container: colors.surface,
              foreground: colors.onPrimaryContainer,
            }}
          />
        </CardContent>
      </TouchableCard>
    );
  }
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 6 },
});
