import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollIntoViewContext } from '../../hooks/forms/useScrollIntoView';

/** Scrolls a picker that opens beneath its field into view. */
export function ScrollIntoViewOnLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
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
