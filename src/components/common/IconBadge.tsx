import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../styles/colors';
import { LAYOUT } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';

interface IconBadgeProps {
  icon: LucideIcon;
  color?: ColorToken;
}

export function IconBadge({ icon, color }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        LAYOUT.centered,
        { backgroundColor: colors.surfaceMuted },
      ]}
    >
      <Icon icon={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 36, height: 36, borderRadius: 18 },
});
