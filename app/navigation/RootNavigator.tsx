import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { ComponentType, ReactElement } from 'react';

import { useAppTheme } from '@/contexts/ThemeContext';

import { MainScreen } from './MainScreen';
import { ARTICLE_SCREENS } from './routes/articleRoutes';
import { BAG_SCREENS } from './routes/bagRoutes';
import { COMFORT_SCREENS } from './routes/comfortRoutes';
import { EMERGENCY_SCREENS } from './routes/emergencyRoutes';
import { MORE_SCREENS } from './routes/moreRoutes';
import type { RootStackParamList } from './routeTypes';
import { renderScreenBoundary } from './ScreenBoundary';
import type { ScreenLoaders } from './ScreenLoaders';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREENS: ScreenLoaders<RootStackParamList> = {
  Main: () => MainScreen,
  ...ARTICLE_SCREENS,
  ...BAG_SCREENS,
  ...COMFORT_SCREENS,
  ...EMERGENCY_SCREENS,
  ...MORE_SCREENS,
};
// From iOS 26 a swipe anywhere goes back by default, which would stop the alarm
// and compete with stroking the mascot. The edge swipe remains.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const ROUTE_NAMES = Object.keys(SCREENS) as (keyof RootStackParamList)[];

export function RootNavigator(): ReactElement {
  const { colors, dark } = useAppTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, dark]
  );
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScreenBoundary}
      >
        {ROUTE_NAMES.map(name => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={SCREENS[name] as () => ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
