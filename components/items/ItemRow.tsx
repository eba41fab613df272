import { memo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { BagItem } from '@/content/items/bagItems';
import { formatQuantity } from '@/content/items/formatQuantity';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { isApplicable } from '@/domain/plan';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';
import { selectHousehold, selectItemStates } from '@/store/selectors';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ItemBadge } from './ItemBadge';
import { ItemCheckbox } from './ItemCheckbox';
import { ItemDetails } from './ItemDetails';
import { ItemExpiry } from './ItemExpiry';

interface ItemRowProps {
  item: BagItem;
  /** Set when the item already has a row on this screen, to keep testIDs unique. */
  isRepeat?: boolean;
}

/** A checkable, expandable row that subscribes to its own item's state only. */
export const ItemRow = memo(function ItemRow({
  item,
  isRepeat = false,
}: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const language = useLanguage();
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  const household = useAppStore(selectHousehold);
  const itemState = useAppStore(
    useShallow(state => {
      const { skipped, expiry, note } =
        selectItemStates(state).get(item.id) ?? {};
      return { skipped, expiry, note };
    })
  );
  const [isExpanded, setIsExpanded] = useState(false);

  const { title, guide } = item.text[language];
  const { skipped, expiry, note } = itemState;
  const isRequired = !skipped && isApplicable(item, household);
  const amount = formatQuantity(t, item, household);

  return (
    <View testID={isRepeat ? undefined : `item-row-${item.id}`}>
      <View style={styles.row}>
        {isRequired ? (
          <ItemCheckbox item={item} style={styles.checkbox} />
        ) : (
          <View style={styles.checkbox}>
            <Icon name="minus" color={colors.outline} />
          </View>
        )}
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          {!isStacked && <ItemBadge item={item} size={isCompact ? 30 : 40} />}
          <View style={styles.text}>
            <AppText
              variant="rowTitle"
              color={isRequired ? 'onSurface' : 'onSurfaceVariant'}
            >
              {title}
            </AppText>
            {isRequired && amount ? (
              <AppText variant="caption" color="onSurfaceVariant">
                <AppText variant="captionBold" color="primary">
                  {amount}
                </AppText>
                {guide && ` · ${guide}`}
              </AppText>
            ) : null}
            {!isRequired && (
              <AppText variant="caption" color="onSurfaceVariant">
                {t(skipped ? 'item.skipped' : 'item.notApplicable')}
              </AppText>
            )}
          </View>
          {note ? (
            <Icon
              name="note-text-outline"
              color={colors.onSurfaceVariant}
              size={16}
            />
          ) : null}
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color={colors.onSurfaceVariant}
          />
        </Touchable>
      </View>
      {isRequired && expiry ? (
        <ItemExpiry item={item} expiry={expiry} hasTestID={!isRepeat} />
      ) : null}
      {isExpanded && <ItemDetails item={item} itemState={itemState} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  checkbox: {
    width: MIN_TOUCH_SIZE,
    marginLeft: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
  },
  text: { flex: 1, marginLeft: 5 },
});
