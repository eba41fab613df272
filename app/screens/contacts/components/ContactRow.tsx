import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { RowContent } from '@/components/RowContent';
import { Touchable } from '@/components/Touchable';
import { useAppTheme } from '@/contexts/ThemeContext';
import { formatPhoneNumber } from '@/domain/phoneNumbers';
import type { Contact } from '@/domain/tables';
import { useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

const TONES = ['teal', 'rose', 'violet', 'orange', 'indigo', 'green'] as const;

interface ContactRowProps {
  contact: Contact;
  onEdit: () => void;
  onDelete: () => void;
}

export function ContactRow({
  contact: { id, name, phone },
  onEdit,
  onDelete,
}: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isStacked = useIsStacked();
  const formattedPhone = formatPhoneNumber(phone);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('contacts.editLabel', { name, phone: formattedPhone })}
        onPress={onEdit}
        style={styles.content}
      >
        <RowContent
          icon="account"
          iconTone={TONES[id % TONES.length]}
          title={name}
          description={formattedPhone}
          trailing={
            !isStacked && (
              <Icon name="pencil-outline" color={colors.onSurfaceVariant} />
            )
          }
        />
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        label={t('contacts.deleteLabel', { name })}
        color="onSurfaceVariant"
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  content: { flex: 1, paddingVertical: 14, paddingRight: 10 },
});
