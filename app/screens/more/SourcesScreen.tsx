import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useListProps } from '@/components/screen/ScrollContent';
import { SourceList } from '@/components/SourceList';
import { CARD_GAP } from '@/constants/layout';
import { SOURCES } from '@/content/sources/sources';
import { useTranslation } from '@/hooks/useTranslation';

const PUBLISHER_GROUPS = [
  ...new Set(SOURCES.map(source => source.publisher.en)),
].map(publisher => ({
  key: publisher,
  sourceIds: SOURCES.filter(source => source.publisher.en === publisher).map(
    source => source.id
  ),
}));

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const listProps = useListProps();
  return (
    <Screen header={<ScreenHeader title={t('about.sources.title')} />}>
      <FlatList
        {...listProps}
        tabIndex={0}
        initialNumToRender={3}
        contentContainerStyle={[listProps.contentContainerStyle, styles.list]}
        data={PUBLISHER_GROUPS}
        renderItem={({ item }) => <SourceList sourceIds={item.sourceIds} />}
        ListHeaderComponent={<Notice text={t('about.sources.note')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: CARD_GAP },
});
