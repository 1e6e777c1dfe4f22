import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, RADII } from '../../styles/metrics';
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
  const cornerStyle = [
    !isFirst && styles.squareTop,
    !isLast && styles.squareBottom,
  ];
  return (
    <Surface style={[cornerStyle, !isFirst && styles.joinedAbove]}>
      {/* With unequal corner radii, iOS draws the border beneath the children, where an opaque one would cover it. */}
      <View testID="row-clip" style={[styles.content, cornerStyle]}>
        {children}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  content: { borderRadius: RADII.card - BORDER_WIDTH, overflow: 'hidden' },
  joinedAbove: { borderTopWidth: 0 },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
