import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { pressButton } from '../support/userActions';
import { renderRouteDetail, renderTab } from '../support/userFlows';

const HIDDEN = { includeHiddenElements: true };

test('a segment is never flattened, so that Android keeps its radius', async () => {
  await renderTab('Settings');

  const [segment] = screen
    .getByRole('radio', { name: 'Dark' })
    .findAll(
      element =>
        element.type === 'View' &&
        StyleSheet.flatten(element.props.style)?.borderRadius > 0,
    );

  expect(segment.props.collapsable).toBe(false);
});

test("a row's content is clipped inside the card's border", async () => {
  await renderRouteDetail();

  expect(screen.getAllByTestId('row-clip', HIDDEN)[0]).toHaveStyle({
    borderRadius: 15,
    overflow: 'hidden',
  });
});

if (Platform.OS === 'android') {
  test.each(['Height', 'Name (optional)'])(
    'the %s field is labelled by text that TalkBack can read',
    async label => {
      await renderRouteDetail();
      await pressButton('Add waypoint');

      expect(screen.getByLabelText(label).props.accessibilityLabelledBy).toBe(
        screen.getByText(label).props.nativeID,
      );
    },
  );
}

test('the privacy statement describes the backup of this platform', async () => {
  await renderTab('Settings');

  expect(
    screen.getByText(
      Platform.OS === 'ios'
        ? /iPhone's own backup includes your walks/
        : /not in any cloud backup/,
    ),
  ).toBeOnTheScreen();
});
