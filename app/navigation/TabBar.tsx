import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/contexts/ThemeContext';

import type { TabParamList } from './routeTypes';
import { TabButton } from './TabButton';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const selectTab = useCallback(
    (routeName: string, routeKey: string) => {
      navigation.emit({
        type: 'tabPress',
        target: routeKey,
        canPreventDefault: true,
      });
      navigation.navigate(routeName, undefined, { merge: true });
    },
    [navigation]
  );
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeName={route.name as keyof TabParamList}
          routeKey={route.key}
          isSelected={index === state.index}
          onPress={selectTab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
});
