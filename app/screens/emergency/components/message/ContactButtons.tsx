import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/Card';
import { RowContent } from '@/components/RowContent';
import { LARGE_TOUCH_SIZE } from '@/constants/emergency';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { formatPhoneNumber } from '@/domain/phoneNumbers';
import { useTranslation } from '@/hooks/useTranslation';

interface ContactButtonsProps {
  openedPhones: readonly string[];
  onPress: (phone: string) => void;
}

/** One button per contact: a group message can become MMS, which needs data. */
export function ContactButtons({
  openedPhones,
  onPress,
}: ContactButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const contacts = useAppStore(state => state.tables.contacts);
  const iconTone = {
    container: colors.surface,
    foreground: tones.primary.foreground,
  };
  return (
    <>
      {contacts.length > 1 && (
        <AppText variant="captionBold">
          {t('statusMessage.individualHint')}
        </AppText>
      )}
      {contacts.map(({ id, name, phone }) => {
        const isOpened = openedPhones.includes(phone);
        return (
          <TouchableCard
            key={id}
            tone={isOpened ? 'neutral' : 'primary'}
            onPress={() => onPress(phone)}
            style={styles.button}
          >
            <RowContent
              icon={isOpened ? 'open-in-new' : 'message-text'}
              iconTone={iconTone}
              title={t('statusMessage.textContact', { name })}
              description={
                isOpened
                  ? t('statusMessage.contactOpened')
                  : formatPhoneNumber(phone)
              }
            />
          </TouchableCard>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: LARGE_TOUCH_SIZE,
    justifyContent: 'center',
    padding: 12,
  },
});
