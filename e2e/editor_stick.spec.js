import {expect} from '@playwright/test';
import {
  expectAccessibleScreen,
  getField,
  openNewNote,
  pasteText,
  startDrag,
} from './editor_page';
import {getButton, test} from './preview';

const FULL_TILT = 60;

function getStick(page) {
  return page.getByRole('slider', {name: 'Cursor stick'});
}

function getCaretIndex(field) {
  return field.evaluate(input => input.selectionStart);
}

function getSelectedText(field) {
  return field.evaluate(({value, selectionStart, selectionEnd}) =>
    value.slice(selectionStart, selectionEnd),
  );
}

async function writeNote(page, text) {
  await openNewNote(page, 'Text');
  await pasteText(page, text);
  return getField(page, 'Note');
}

/** Stops the clock meanwhile, so that a slow machine still makes a double tap. */
async function doubleTapStick(page) {
  await page.clock.setFixedTime(Date.now());
  await getStick(page).dblclick();
  await page.clock.setSystemTime(Date.now());
}

test('the stick steps over whole emoji and never blurs the field', async ({
  page,
}) => {
  const body = await writeNote(page, 'a👨‍👩‍👧🇯🇵b');
  const events = await body.evaluateHandle(input => {
    const values = new Set();
    const {setSelection} = input;
    input.setSelection = (start, end) => {
      setSelection.call(input, start, end);
      values.add(input.selectionStart);
    };
    input.addEventListener('blur', () => values.add('blur'));
    return values;
  });

  await startDrag(page, getStick(page), {x: -FULL_TILT});
  await expect.poll(() => getCaretIndex(body)).toBe(0);
  await page.mouse.up();

  expect(await events.evaluate(values => [...values])).toEqual([13, 9, 1, 0]);
});

test('the stick drives the row that is being edited', async ({page}) => {
  await openNewNote(page, 'List');
  await page.keyboard.type('milk\n');
  await getButton(page, 'Edit milk').click();

  await startDrag(page, getStick(page), {y: -FULL_TILT});
  await page.mouse.up();
  await page.keyboard.type('oat ');

  await expect(getField(page, 'Item')).toHaveValue('oat milk');
});

test('a double tap and a tilt select by the amount tilted', async ({page}) => {
  const body = await writeNote(page, 'Door code 48210');
  await doubleTapStick(page);

  await startDrag(page, getStick(page), {x: -28});
  await page.mouse.up();

  expect(await getSelectedText(body)).toBe('48210');
});

test('range selection is accessible', async ({page}) => {
  await writeNote(page, 'Door code 48210');

  await startDrag(page, getButton(page, 'Copy'), {});
  await getField(page, 'Text to copy').waitFor();
  await page.mouse.up();

  await expectAccessibleScreen(page);
});

test('a long press on Copy copies a range set with the stick', async ({
  page,
}) => {
  await writeNote(page, 'Hotel\nDoor code 48210');
  await startDrag(page, getButton(page, 'Copy'), {});
  await expect(getField(page, 'Text to copy')).toBeFocused();
  await page.mouse.up();

  await doubleTapStick(page);
  await startDrag(page, getStick(page), {x: -32});
  await page.mouse.up();
  await getButton(page, 'Copy selection').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Door code');
});
