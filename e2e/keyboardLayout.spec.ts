import type { Page } from '@playwright/test';
import {
  getField,
  pressButtons,
  SAMPLE,
  searchAndOpenRoute,
  showState,
} from './screenStates/screenState';
import { getButton, openTab } from './support/navigation';
import { typeConfirmation } from './support/settings';
import { expect, test } from './support/test';

const KEYBOARD_HEIGHT = 300;
const FULLY_VISIBLE = { ratio: 0.98 };

const FORMS = [
  { buttons: ['Back', 'New route'], field: 'Name', text: '' },
  { buttons: ['Route menu', 'Rename'], field: 'Name', text: 'a'.repeat(61) },
  {
    buttons: ['Route menu', 'Edit notes'],
    field: 'Notes',
    text: 'a '.repeat(300),
  },
  { buttons: [/^2.6 kilometres/], field: 'Distance from start', text: '4.5' },
  { buttons: [/^2.6 kilometres/], field: 'Height', text: '7.065' },
  {
    buttons: [/^2.6 kilometres/],
    field: 'Name (optional)',
    text: 'a'.repeat(41),
  },
  { buttons: ['Add waypoint'], field: 'Distance from start', text: '2000' },
  { buttons: [/^22 Aug/], field: 'Weather note', text: 'a'.repeat(81) },
  { buttons: [/^22 Aug/], field: 'Note', text: 'a '.repeat(300) },
];

for (const viewport of [
  { width: 360, height: 640 },
  { width: 320, height: 568 },
]) {
  test.describe(`with a keyboard at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    /** A shorter window leaves a sheet the same room as the keyboard does. */
    function showKeyboard(page: Page) {
      return page.setViewportSize({
        ...viewport,
        height: viewport.height - KEYBOARD_HEIGHT,
      });
    }

    for (const { buttons, field, text } of FORMS) {
      test(`${field} after ${buttons.at(-1)} is visible with its error and Save`, async ({
        page,
      }) => {
        await showState(page, { query: SAMPLE });
        await searchAndOpenRoute(page, 'Raven', ...buttons);
        await getField(page, field).fill(text);
        await showKeyboard(page);

        await pressButtons(page, 'Save');

        await expect(getField(page, field)).toBeInViewport(FULLY_VISIBLE);
        await expect(page.getByRole('alert').first()).toBeInViewport(
          FULLY_VISIBLE,
        );
        await expect(getButton(page, 'Save')).toBeInViewport(FULLY_VISIBLE);
      });
    }

    test('Table is visible with its error and Continue', async ({ page }) => {
      await showState(page, { query: SAMPLE });
      await searchAndOpenRoute(page, 'Glen', /^Paste a table/);
      await showKeyboard(page);

      await pressButtons(page, 'Continue');

      await expect(getField(page, 'Table')).toBeInViewport(FULLY_VISIBLE);
      await expect(page.getByRole('alert')).toBeInViewport(FULLY_VISIBLE);
      await expect(getButton(page, 'Continue')).toBeInViewport(FULLY_VISIBLE);
    });

    test('the DELETE field is visible with its button', async ({ page }) => {
      await showState(page, { query: SAMPLE });
      await openTab(page, 'Settings');
      await pressButtons(page, /^Delete all data/);

      await typeConfirmation(page);
      await showKeyboard(page);

      await expect(getField(page, 'Type DELETE to confirm')).toBeInViewport(
        FULLY_VISIBLE,
      );
      await expect(getButton(page, 'Delete everything')).toBeInViewport(
        FULLY_VISIBLE,
      );
    });
  });
}
