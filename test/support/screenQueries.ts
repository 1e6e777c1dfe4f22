import { screen, within } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  TextInput,
} from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const NO_BREAK_SPACE = '\u00a0';

export function getLabel(element: ReactTestInstance): string {
  return element.props['aria-label'] ?? element.props.accessibilityLabel;
}

/** The screen-reader labels that match `pattern`, in screen order. */
export function getLabels(pattern: RegExp) {
  return screen.queryAllByLabelText(pattern).map(getLabel);
}

/** The visible strings inside `element`. A unit is joined to its value, with an ordinary space. */
export function getTexts(element: ReactTestInstance) {
  return within(element)
    .getAllByText(/./)
    .map(text => text.children.join(''))
    .join('\0')
    .replaceAll(`\0${NO_BREAK_SPACE}`, ' ')
    .replaceAll(NO_BREAK_SPACE, ' ')
    .split('\0');
}

/** The figure shown under `label` in a tile, card or strip: "580 m". */
export function getFigure(label: string) {
  const group = screen.getByLabelText(new RegExp(`^${label} (-?\\d|none)`));
  return getTexts(group).find(text => /^[-\d—]/.test(text));
}

export function getFieldValue(label: string): string {
  return screen.getByLabelText(label).props.value;
}

export function getSelectedOption(label: string): string {
  if (Platform.OS === 'ios') {
    const field = screen.getByLabelText(new RegExp(`^${label}, `));
    return getLabel(field).slice(`${label}, `.length);
  }
  const { items, selected } = screen.getByLabelText(label).props;
  return items[selected].label;
}

function getCellTop(element: ReactTestInstance): number {
  return (
    StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent!)
  );
}

/** FlashList leaves recycled cells in their old tree order, and positions them with `top`. */
export function sortByListPosition(elements: ReactTestInstance[]) {
  return [...elements].sort(
    (first, second) => getCellTop(first) - getCellTop(second),
  );
}

export function getWaypointRows() {
  return screen.queryAllByLabelText(/, height -?\d/);
}

export function getWaypointDistances() {
  return getWaypointRows().map(row => getTexts(row)[0]);
}

/** The messages of the field errors and the toast. */
export function getAlerts() {
  return screen.queryAllByRole('alert').map(alert => getTexts(alert).join(' '));
}

export function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

/** Drawings are hidden from screen readers, so their parts are found by test id. */
export function queryDrawing(testId: string) {
  // The screens beneath stay mounted, so the last match is the one on top.
  return (
    screen.queryAllByTestId(testId, { includeHiddenElements: true }).at(-1) ??
    null
  );
}

export function getHighPointText() {
  const [span] = queryDrawing('high-point-label')!.findAll(
    element => typeof element.props.content === 'string',
  );
  return span.props.content.replaceAll(NO_BREAK_SPACE, ' ');
}

export function getAnnouncements() {
  return [
    AccessibilityInfo.announceForAccessibility,
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ].flatMap(announce =>
    jest.mocked(announce).mock.calls.map(([message]) => message),
  );
}

/** The label of the field on which the app last called `focus`. */
export function getLastFocusedLabel() {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props
    .accessibilityLabel;
}

/** The native elements that `action` added or rendered again. Rendering gives an element a new props object. */
export async function findRenderedElements(action: () => Promise<unknown>) {
  const findNativeElements = () =>
    screen.root.findAll(element => typeof element.type === 'string');
  const previousProps = new Set(
    findNativeElements().map(element => element.props),
  );
  await action();
  return findNativeElements().filter(
    element => !previousProps.has(element.props),
  );
}
