import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';

interface EqualColumnsProps {
  /** One below the other. Defaults to doing so for enlarged text. */
  isStacked?: boolean;
  children: ReactNode;
}

export function EqualColumns({
  isStacked,
  children,
}: EqualColumnsProps): ReactElement {
  const layout = useScreenLayout();
  const isRow = !(isStacked ?? layout.isStacked);
  return (
    <View style={[styles.columns, isRow && styles.row]}>
      {Children.map(children, child => (
        <View style={isRow && LAYOUT.fill}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: SPACING.md },
  row: { flexDirection: 'row' },
});
