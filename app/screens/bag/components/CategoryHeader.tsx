import { memo, useCallback } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';
import { CATEGORY_APPEARANCE } from '@/constants/appearance';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { Category } from '@/domain/items';
import { getProgress } from '@/domain/plan';
import { useDeferredAppStore } from '@/hooks/useDeferredAppStore';
import { useIsCompact } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';
import type { AppState } from '@/store/AppState';
import { selectItemStates, selectRequiredItems } from '@/store/selectors';

interface CategoryHeaderProps {
  category: Category;
  isApplicable: boolean;
  isExpanded: boolean;
  onExpand: (category: Category, isExpanded: boolean) => void;
}

export const CategoryHeader = memo(function CategoryHeader({
  category,
  isApplicable,
  isExpanded,
  onExpand,
}: CategoryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isCompact = useIsCompact();
  const selectCategoryProgress = useCallback(
    (state: AppState) =>
      getProgress(
        selectRequiredItems(state).filter(item => item.category === category),
        selectItemStates(state)
      ),
    [category]
  );
  const { checkedCount, totalCount } = useDeferredAppStore(
    selectCategoryProgress
  );
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => onExpand(category, !isExpanded)}
      style={styles.header}
    >
      <View style={styles.text}>
        <AppText
          variant="subheading"
          color={isApplicable ? 'onSurface' : 'onSurfaceVariant'}
        >
          {t(`categories.${category}`)}
        </AppText>
        {!isApplicable && (
          <AppText variant="caption" color="onSurfaceVariant">
            {t('bag.categoryNotApplicable')}
          </AppText>
        )}
      </View>
      {totalCount > 0 && (
        <>
          <View style={{ width: isCompact ? 28 : 44 }}>
            <ProgressBar
              ratio={checkedCount / totalCount}
              tone={CATEGORY_APPEARANCE[category].tone}
            />
          </View>
          <AppText variant="caption" color="onSurfaceVariant">
            {checkedCount} / {totalCount}
          </AppText>
        </>
      )}
      <Icon
        name={isExpanded ? 'menu-up' : 'menu-down'}
        color={colors.onSurfaceVariant}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 14,
  },
  text: { flex: 1 },
});
