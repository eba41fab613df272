import { summarizeCycles } from '@/domain/cycle';
import { toLocalDate } from '@/domain/dates';
import { UNCHECKED_FIELDS, updateItemState } from '@/domain/items';
import { validatePeriod } from '@/domain/periodEntry';
import type { PeriodDraft } from '@/domain/periodEntry';
import { getNextRowId } from '@/domain/tables';
import type { PeriodEntry, Tables } from '@/domain/tables';

import type { SliceContext } from '../AppState';

const PADS_ITEM_ID = 'sanitary-pads';

type SupplyAnswer = 'enough' | 'needMore';

export interface PeriodSlice {
  /** Adds or replaces an entry. Resolves to null when invalid or refused. */
  savePeriod(draft: PeriodDraft): Promise<PeriodEntry | null>;
  deletePeriod(id: number): Promise<boolean>;
  /** Ends the reminder for this cycle; `needMore` lists pads for shopping. */
  answerSupplyReminder(answer: SupplyAnswer): Promise<boolean>;
}

function upsertEntry(
  { periods, settings }: Tables,
  entry: PeriodEntry
): Partial<Tables> {
  const previousEntry = periods.find(({ id }) => id === entry.id);
  if (!previousEntry) return { periods: [...periods, entry] };

  // The answer is keyed by start date, so it moves with a corrected start.
  const isAnswered = previousEntry.startDate === settings.answeredCycleStart;
  return {
    periods: periods.map(other => (other === previousEntry ? entry : other)),
    ...(isAnswered && {
      settings: { ...settings, answeredCycleStart: entry.startDate },
    }),
  };
}

export function createPeriodSlice({ get }: SliceContext): PeriodSlice {
  return {
    savePeriod: async draft => {
      let entry: PeriodEntry | null = null;
      const isApplied = await get().applyChange((tables, now) => {
        if (validatePeriod(draft, tables.periods, toLocalDate(now))) return {};
        entry = {
          id: draft.id ?? getNextRowId(tables.periods),
          startDate: draft.startDate,
          endDate: draft.endDate ?? null,
        };
        return upsertEntry(tables, entry);
      });
      return isApplied ? entry : null;
    },
    deletePeriod: id =>
      get().applyChange(({ periods }) => ({
        periods: periods.filter(entry => entry.id !== id),
      })),
    answerSupplyReminder: answer =>
      get().applyChange(({ itemStates, periods, settings }, now) => {
        const [latestEntry] = summarizeCycles(
          periods,
          toLocalDate(now)
        ).entries;
        return {
          settings: { ...settings, answeredCycleStart: latestEntry?.startDate },
          ...(answer === 'needMore' && {
            itemStates: updateItemState(itemStates, PADS_ITEM_ID, {
              ...UNCHECKED_FIELDS,
              skipped: false,
            }),
          }),
        };
      }),
  };
}
