import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Surface } from './Surface';

export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getGroupPosition(
  index: number,
  rowCount: number,
): GroupPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

interface GroupedRowProps extends GroupPosition {
  children: ReactNode;
}

/** One row's slice of a card, so that a virtualised list can look like a single card. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
}: GroupedRowProps): ReactElement {
  return (
    <Surface
      style={[!isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}
    >
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  joinedAbove: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
