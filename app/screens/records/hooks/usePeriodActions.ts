import { useServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useStoreApi } from '@/contexts/StoreContext';
import { toLocalDate } from '@/domain/dates';
import type { PeriodEntry } from '@/domain/tables';
import { useTranslation } from '@/hooks/useTranslation';

interface PeriodActions {
  startToday: () => Promise<void>;
  endToday: (entry: PeriodEntry) => Promise<void>;
  deleteEntry: (entry: PeriodEntry) => Promise<void>;
}

/** The one-tap changes to the log, each acknowledged with an Undo snackbar. */
export function usePeriodActions(): PeriodActions {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const showSnackbar = useShowSnackbar();
  const { savePeriod, deletePeriod } = useStoreApi().getState();

  function offerUndo(text: string, onPress: () => void): void {
    haptics.playImpact();
    showSnackbar({ text, actions: [{ label: t('common.undo'), onPress }] });
  }

  return {
    startToday: async () => {
      const entry = await savePeriod({
        startDate: toLocalDate(clock.getNow()),
      });
      if (entry)
        offerUndo(t('records.today.startSaved'), () => deletePeriod(entry.id));
    },
    endToday: async entry => {
      if (await savePeriod({ ...entry, endDate: toLocalDate(clock.getNow()) }))
        offerUndo(t('records.today.endSaved'), () => savePeriod(entry));
    },
    deleteEntry: async ({ id, ...dates }) => {
      if (await deletePeriod(id))
        offerUndo(t('records.form.deleted'), () => savePeriod(dates));
    },
  };
}
