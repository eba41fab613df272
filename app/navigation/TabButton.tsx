import { memo } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useTranslation } from '@/hooks/useTranslation';

import type { TabParamList } from './routeTypes';

const TABS = {
  Home: { key: 'home', icon: 'home-variant' },
  Bag: { key: 'bag', icon: 'bag-personal' },
  Articles: { key: 'articles', icon: 'book-open-page-variant' },
  Records: { key: 'records', icon: 'calendar-heart' },
  More: { key: 'more', icon: 'dots-horizontal-circle' },
} as const satisfies Record<keyof TabParamList, object>;

// iOS maps the tab role to no accessibility trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps {
  routeName: keyof TabParamList;
  routeKey: string;
  isSelected: boolean;
  onPress: (routeName: string, routeKey: string) => void;
}

export const TabButton = memo(function TabButton({
  routeName,
  routeKey,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { key, icon } = TABS[routeName];
  return (
    <Touchable
      testID={`tab-${key}`}
      role={TAB_ROLE}
      aria-selected={isSelected}
      onPress={() => onPress(routeName, routeKey)}
      style={styles.tab}
    >
      <View
        collapsable={false}
        style={[
          styles.indicator,
          isSelected && { backgroundColor: colors.primaryContainer },
        ]}
      >
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          color={isSelected ? colors.primary : colors.onSurfaceVariant}
        />
      </View>
      <AppText
        variant={isSelected ? 'captionBold' : 'caption'}
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {t(`tabs.${key}`)}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / 5,
    alignItems: 'center',
    gap: 1,
    paddingTop: 8,
    paddingBottom: 6,
  },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 12 },
});
