import {test as baseTest, expect} from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const errorMessages = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

export function getCreature(page, noteName) {
  return page
    .getByTestId('tile-map')
    .getByRole('button', {name: new RegExp(`^${noteName},`)});
}

export async function openPreview(page, query = '') {
  await page.goto(`/preview?${query}`);
  await page.getByTestId('tile-map').waitFor();
}

/** From the Garden tab, opens the editor on a new 'Text' or 'List' note. */
export async function startNote(page, kindLabel) {
  await getButton(page, 'Add a note').click();
  await getButton(page, kindLabel).click();
}

export async function selectMenuItem(page, menuName, itemName) {
  await getButton(page, menuName).click();
  await page.getByRole('menuitem', {name: itemName, exact: true}).click();
}

export async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

export async function dragPointer(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, {steps: 12});
  await page.mouse.up();
}
