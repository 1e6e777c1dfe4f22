import { useContext, useRef, type ReactElement } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports
import { Pressable, type PressableProps } from 'react-native';
import { AcceptPressContext, type TouchPosition } from './DoubleTapGuard';

export interface GuardedPressableProps extends Omit<
  PressableProps,
  'onPress' | 'onPressIn'
> {
  /** For a control that stays where it is, and that is meant to be tapped several times quickly. */
  isRepeatable?: boolean;
  onPress(): void;
}

/** The only `Pressable` of the app. It takes part in `DoubleTapGuard`. */
export function GuardedPressable({
  isRepeatable = false,
  onPress,
  ...pressableProps
}: GuardedPressableProps): ReactElement {
  const acceptPress = useContext(AcceptPressContext);
  // A press by a screen reader has no touch.
  const touchRef = useRef<TouchPosition | null>(null);

  function handlePress(): void {
    const touch = touchRef.current;
    touchRef.current = null;
    if (touch === null || acceptPress(touch, !isRepeatable)) {
      onPress();
    }
  }

  return (
    <Pressable
      {...pressableProps}
      onPressIn={({ nativeEvent: { pageX, pageY } }) => {
        touchRef.current = pageX === undefined ? null : { pageX, pageY };
      }}
      onPress={handlePress}
    />
  );
}
