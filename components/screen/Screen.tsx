import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP } from '@/constants/layout';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useGutter } from '@/hooks/useGutter';

import { SnackbarHost } from './SnackbarHost';
import { StorageNotice } from './StorageNotice';

interface ScreenProps extends PropsWithChildren {
  /** BandHeader, ScreenHeader or StatusBarInset; it covers the top inset. */
  header: ReactNode;
  /** Stays fixed below the content. */
  footer?: ReactNode;
  fab?: ReactNode;
}

/** The frame of every screen: insets, keyboard, snackbar and storage notices. */
export function Screen({
  header,
  footer,
  fab,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {header}
      <View style={styles.fill}>
        {children}
        <View style={[styles.overlay, { left: gutter, right: gutter }]}>
          {fab}
          <SnackbarHost />
        </View>
      </View>
      <StorageNotice />
      {footer ? (
        <View style={[styles.footer, { paddingHorizontal: gutter }]}>
          {footer}
        </View>
      ) : null}
      {!hasTabBar && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    bottom: CARD_GAP,
    gap: CARD_GAP,
    pointerEvents: 'box-none',
  },
  footer: { paddingTop: 8, paddingBottom: CARD_GAP, gap: 8 },
});
