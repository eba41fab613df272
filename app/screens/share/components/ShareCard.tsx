import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { MascotDisc } from '@/components/mascot/MascotDisc';
import {
  MASCOT_COLORS,
  PALETTES,
  SHARE_CARD_BACKGROUND,
} from '@/constants/colors';
import type { BagItem } from '@/content/items/bagItems';
import { useAppStore } from '@/contexts/StoreContext';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { selectProgress, selectStreakCount } from '@/store/selectors';

import { CardItems } from './CardItems';
import { CardText } from './CardText';

// The card is designed on a 360 by 640 grid and multiplied by `scale`.
const GRID_WIDTH = 360;
const GRID_HEIGHT = 640;
/** Story apps draw their own controls over these margins. */
const SAFE_MARGIN = 88;
/** By the number of item rows, from 0 to 3. */
const MASCOT_SIZES = [250, 230, 200, 158];
const COLORS = PALETTES.light;

interface ShareCardProps {
  ref: Ref<View>;
  width: number;
  items: readonly BagItem[];
}

/** The 9:16 image. It looks the same in both themes. */
export function ShareCard({ ref, width, items }: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const today = useAppStore(state => state.today);
  const streakCount = useAppStore(selectStreakCount);
  const { checkedCount, totalCount, isComplete } = useAppStore(selectProgress);
  const scale = width / GRID_WIDTH;
  const height = GRID_HEIGHT * scale;
  const dailyHeadline = items.length > 0 ? 'today' : 'inProgress';
  const mascotSize =
    MASCOT_SIZES[Math.min(items.length, MASCOT_SIZES.length - 1)] ?? 0;
  const pillStyle = {
    borderRadius: 14 * scale,
    paddingHorizontal: 12 * scale,
    paddingVertical: 4 * scale,
  };

  return (
    <View
      ref={ref}
      testID="share-card"
      collapsable={false}
      style={[
        styles.card,
        { width, height, paddingVertical: SAFE_MARGIN * scale },
      ]}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}
        style={styles.band}
        aria-hidden
      >
        <Polygon
          points="0,0 360,0 360,232 0,295"
          fill={COLORS.headerBackground}
        />
      </Svg>
      <View style={styles.centered}>
        <CardText size={14 * scale} color={COLORS.onHeader}>
          {formatDate(today, 'longMonthDay')}
        </CardText>
        <CardText size={25 * scale} color={COLORS.onHeader}>
          {t(`share.headlines.${isComplete ? 'complete' : dailyHeadline}`)}
        </CardText>
      </View>
      <MascotDisc
        pose={isComplete || items.length === 0 ? 'carrying' : 'happy'}
        size={mascotSize * scale}
        backgroundColor={MASCOT_COLORS.moon}
      />
      {items.length > 0 && <CardItems items={items} scale={scale} />}
      <View style={[styles.centered, { gap: 8 * scale }]}>
        <View style={[styles.pills, { gap: 8 * scale }]}>
          {streakCount > 0 && (
            <View style={[pillStyle, { backgroundColor: COLORS.accent }]}>
              <CardText size={14 * scale} color={COLORS.onAccent}>
                {t('home.streakLabel', { count: streakCount })}
              </CardText>
            </View>
          )}
          <View
            style={[pillStyle, { backgroundColor: COLORS.primaryContainer }]}
          >
            <CardText size={14 * scale} color={COLORS.onPrimaryContainer}>
              {t('bag.progress', { checkedCount, totalCount })}
            </CardText>
          </View>
        </View>
        <CardText size={17 * scale} color={COLORS.primary}>
          {t('common.appName')}
        </CardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: SHARE_CARD_BACKGROUND,
  },
  band: { position: 'absolute', top: 0, left: 0 },
  centered: { alignItems: 'center' },
  pills: { flexDirection: 'row' },
});
