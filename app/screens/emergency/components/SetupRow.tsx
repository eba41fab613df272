import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { RowContent } from '@/components/RowContent';
import type { IconName } from '@/constants/icons';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useTranslation } from '@/hooks/useTranslation';

import type { SetupAction } from '../hooks/useLocationAction';

export interface SetupCheck {
  icon: IconName;
  title: string;
  description: string;
  isReady: boolean;
  /** Null when the check is ready or still being read. */
  action: SetupAction | null;
}

export function SetupRow({
  isReady,
  action,
  ...content
}: SetupCheck): ReactElement {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const readyMark = (
    <View accessible role="img" aria-label={t('emergencySetup.ready')}>
      <Icon name="check-circle" color={tones.green.foreground} size={28} />
    </View>
  );
  return (
    <View style={styles.row}>
      <RowContent
        iconTone={isReady ? 'green' : 'accent'}
        trailing={isReady && readyMark}
        {...content}
      />
      {action && (
        <Button
          variant="tonal"
          isSmall
          accessibilityHint={content.title}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, gap: 10 },
});
