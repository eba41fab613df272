import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/CardSegment';
import { CheckMark } from '@/components/CheckMark';
import { useItemActions } from '@/components/items/useItemActions';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import type { BagItem } from '@/content/items/bagItems';
import { formatQuantity } from '@/content/items/formatQuantity';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';
import {
  selectHousehold,
  selectIsItemChecked,
  selectItemStates,
} from '@/store/selectors';

interface ShoppingRowProps {
  item: BagItem;
  isLast: boolean;
}

export const ShoppingRow = memo(function ShoppingRow({
  item,
  isLast,
}: ShoppingRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isStacked = useIsStacked();
  const household = useAppStore(selectHousehold);
  const note = useAppStore(state => selectItemStates(state).get(item.id)?.note);
  const isChecked = useAppStore(state => selectIsItemChecked(state, item.id));
  const { toggleItem } = useItemActions(item);
  const quantity = formatQuantity(t, item, household);
  return (
    <CardSegment isLast={isLast}>
      <Touchable
        testID={`item-row-${item.id}`}
        role="checkbox"
        aria-checked={isChecked}
        disabled={isChecked}
        onPress={() => toggleItem({ hasUndo: true })}
        style={styles.row}
      >
        <CheckMark isChecked={isChecked} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{item.text[language].title}</AppText>
          {note ? (
            <AppText variant="caption" color="onSurfaceVariant">
              {note}
            </AppText>
          ) : null}
          {quantity && isStacked ? <Tag label={quantity} /> : null}
        </View>
        {quantity && !isStacked ? (
          <View style={styles.quantity}>
            <Tag label={quantity} />
          </View>
        ) : null}
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
  },
  text: { flex: 1, marginLeft: 2 },
  quantity: { maxWidth: '42%' },
});
