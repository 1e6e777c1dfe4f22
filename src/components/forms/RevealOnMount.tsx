import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RevealContext } from '../../hooks/forms/useScrollReveal';

/** Scrolls a picker that opens beneath its field into view. */
export function RevealOnMount({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const viewRef = useRef<View>(null);
  const revealView = useContext(RevealContext);
  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={() => revealView(viewRef.current)}
    >
      {children}
    </View>
  );
}
