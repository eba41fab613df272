import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ListRenderItem } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CardSegment } from '@/components/CardSegment';
import { Deferred } from '@/components/Deferred';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ItemRow } from '@/components/items/ItemRow';
import { useListProps } from '@/components/screen/ScrollContent';
import { SearchField } from '@/components/SearchField';
import { CARD_GAP } from '@/constants/layout';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { Category } from '@/domain/items';
import { getNextUpItems } from '@/domain/plan';
import { useFocusSnapshot } from '@/hooks/useFocusSnapshot';
import { useTranslation } from '@/hooks/useTranslation';
import type { AppState } from '@/store/AppState';
import {
  selectItemStates,
  selectPlan,
  selectRequiredItems,
} from '@/store/selectors';

import { createChecklistRows, createSearchRows } from '../checklistRows';
import type { CategoryExpansions, ChecklistRow } from '../checklistRows';
import { useAddItemDialog } from '../hooks/useAddItemDialog';
import { CategoryHeader } from './CategoryHeader';
import { ChecklistFooter } from './ChecklistFooter';

function selectNextUpIds(state: AppState): string[] {
  return getNextUpItems(
    selectRequiredItems(state),
    selectItemStates(state)
  ).map(item => item.id);
}

export function Checklist({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const listProps = useListProps();
  const plan = useAppStore(selectPlan);
  const nextUpIds = useFocusSnapshot(selectNextUpIds);
  const [query, setQuery] = useState('');
  const [expansions, setExpansions] = useState<CategoryExpansions>({});
  const searchText = query.trim();
  const { addItemDialog, openAddItemDialog } = useAddItemDialog(searchText);
  const listRef = useRef<FlatList<ChecklistRow>>(null);
  useScrollToTop(listRef);

  const rows = useMemo(
    () =>
      searchText
        ? createSearchRows(plan, searchText)
        : createChecklistRows(plan, nextUpIds, expansions),
    [nextUpIds, plan, searchText, expansions]
  );

  const expandCategory = useCallback(
    (category: Category, isExpanded: boolean) => {
      setExpansions(current => ({ ...current, [category]: isExpanded }));
    },
    []
  );

  const renderRow: ListRenderItem<ChecklistRow> = useCallback(
    ({ item: row }) => (
      <CardSegment isFirst={row.type !== 'item'} isLast={row.isLast}>
        {row.type === 'item' && (
          <ItemRow item={row.item} isRepeat={row.isRepeat} />
        )}
        {row.type === 'title' && (
          <AppText role="heading" variant="subheading" style={styles.title}>
            {t(`bag.${row.title}`)}
          </AppText>
        )}
        {row.type === 'category' && (
          <CategoryHeader
            category={row.category}
            isApplicable={row.isApplicable}
            isExpanded={row.isExpanded}
            onExpand={expandCategory}
          />
        )}
      </CardSegment>
    ),
    [t, expandCategory]
  );

  return (
    <>
      <FlatList
        {...listProps}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <View style={styles.tools}>
              <View style={styles.search}>
                <SearchField
                  label={t('bag.search')}
                  query={query}
                  onChange={setQuery}
                />
              </View>
              <IconButton
                icon="plus"
                label={t('customItem.addTitle')}
                color="onPrimaryContainer"
                onPress={openAddItemDialog}
                style={{ backgroundColor: colors.primaryContainer }}
              />
            </View>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            title={t('bag.noMatch.title')}
            message={t('bag.noMatch.message', { query: searchText })}
          >
            <Button
              label={t('bag.noMatch.action')}
              icon="plus"
              onPress={openAddItemDialog}
            />
          </EmptyState>
        }
        ListFooterComponent={
          searchText ? null : (
            <Deferred>
              <ChecklistFooter onAddItem={openAddItemDialog} />
            </Deferred>
          )
        }
      />
      {addItemDialog}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
  tools: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  search: { flex: 1 },
  title: { paddingVertical: 14 },
});
