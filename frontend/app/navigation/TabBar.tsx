import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabRoutes } from './routes';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const ICONS: Record<keyof TabRoutes, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'paw', unselected: 'paw-outline' },
  Diary: { selected: 'book', unselected: 'book-outline' },
  Stats: { selected: 'stats-chart', unselected: 'stats-chart-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.header, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icons = ICONS[route.name as keyof TabRoutes];
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          >
            <View
              style={[styles.indicator, isSelected && { backgroundColor: colors.tabIndicator }]}
            >
              <Icon
                name={isSelected ? icons.selected : icons.unselected}
                size={22}
                color={isSelected ? 'onAccent' : 'onHeader'}
              />
            </View>
            <Text variant="captionStrong" color="onHeader" maxFontSizeMultiplier={1.3}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  indicator: {
    width: 58,
    height: 30,
    borderRadius: 15,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
