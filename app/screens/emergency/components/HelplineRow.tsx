import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconBadge } from '@/components/IconBadge';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { CARD_GAP } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { HELPLINES } from '@/content/helplines';
import type { HelplineId } from '@/content/helplines';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useTranslation } from '@/hooks/useTranslation';

interface HelplineRowProps {
  helplineId: HelplineId;
  onDial: (phone: string) => void;
}

export function HelplineRow({
  helplineId,
  onDial,
}: HelplineRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { phone, hours, cost } = HELPLINES[helplineId];
  const name = t(`helplines.lines.${helplineId}.name`);
  const description = t(`helplines.lines.${helplineId}.description`);
  const hoursText = t(`helplines.hours.${hours}`);
  const costText = t(`helplines.costs.${cost}`);
  const label = [
    t('emergency.callLabel', { phone, name }),
    hoursText,
    costText,
    description,
  ]
    .join(t('common.listSeparator'))
    .replaceAll('\n', '');
  return (
    <Touchable
      aria-label={label}
      onPress={() => onDial(phone)}
      style={styles.row}
    >
      <View style={styles.titleRow}>
        <View style={styles.text}>
          <AppText variant="label">{name}</AppText>
          <AppText
            variant="heading"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {phone}
          </AppText>
        </View>
        <IconBadge
          icon="phone"
          tone={{ container: colors.success, foreground: colors.onSuccess }}
          size={48}
        />
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {description}
      </AppText>
      <View style={styles.tags}>
        <Tag
          label={hoursText}
          tone={hours === 'always' ? 'green' : 'neutral'}
        />
        <Tag label={costText} tone={cost === 'charged' ? 'neutral' : 'green'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, gap: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  text: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
