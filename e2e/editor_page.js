import {expect} from '@playwright/test';
import {listAccessibilityFaults} from './accessibility';
import {getCenter, openPreview, startNote} from './preview';

export function getField(page, name) {
  return page.getByRole('textbox', {name, exact: true});
}

export function getCheckbox(page, name) {
  return page.getByRole('checkbox', {name, exact: true});
}

export function getRowTexts(page) {
  return page.getByTestId('list-rows').getByRole('button', {name: /^Edit /});
}

/** Opens the preview, and the editor on a new 'Text' or 'List' note. */
export async function openNewNote(page, kindLabel, query) {
  await openPreview(page, query);
  await startNote(page, kindLabel);
  await getField(page, 'Title').waitFor();
}

/** Pastes `text` into the focused field. */
export async function pasteText(page, text) {
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
  await page.keyboard.press('ControlOrMeta+v');
}

/** Presses on `locator` and moves by `x` and `y`, without releasing. */
export async function startDrag(page, locator, {x = 0, y = 0}) {
  const center = await getCenter(locator);
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  await page.mouse.move(center.x + x, center.y + y, {steps: 20});
}

/** Checks the current screen or sheet in light and dark mode. */
export async function expectAccessibleScreen(page) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({colorScheme});
    await expect.poll(() => listAccessibilityFaults(page)).toEqual([]);
  }
}
