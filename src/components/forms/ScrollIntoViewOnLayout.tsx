import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SheetScrollContext } from '../../hooks/forms/useSheetScroll';

/** Scrolls a picker that opens beneath its field into view. */
export function ScrollIntoViewOnLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const viewRef = useRef<View>(null);
  const { scrollIntoView } = useContext(SheetScrollContext);
  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={() => scrollIntoView(viewRef.current)}
    >
      {children}
    </View>
  );
}
