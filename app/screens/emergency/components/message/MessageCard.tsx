import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { LARGE_TOUCH_SIZE } from '@/constants/emergency';
import { CARD_GAP } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/hooks/useTranslation';

interface MessageCardProps extends PropsWithChildren {
  leading: ReactNode;
  title: string;
  description?: string;
  onClose: () => void;
}

/** The frame of each message state. It is inline, because iOS cannot present the composer while a Modal closes. */
export function MessageCard({
  leading,
  title,
  description,
  onClose,
  children,
}: MessageCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  useAnnouncement(title);
  return (
    <Card style={[styles.card, { borderColor: colors.primary }]}>
      <View style={styles.titleRow}>
        {leading}
        <AppText
          role="heading"
          variant="subheading"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
      {description ? (
        <AppText color="onSurfaceVariant">{description}</AppText>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, padding: 14, gap: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  title: { flex: 1 },
  // The negative margins extend the target over the card's padding and the title.
  closeButton: {
    width: LARGE_TOUCH_SIZE,
    height: LARGE_TOUCH_SIZE,
    marginVertical: -12,
    marginRight: -14,
    marginLeft: -30,
    paddingLeft: 12,
  },
});
