import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { CATEGORY_APPEARANCE } from '@/constants/appearance';
import { PALETTES, TONES } from '@/constants/colors';
import type { BagItem } from '@/content/items/bagItems';
import { useLanguage } from '@/contexts/LanguageContext';
import { useTranslation } from '@/hooks/useTranslation';

import { CardText } from './CardText';

const MAX_FULL_ROWS = 3;
const MAX_GRID_CELLS = 6;
const COLORS = PALETTES.light;

interface CardItemsProps {
  items: readonly BagItem[];
  scale: number;
}

/** Up to 3 full-width rows, or a 2 by 3 grid whose last cell counts the rest. */
export function CardItems({ items, scale }: CardItemsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isGrid = items.length > MAX_FULL_ROWS;
  const shownItems =
    items.length > MAX_GRID_CELLS ? items.slice(0, MAX_GRID_CELLS - 1) : items;
  const hiddenCount = items.length - shownItems.length;
  const cellStyle = [
    styles.cell,
    {
      width: (isGrid ? 152 : 312) * scale,
      height: 44 * scale,
      borderRadius: 15 * scale,
      paddingHorizontal: (isGrid ? 6 : 8) * scale,
      gap: (isGrid ? 5 : 10) * scale,
    },
  ];
  return (
    <View style={[styles.grid, { gap: 7 * scale }]}>
      {shownItems.map(item => (
        <View key={item.id} style={cellStyle}>
          <IconBadge
            icon={item.icon}
            tone={TONES.light[CATEGORY_APPEARANCE[item.category].tone]}
            size={(isGrid ? 28 : 30) * scale}
          />
          <CardText
            size={(isGrid ? 11.5 : 15) * scale}
            color={COLORS.onSurface}
            numberOfLines={isGrid ? 2 : 1}
            style={styles.title}
          >
            {item.text[language].title}
          </CardText>
          {!isGrid && (
            <Icon
              name="check-circle"
              color={COLORS.primary}
              size={22 * scale}
            />
          )}
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={cellStyle}>
          <CardText size={14 * scale} color={COLORS.primary}>
            {t('share.more', { count: hiddenCount })}
          </CardText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.surface,
  },
  title: { flex: 1 },
});
