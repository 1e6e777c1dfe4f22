import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { PressTarget } from './PressTarget';

interface ReadableGroupProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  children: ReactNode;
}

/** One screen-reader stop, which is a button when it has `onPress`. */
export function ReadableGroup({
  label,
  onPress,
  ...viewProps
}: ReadableGroupProps): ReactElement {
  return onPress ? (
    <PressTarget label={label} onPress={onPress} {...viewProps} />
  ) : (
    <View accessible role="group" aria-label={label} {...viewProps} />
  );
}
