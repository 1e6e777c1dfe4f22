import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import {
  ChartColumnIcon,
  MountainIcon,
  SettingsIcon,
  type LucideIcon,
} from '../components/common/icons';
import { PressTarget } from '../components/common/PressTarget';
import { LAYOUT } from '../styles/layout';
import { BORDER_WIDTH, SPACING } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import type { TabParams } from './routeParams';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Routes: MountainIcon,
  Totals: ChartColumnIcon,
  Settings: SettingsIcon,
};

/** iOS has no accessibility trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Unlike the default bar, its height grows with the text size. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'ascent' : 'onSurfaceMuted';

        function handlePress(): void {
          // On this event, a list with `useScrollToTop` returns to its top.
          navigation.emit({
            type: 'tabPress',
            target: key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        }

        return (
          <PressTarget
            key={key}
            role={TAB_ROLE}
            label={name}
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[
                styles.indicator,
                LAYOUT.centered,
                isSelected && { backgroundColor: colors.ascentTint },
              ]}
            >
              <Icon
                icon={TAB_ICONS[name as keyof TabParams]}
                color={color}
                size={22}
              />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
            >
              {name}
            </AppText>
          </PressTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: BORDER_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: { width: 60, height: 30, borderRadius: 15, overflow: 'hidden' },
});
