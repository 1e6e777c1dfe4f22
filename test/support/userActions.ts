import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';
import { advanceTime } from './renderApp';

type Name = string | RegExp;

export async function pressElement(element: ReactTestInstance) {
  await fireEventAsync.press(element);
  await advanceTime();
}

export function pressButton(name: Name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressRadio(name: Name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function pressCheckbox(name: Name) {
  return pressElement(screen.getByRole('checkbox', { name }));
}

export function openTab(name: 'Routes' | 'Totals' | 'Settings') {
  return pressElement(screen.getByLabelText(name));
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

/** Presses the keyboard's return key. */
export async function submitField(label: string) {
  await fireEventAsync(screen.getByLabelText(label), 'submitEditing');
  await advanceTime();
}

/** Sends the event of the platform's native picker. On iOS the wheel has to be opened first. */
export async function selectOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios' && screen.queryByLabelText(label) === null) {
    await pressButton(new RegExp(`^${label}, `));
  }
  const picker = screen.getByLabelText(label);
  const index = picker.props.items.findIndex(
    item => item.label === optionLabel,
  );
  if (index === -1) {
    throw new Error(`Picker "${label}" has no option "${optionLabel}"`);
  }
  if (Platform.OS === 'ios') {
    await fireEventAsync(picker, 'change', {
      nativeEvent: {
        newValue: picker.props.items[index].value,
        newIndex: index,
      },
    });
  } else {
    await fireEventAsync(picker, 'select', {
      nativeEvent: { position: index },
    });
  }
}

export async function performAccessibilityAction(
  element: ReactTestInstance,
  actionName: string,
) {
  if (
    !element.props.accessibilityActions?.some(
      action => action.name === actionName,
    )
  ) {
    throw new Error(
      `The element offers no accessibility action "${actionName}"`,
    );
  }
  await fireEventAsync(element, 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

interface PanPosition {
  x?: number;
  translationX?: number;
  translationY?: number;
}

/** Moves the pan gesture with `testId` to `position` and ends it in `endState`. */
export async function performPan(
  testId: string,
  position: PanPosition,
  endState: State = State.END,
) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...position },
      { state: State.ACTIVE, ...position },
      { state: State.ACTIVE, ...position },
      { state: endState, ...position },
    ]),
  );
  await advanceTime();
}

/** Android only. */
export async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

export async function resumeApp() {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => {
    for (const [eventName, listener] of subscriptions) {
      if (eventName === 'change') {
        listener('active');
      }
    }
  });
}
