import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorToken } from '../../styles/colors';
import { LAYOUT } from '../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ChevronRightIcon } from './icons';
import { PressTarget } from './PressTarget';

export interface LinkButtonProps {
  label: string;
  color?: ColorToken;
  /** For a link that opens another screen. */
  hasChevron?: boolean;
  onPress(): void;
}

export function LinkButton({
  label,
  color = 'ascent',
  hasChevron = false,
  onPress,
}: LinkButtonProps): ReactElement {
  return (
    <PressTarget
      label={label}
      onPress={onPress}
      style={[styles.link, LAYOUT.centered]}
    >
      <AppText
        variant="bodyStrong"
        color={color}
        style={[LAYOUT.centeredText, LAYOUT.shrink]}
      >
        {label}
      </AppText>
      {hasChevron && <Icon icon={ChevronRightIcon} color={color} size={18} />}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  // The padding widens the touch target; the margin keeps the text aligned with its neighbours.
  link: {
    flexDirection: 'row',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    marginHorizontal: -SPACING.md,
  },
});
