import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { getGroupPosition, GroupedRow } from './GroupedRow';
import { Icon } from './Icon';
import { ChevronRightIcon } from './icons';
import { PressTarget } from './PressTarget';
import { RowContent, type RowContentProps } from './RowContent';

export interface ListAction extends Pick<
  RowContentProps,
  'icon' | 'title' | 'subtitle' | 'color'
> {
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

export function getActionLabel({ title, subtitle }: ListAction): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

export function ActionRow(action: ListAction): ReactElement {
  const { colors } = useTheme();
  const { isDisabled = false, isBusy = false, onPress, ...content } = action;
  return (
    <PressTarget
      isRow
      label={getActionLabel(action)}
      disabled={isDisabled}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <View style={LAYOUT.fill}>
        <RowContent
          {...content}
          color={isDisabled ? 'onSurfaceMuted' : content.color}
        />
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.ascent} />
      ) : (
        !isDisabled && <Icon icon={ChevronRightIcon} />
      )}
    </PressTarget>
  );
}

export function ActionList({
  actions,
}: {
  actions: readonly ListAction[];
}): ReactElement {
  return (
    <View>
      {actions.map((action, index) => (
        <GroupedRow
          key={action.title}
          {...getGroupPosition(index, actions.length)}
        >
          <ActionRow {...action} />
        </GroupedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
});
