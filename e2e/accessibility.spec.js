import {expect} from '@playwright/test';
import {listAccessibilityFaults} from './accessibility';
import {openPreview, test} from './preview';

// Each screen, with the controls that lead to it from the garden.
const CONTROL_NAMES_BY_SCREEN = {
  garden: [],
  'new note choice': [/^Add a note/],
  'text editor': [/^Balcony plants,/],
  'list editor': [/^Groceries,/],
  'whistle search': [/^Whistle search/],
  'all notes': [/^All notes/],
  'field guide': [/^All notes/, /^Field guide/],
  settings: [/^Settings/],
  calendar: [/^Calendar/],
  'shared gardens': [/^Shared/],
  decor: [/^Decor/],
};

async function pressControl(page, name) {
  const controls = page
    .getByRole('button', {name})
    .or(page.getByRole('tab', {name}));
  await controls.first().click();
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in ${colorScheme} mode on a small phone`, () => {
    test.use({colorScheme, viewport: {width: 320, height: 568}});

    for (const [screen, names] of Object.entries(CONTROL_NAMES_BY_SCREEN)) {
      test(`the ${screen} screen is accessible`, async ({page}) => {
        await openPreview(page, 'notes=3&dates');

        for (const name of names) {
          await pressControl(page, name);
        }

        await expect.poll(() => listAccessibilityFaults(page)).toEqual([]);
      });
    }
  });
}
