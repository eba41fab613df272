import { useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { CARD_RADIUS, FLOATING_SHADOW } from '@/constants/layout';
import { useAppStore } from '@/contexts/StoreContext';
import { useWindow } from '@/contexts/WindowContext';
import { isCheckedOn } from '@/domain/items';
import { useGutter } from '@/hooks/useGutter';
import { useTranslation } from '@/hooks/useTranslation';
import { selectItemStates, selectRequiredItems } from '@/store/selectors';

import { PrivateItemPicker } from './components/PrivateItemPicker';
import { ShareCard } from './components/ShareCard';
import { useShareCard } from './hooks/useShareCard';

/** The header, the footer and the insets, which the preview leaves free. */
const CHROME_HEIGHT = 240;
const MIN_CARD_WIDTH = 225;

export function ShareCardScreen(): ReactElement {
  const { t } = useTranslation();
  const dimensions = useWindow();
  const gutter = useGutter();
  const requiredItems = useAppStore(selectRequiredItems);
  const itemStates = useAppStore(selectItemStates);
  const today = useAppStore(state => state.today);
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const cardRef = useRef<View>(null);

  const todayItems = useMemo(
    () =>
      requiredItems.filter(item => isCheckedOn(itemStates.get(item.id), today)),
    [itemStates, requiredItems, today]
  );
  const shownItems = todayItems.filter(
    item => !item.isPrivate || addedIds.includes(item.id)
  );
  const privateItems = todayItems.filter(item => item.isPrivate);
  const { isSharing, shareCard } = useShareCard(cardRef);

  const fittedWidth = Math.max(
    MIN_CARD_WIDTH,
    ((dimensions.height - CHROME_HEIGHT) * 9) / 16
  );
  // A multiple of 9 gives a whole-number height, so the capture is not stretched.
  const cardWidth =
    Math.floor(Math.min(fittedWidth, dimensions.width - 2 * gutter) / 9) * 9;
  return (
    <Screen
      header={<ScreenHeader title={t('share.title')} />}
      footer={
        <Button
          label={t('common.share')}
          icon="share-variant"
          isBusy={isSharing}
          onPress={shareCard}
        />
      }
    >
      <ScrollContent>
        <View style={styles.shadow}>
          <View style={styles.frame}>
            <ShareCard ref={cardRef} width={cardWidth} items={shownItems} />
          </View>
        </View>
        {privateItems.length > 0 && (
          <PrivateItemPicker
            items={privateItems}
            addedIds={addedIds}
            onChange={setAddedIds}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shadow: {
    alignSelf: 'center',
    marginVertical: 6,
    borderRadius: CARD_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  frame: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
});
