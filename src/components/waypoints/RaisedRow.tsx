import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const RaisedIndexContext = createContext<number | null>(null);

/** Sets the index of the row that is drawn above its siblings. */
export const RaiseRowContext = createContext<(index: number) => void>(
  () => undefined,
);

/** Wraps a list in which a dragged row must pass over the others. */
export function RaisedRowProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [raisedIndex, setRaisedIndex] = useState<number | null>(null);
  return (
    <RaiseRowContext value={setRaisedIndex}>
      <RaisedIndexContext value={raisedIndex}>{children}</RaisedIndexContext>
    </RaiseRowContext>
  );
}

interface RowCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/** The list's direct child for one row; also FlashList's cell, which `zIndex` must be set on. */
export function RowCell({
  index,
  style,
  ...viewProps
}: RowCellProps): ReactElement {
  const isRaised = useContext(RaisedIndexContext) === index;
  return (
    <View
      collapsable={false}
      style={[style, isRaised && styles.raised]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  raised: { zIndex: 1 },
});
