import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { MESSAGE_DIAL_NUMBER } from '@/content/helplines';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useTranslation } from '@/hooks/useTranslation';

const MODES = {
  record: { menuKey: '1', icon: 'microphone', tone: 'rose' },
  play: { menuKey: '2', icon: 'ear-hearing', tone: 'teal' },
} as const;

/** The key sequence of one 171 mode, each step led by what to press. */
export function DialSteps({
  mode,
}: {
  mode: keyof typeof MODES;
}): ReactElement {
  const { t } = useTranslation();
  const { menuKey, icon, tone } = MODES[mode];
  const { container, foreground } = useAppTheme().tones[tone];
  const renderDigits = (digits: string): ReactElement => (
    <AppText
      variant="subheading"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={{ color: foreground }}
    >
      {digits}
    </AppText>
  );
  const steps = [
    { symbol: renderDigits(MESSAGE_DIAL_NUMBER), text: t('messageDial.dial') },
    { symbol: renderDigits(menuKey), text: t(`messageDial.${mode}.key`) },
    {
      symbol: <Icon name="dialpad" color={foreground} size={20} />,
      text: t('messageDial.enterNumber'),
    },
    {
      symbol: <Icon name={icon} color={foreground} size={22} />,
      text: t(`messageDial.${mode}.finish`),
    },
  ];
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {t(`messageDial.${mode}.title`)}
      </AppText>
      {steps.map(({ symbol, text }) => (
        <View key={text} style={styles.step}>
          <View
            aria-hidden
            style={[styles.key, { backgroundColor: container }]}
          >
            {symbol}
          </View>
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  key: {
    minWidth: 52,
    minHeight: 38,
    paddingHorizontal: 8,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
