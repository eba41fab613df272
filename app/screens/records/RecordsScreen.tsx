import { useState } from 'react';
import type { ReactElement } from 'react';

import { Fab } from '@/components/Fab';
import { BandHeader } from '@/components/screen/BandHeader';
import { Screen } from '@/components/screen/Screen';
import { useAppStore } from '@/contexts/StoreContext';
import type { PeriodDraft } from '@/domain/periodEntry';
import { useTranslation } from '@/hooks/useTranslation';

import { PeriodLog } from './components/PeriodLog';
import { PeriodDialog } from './modals/PeriodDialog';
import { selectRecordsStatus } from './selectors';

export function RecordsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useAppStore(state => state.today);
  const status = useAppStore(selectRecordsStatus);
  const [draft, setDraft] = useState<PeriodDraft | null>(null);
  const hasFab = status === 'active';
  return (
    <Screen
      header={
        <BandHeader
          title={t('tabs.records')}
          subtitle={t('records.subtitle')}
        />
      }
      fab={
        hasFab && (
          <Fab
            icon="plus"
            label={t('records.add')}
            onPress={() => setDraft({ startDate: today })}
          />
        )
      }
    >
      <PeriodLog hasFab={hasFab} onEdit={setDraft} />
      {draft && (
        <PeriodDialog initialDraft={draft} onDismiss={() => setDraft(null)} />
      )}
    </Screen>
  );
}
