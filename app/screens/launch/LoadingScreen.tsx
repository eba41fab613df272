import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmergencyButton } from '@/components/EmergencyButton';
import { MascotDisc } from '@/components/mascot/MascotDisc';
import { Screen } from '@/components/screen/Screen';
import { StatusBarInset } from '@/components/screen/StatusBarInset';
import { useTranslation } from '@/hooks/useTranslation';

export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StatusBarInset />} footer={<EmergencyButton />}>
      <View style={styles.content}>
        <MascotDisc pose="calm" size={160} />
        <AppText color="onSurfaceVariant">{t('launch.loading')}</AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
});
