import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { BagItem } from '@/content/items/bagItems';
import { useAppStore } from '@/contexts/StoreContext';
import { useTranslation } from '@/hooks/useTranslation';
import { selectItemStates } from '@/store/selectors';

import { Button } from '../Button';
import { useOpenExpiryDialog } from './ExpiryDialogProvider';

interface ExpiryButtonProps {
  item: BagItem;
  style?: StyleProp<ViewStyle>;
}

export function ExpiryButton({ item, style }: ExpiryButtonProps): ReactElement {
  const { t } = useTranslation();
  const openExpiryDialog = useOpenExpiryDialog();
  const expiry = useAppStore(
    state => selectItemStates(state).get(item.id)?.expiry
  );
  return (
    <Button
      label={t(expiry ? 'expiry.change' : 'expiry.add')}
      icon="calendar-clock"
      variant="tonal"
      isSmall
      onPress={() => openExpiryDialog(item)}
      style={style}
    />
  );
}
