import {
  createContext,
  useCallback,
  useContext,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const RaisedIdContext = createContext<string | null>(null);
const SetRaisedIdContext = createContext<(cellId: string) => void>(
  () => undefined,
);

/** Draws the enclosing `RowCell` above its siblings. */
export const RaiseRowContext = createContext<() => void>(() => undefined);

/** Wraps a list in which a dragged row must pass over the others. */
export function RaisedRowProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [raisedId, setRaisedId] = useState<string | null>(null);
  return (
    <SetRaisedIdContext value={setRaisedId}>
      <RaisedIdContext value={raisedId}>{children}</RaisedIdContext>
    </SetRaisedIdContext>
  );
}

interface RowCellProps extends ViewProps {
  ref?: Ref<View>;
}

/** The list's direct child for one row; also FlashList's cell, which `zIndex` must be set on. */
export function RowCell({
  style,
  children,
  ...viewProps
}: RowCellProps): ReactElement {
  // Not the row's index, which an insertion changes for every later row.
  const cellId = useId();
  const isRaised = useContext(RaisedIdContext) === cellId;
  const setRaisedId = useContext(SetRaisedIdContext);
  const raiseRow = useCallback(
    () => setRaisedId(cellId),
    [setRaisedId, cellId],
  );
  return (
    <View
      collapsable={false}
      style={[style, isRaised && styles.raised]}
      {...viewProps}
    >
      <RaiseRowContext value={raiseRow}>{children}</RaiseRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  raised: { zIndex: 1 },
});
