import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BagItem } from '@/content/items/bagItems';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore } from '@/contexts/StoreContext';
import { isApplicable } from '@/domain/plan';
import type { ItemState } from '@/domain/tables';
import { useTranslation } from '@/hooks/useTranslation';
import { selectHousehold } from '@/store/selectors';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { CustomItemActions } from './CustomItemActions';
import { ExpiryButton } from './ExpiryButton';
import { NoteDialog } from './NoteDialog';
import { QuantityTable } from './QuantityTable';
import { RelatedArticles } from './RelatedArticles';
import { useItemActions } from './useItemActions';

interface ItemDetailsProps {
  item: BagItem;
  itemState: Pick<ItemState, 'expiry' | 'note' | 'skipped'>;
}

export function ItemDetails({
  item,
  itemState,
}: ItemDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { reason } = item.text[useLanguage()];
  const household = useAppStore(selectHousehold);
  const updateItem = useAppStore(state => state.updateItem);
  const { skipItem } = useItemActions(item);
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const { note, skipped } = itemState;

  return (
    <View style={styles.details}>
      {reason ? <AppText>{reason}</AppText> : null}
      <QuantityTable item={item} />
      {note ? (
        <Notice icon="note-text-outline" tone="accent" text={note} />
      ) : null}
      {isApplicable(item, household) && (
        <View style={styles.actions}>
          <ExpiryButton item={item} style={styles.wideButton} />
          <Button
            label={t(note ? 'item.editNote' : 'item.addNote')}
            icon="note-edit-outline"
            variant="tonal"
            isSmall
            onPress={() => setIsNoteOpen(true)}
            style={styles.wideButton}
          />
          {item.isCustom && <CustomItemActions itemId={item.id} />}
          <Button
            label={t(skipped ? 'item.restore' : 'item.skip')}
            variant="text"
            isSmall
            onPress={
              skipped ? () => updateItem(item.id, { skipped: false }) : skipItem
            }
            style={styles.fullButton}
          />
        </View>
      )}
      <RelatedArticles itemId={item.id} />
      {isNoteOpen && (
        <NoteDialog
          item={item}
          savedNote={note ?? ''}
          onDismiss={() => setIsNoteOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 12, paddingBottom: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  wideButton: { flexGrow: 1 },
  fullButton: { width: '100%', marginVertical: -4 },
});
