import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useTranslation } from '@/hooks/useTranslation';

/** Shows why there is no contact to list: loading, unreadable or empty. */
export function NoContactsCard({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isHydrated = useAppStore(state => state.isHydrated);
  const isUnreadable = useAppStore(state =>
    state.unreadableTables.includes('contacts')
  );
  const refreshTables = useAppStore(state => state.refreshTables);
  if (!isHydrated) {
    return (
      <Card>
        <ActivityIndicator
          color={colors.primary}
          accessibilityLabel={t('statusMessage.loading')}
        />
      </Card>
    );
  }
  const stateKey = isUnreadable ? 'unreadable' : 'empty';
  return (
    <Card>
      <EmptyState
        title={t(`contacts.${stateKey}.title`)}
        message={t(`contacts.${stateKey}.message`)}
        pose={isUnreadable ? 'puzzled' : 'idle'}
      >
        <Button
          label={t(isUnreadable ? 'common.retry' : 'contacts.add')}
          icon={isUnreadable ? 'refresh' : 'account-plus'}
          onPress={isUnreadable ? refreshTables : onAdd}
        />
      </EmptyState>
    </Card>
  );
}
