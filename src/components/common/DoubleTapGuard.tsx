import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 400;
/** How far the second touch of a double tap can land from the first. */
const GUARD_RADIUS = 24;

export interface TouchPosition {
  pageX: number;
  pageY: number;
}

/** Returns `false` for a press in the guarded area. Otherwise guards the area around `position`, if `shouldGuard`. */
type AcceptPress = (position: TouchPosition, shouldGuard: boolean) => boolean;

export const AcceptPressContext = createContext<AcceptPress>(() => true);
const GuardedPositionContext = createContext<TouchPosition | null>(null);

/** After a press, a second touch at the same position does nothing to whatever has appeared there. */
export function DoubleTapGuard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [guardedPosition, setGuardedPosition] = useState<TouchPosition | null>(
    null,
  );
  // Current before the next render, for a touch that reaches the old screen while the new one is rendering.
  const positionRef = useRef<TouchPosition | null>(null);

  // The time runs from the commit that shows the result of the press.
  useEffect(() => {
    if (guardedPosition === null) {
      return undefined;
    }
    const timer = setTimeout(() => {
      positionRef.current = null;
      setGuardedPosition(null);
    }, GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [guardedPosition]);

  const acceptPress = useCallback<AcceptPress>((position, shouldGuard) => {
    const guarded = positionRef.current;
    if (
      guarded !== null &&
      Math.abs(position.pageX - guarded.pageX) < GUARD_RADIUS &&
      Math.abs(position.pageY - guarded.pageY) < GUARD_RADIUS
    ) {
      return false;
    }
    positionRef.current = shouldGuard ? position : null;
    setGuardedPosition(positionRef.current);
    return true;
  }, []);

  return (
    <AcceptPressContext value={acceptPress}>
      <GuardedPositionContext value={guardedPosition}>
        {children}
      </GuardedPositionContext>
    </AcceptPressContext>
  );
}

/** Covers the guarded area, for text inputs and native pickers. Each screen has one, because a native modal would cover one at the root. */
export function DoubleTapOverlay(): ReactElement | null {
  const position = useContext(GuardedPositionContext);
  return (
    position && (
      <View
        aria-hidden
        testID="double-tap-overlay"
        collapsable={false}
        style={[
          styles.overlay,
          {
            left: position.pageX - GUARD_RADIUS,
            top: position.pageY - GUARD_RADIUS,
          },
        ]}
      />
    )
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: 2 * GUARD_RADIUS,
    height: 2 * GUARD_RADIUS,
  },
});
