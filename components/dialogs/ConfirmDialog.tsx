import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { AppDialog } from './AppDialog';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Set when `children` hold a form. */
  hasInput?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button
        label={t('common.cancel')}
        variant="text"
        isSmall
        disabled={isBusy}
        onPress={dialogProps.onDismiss}
      />
      <Button
        testID="dialog-confirm-button"
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isSmall
        isBusy={isBusy}
        onPress={onConfirm}
        style={styles.confirmButton}
      />
    </>
  );
  return (
    <AppDialog {...dialogProps} actions={actions}>
      {message ? <AppText color="onSurfaceVariant">{message}</AppText> : null}
      {children}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  confirmButton: { paddingHorizontal: 22, flexShrink: 1 },
});
