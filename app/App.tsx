import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';

import boldFont from '@/assets/fonts/ZenMaruGothic-Bold.ttf';
import regularFont from '@/assets/fonts/ZenMaruGothic-Medium.ttf';
import { ExpiryDialogProvider } from '@/components/items/ExpiryDialogProvider';
import { FONT_FAMILIES } from '@/constants/typography';
import { ReducedMotionProvider } from '@/contexts/ReducedMotionContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { SnackbarProvider } from '@/contexts/SnackbarContext';
import { StoreContext } from '@/contexts/StoreContext';
import { WindowProvider } from '@/contexts/WindowContext';
import type { Services } from '@/services/Services';
import { createAppStore } from '@/store/createAppStore';
import { startStoreLifecycle } from '@/store/startStoreLifecycle';

import { RootNavigator } from './navigation/RootNavigator';
import { PreferencesProvider } from './PreferencesProvider';

const FONTS = {
  [FONT_FAMILIES.regular]: regularFont,
  [FONT_FAMILIES.bold]: boldFont,
  ...MaterialCommunityIcons.font,
};

export function App({ services }: { services: Services }): ReactElement | null {
  const [store] = useState(() => createAppStore(services));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  useEffect(() => startStoreLifecycle(store, services), [services, store]);

  // After a fontError the app starts in the system font.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <WindowProvider>
              <PreferencesProvider>
                <ReducedMotionProvider>
                  <SnackbarProvider>
                    <ExpiryDialogProvider>
                      <RootNavigator />
                    </ExpiryDialogProvider>
                  </SnackbarProvider>
                </ReducedMotionProvider>
              </PreferencesProvider>
            </WindowProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
