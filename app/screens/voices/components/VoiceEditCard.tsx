import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { RowContent } from '@/components/RowContent';
import type { VoiceClip } from '@/domain/tables';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTranslation } from '@/hooks/useTranslation';

import { DeleteVoiceDialog } from '../modals/DeleteVoiceDialog';
import { RenameVoiceDialog } from '../modals/RenameVoiceDialog';
import { getSlotPicture } from '../slotPictures';

interface VoiceEditCardProps {
  voice: VoiceClip;
  onRerecord: () => void;
}

export function VoiceEditCard({
  voice,
  onRerecord,
}: VoiceEditCardProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const { icon, tone } = getSlotPicture(voice.slot);
  const { label, durationMs } = voice;
  const details = [formatDate(new Date(voice.createdAt), 'yearMonthDay')];
  // An imported clip can have durationMs 0, which means unknown.
  if (durationMs > 0)
    details.push(
      t('voices.duration', { seconds: Math.ceil(durationMs / 1000) })
    );
  const dialogProps = { voice, onDismiss: () => setDialog(null) };
  return (
    <Card>
      <RowContent
        icon={icon}
        iconTone={tone}
        title={label}
        description={details.join(' · ')}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={t('voices.deleteLabel', { label })}
            color="onSurfaceVariant"
            onPress={() => setDialog('delete')}
            style={styles.deleteButton}
          />
        }
      />
      <View style={styles.actions}>
        <Button
          label={t('voices.rerecord')}
          aria-label={t('voices.rerecordLabel', { label })}
          icon="microphone"
          variant="tonal"
          isSmall
          onPress={onRerecord}
          style={styles.action}
        />
        <Button
          label={t('voices.rename')}
          aria-label={t('voices.renameLabel', { label })}
          icon="pencil-outline"
          variant="tonal"
          isSmall
          onPress={() => setDialog('rename')}
          style={styles.action}
        />
      </View>
      {dialog === 'rename' && <RenameVoiceDialog {...dialogProps} />}
      {dialog === 'delete' && <DeleteVoiceDialog {...dialogProps} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginRight: -8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, paddingHorizontal: 8 },
});
