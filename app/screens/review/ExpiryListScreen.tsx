import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CardSegment } from '@/components/CardSegment';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import {
  LONG_LIST_WINDOW_SIZE,
  useListProps,
} from '@/components/screen/ScrollContent';
import { useFocusSnapshot } from '@/hooks/useFocusSnapshot';
import { useOpenBag } from '@/hooks/useOpenBag';
import { useTranslation } from '@/hooks/useTranslation';
import { selectExpiryGroups } from '@/store/selectors';

import { LiveItemRow } from './components/LiveItemRow';

const STATUSES = ['expired', 'expiring', 'valid'] as const;

export function ExpiryListScreen(): ReactElement {
  const { t } = useTranslation();
  const openChecklist = useOpenBag('checklist');
  const listProps = useListProps();
  const groups = useFocusSnapshot(selectExpiryGroups);
  const sections = STATUSES.map(status => ({
    key: status,
    data: groups[status],
  })).filter(section => section.data.length > 0);
  return (
    <Screen header={<ScreenHeader title={t('expiry.listTitle')} />}>
      <SectionList
        {...listProps}
        windowSize={LONG_LIST_WINDOW_SIZE}
        sections={sections}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <CardSegment isFirst>
            <AppText
              role="heading"
              variant="subheading"
              style={{ paddingVertical: 14 }}
            >
              {t(`expiry.groups.${section.key}`)}
            </AppText>
          </CardSegment>
        )}
        renderItem={({ item, section }) => (
          <CardSegment isLast={item === section.data.at(-1)}>
            <LiveItemRow itemId={item.id} />
          </CardSegment>
        )}
        ListEmptyComponent={
          <EmptyState
            pose="reading"
            title={t('expiry.empty.title')}
            message={t('expiry.empty.message')}
          >
            <Button label={t('expiry.empty.action')} onPress={openChecklist} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
