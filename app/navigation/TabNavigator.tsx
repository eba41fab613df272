import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ArticlesScreen } from '@/app/screens/articles/ArticlesScreen';
import { BagScreen } from '@/app/screens/bag/BagScreen';
import { HomeScreen } from '@/app/screens/home/HomeScreen';
import { MoreScreen } from '@/app/screens/more/MoreScreen';
import { RecordsScreen } from '@/app/screens/records/RecordsScreen';

import { useCompletionCelebration } from './hooks/useCompletionCelebration';
import { useNotificationTaps } from './hooks/useNotificationTaps';
import type { TabParamList } from './routeTypes';
import { renderScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useCompletionCelebration();
  useNotificationTaps();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenBoundary}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Bag" getComponent={() => BagScreen} />
      <Tabs.Screen name="Articles" getComponent={() => ArticlesScreen} />
      <Tabs.Screen name="Records" getComponent={() => RecordsScreen} />
      <Tabs.Screen name="More" getComponent={() => MoreScreen} />
    </Tabs.Navigator>
  );
}
