import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from '../../src/native/AndroidDatePicker';
import { IosDatePicker } from '../../src/native/IosDatePicker';
import type { DatePickerProps } from '../../src/services/AppServices';

function buildProps(overrides: Partial<DatePickerProps> = {}): DatePickerProps {
  return {
    date: '2026-04-01',
    maximumDate: '2026-04-15',
    colorScheme: 'dark',
    accentColor: '#40E0D0',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
}

jest.mock('../../src/native/logError');

describe('iOS', () => {
  test('shows an inline calendar in the given colours', () => {
    render(<IosDatePicker {...buildProps()} />);

    expect(screen.root.props).toMatchObject({
      displayIOS: 'inline',
      themeVariant: 'dark',
      accentColor: '#40E0D0',
    });
  });

  test('starts at local noon and stops at the end of maximumDate', () => {
    render(<IosDatePicker {...buildProps()} />);

    expect(screen.root.props).toMatchObject({
      date: new Date(2026, 3, 1, 12).getTime(),
      maximumDate: new Date(2026, 3, 15, 23, 59, 59, 999).getTime(),
    });
  });

  test.each([0, 23])('reports the local date of a choice at %i:30', hour => {
    const props = buildProps();
    render(<IosDatePicker {...props} />);

    fireEvent(screen.root, 'change', {
      nativeEvent: { timestamp: new Date(2026, 2, 10, hour, 30).getTime() },
    });

    expect(props.onSelect).toHaveBeenCalledWith('2026-03-10');
  });
});

describe('Android', () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open');
  const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss');

  beforeEach(() => {
    openDialog.mockReset().mockImplementation(() => undefined);
    dismissDialog.mockReset().mockResolvedValue(true);
  });

  function getDialogOptions() {
    return openDialog.mock.calls[0][0];
  }

  function confirmDate(instant: Date): void {
    const nativeEvent = { timestamp: instant.getTime(), utcOffset: 0 };
    getDialogOptions().onValueChange?.({ nativeEvent }, instant);
  }

  test('opens the dialog once per mount', () => {
    render(<AndroidDatePicker {...buildProps()} />);

    screen.rerender(
      <AndroidDatePicker {...buildProps({ date: '2026-04-02' })} />,
    );

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('opens on maximumDate when the date is later', () => {
    render(<AndroidDatePicker {...buildProps({ date: '2026-04-16' })} />);

    expect(getDialogOptions().value).toEqual(new Date(2026, 3, 15, 12));
  });

  test('confirming reports the date and the dismissal to the latest callbacks', () => {
    const latestProps = buildProps();
    render(<AndroidDatePicker {...buildProps()} />);
    screen.rerender(<AndroidDatePicker {...latestProps} />);

    confirmDate(new Date(2026, 2, 10, 12));

    expect(latestProps.onSelect).toHaveBeenCalledWith('2026-03-10');
    expect(latestProps.onDismiss).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['cancelling', () => getDialogOptions().onDismiss?.()],
    ['a native error', () => getDialogOptions().onError?.(new Error())],
  ])('%s dismisses without a selection', (_case, closeDialog) => {
    const props = buildProps();
    render(<AndroidDatePicker {...props} />);

    closeDialog();

    expect(props.onSelect).not.toHaveBeenCalled();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog without calling back', () => {
    const props = buildProps();
    render(<AndroidDatePicker {...props} />);

    screen.unmount();
    getDialogOptions().onDismiss?.();

    expect(dismissDialog).toHaveBeenCalledWith('date');
    expect(props.onDismiss).not.toHaveBeenCalled();
  });
});
