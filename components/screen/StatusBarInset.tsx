import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/contexts/ThemeContext';

interface StatusBarInsetProps {
  /** A dark colour; omit it for the screen background. */
  backgroundColor?: string;
}

/** Fills the top inset and sets a status bar style that contrasts with it. */
export function StatusBarInset({
  backgroundColor,
}: StatusBarInsetProps): ReactElement {
  const { dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={{ height: insets.top, backgroundColor }}>
      {isFocused && (
        <StatusBar style={dark || backgroundColor ? 'light' : 'dark'} />
      )}
    </View>
  );
}
