import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { PlusIcon } from '../common/icons';
import { PressTarget } from '../common/PressTarget';

export const FLOATING_BUTTON_SIZE = 56;

export function NewRouteButton({ onPress }: { onPress(): void }): ReactElement {
  const { colors } = useTheme();
  return (
    <PressTarget
      label="New route"
      onPress={onPress}
      style={[
        styles.button,
        LAYOUT.centered,
        { backgroundColor: colors.brand },
      ]}
    >
      <Icon icon={PlusIcon} color="onBrand" size={28} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    borderRadius: FLOATING_BUTTON_SIZE / 2,
    boxShadow: '0 4px 10px rgba(0, 0, 0, 0.28)',
  },
});
