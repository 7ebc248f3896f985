import {expect} from '@playwright/test';
import {
  expectAccessibleScreen,
  getCheckbox,
  getField,
  getRowTexts,
  openNewNote,
  pasteText,
  startDrag,
} from './editor_page';
import {
  getButton,
  getCreature,
  openPreview,
  selectMenuItem,
  startNote,
  test,
} from './preview';

async function typeItems(page, texts) {
  for (const text of texts) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
}

async function openLongList(page) {
  await openNewNote(page, 'List');
  await pasteText(
    page,
    Array.from({length: 20}, (_, index) => `item ${index + 1}`).join('\n'),
  );
  await expect(getRowTexts(page)).toHaveCount(20);
}

test('a whole shopping trip', async ({page}) => {
  await test.step('write the list at home', async () => {
    await openNewNote(page, 'List');
    await typeItems(page, ['Milk', 'Eggs']);
    await pasteText(page, '- Rice, 5 kg\n・豆腐');
    await getField(page, 'Title').fill('Groceries');
    await selectMenuItem(page, 'Options for Milk', 'Save as staple');
    await getButton(page, 'Back').click();
    await expect(getCreature(page, 'Groceries')).toBeVisible();
  });

  await test.step('check items off in the shop', async () => {
    await openPreview(page);
    await getCreature(page, 'Groceries').click();
    const boxBefore = await getCheckbox(page, 'Eggs').boundingBox();
    await getCheckbox(page, 'Milk').check();
    await getCheckbox(page, 'Eggs').check();
    expect(await getCheckbox(page, 'Eggs').boundingBox()).toEqual(boxBefore);
  });

  await test.step('clear them at the till', async () => {
    await getButton(page, 'Back').click();
    await getCreature(page, 'Groceries').click();
    await expect(getRowTexts(page)).toHaveText([
      'Rice, 5 kg',
      '豆腐',
      'Milk',
      'Eggs',
    ]);
    await getButton(page, 'Clear 2 checked items').click();
    await expect(getRowTexts(page)).toHaveText(['Rice, 5 kg', '豆腐']);
  });

  await test.step('refill it from suggestions and staples', async () => {
    await getField(page, 'Add item').pressSequentially('eg');
    await getButton(page, 'Add Eggs').click();
    await expect(getField(page, 'Add item')).toHaveValue('');
    await getButton(page, 'Staples').click();
    await getButton(page, 'Milk').click();
    await getButton(page, 'Done').click();
    await expect(getRowTexts(page)).toHaveText([
      'Rice, 5 kg',
      '豆腐',
      'Eggs',
      'Milk',
    ]);
  });
});

test('dragging a handle reorders its row', async ({page}) => {
  await openNewNote(page, 'List');
  await typeItems(page, ['milk', 'eggs', 'rice', 'tofu']);

  await startDrag(page, getButton(page, 'Reorder milk'), {y: 125});
  await page.mouse.up();

  await expect(getRowTexts(page)).toHaveText(['eggs', 'rice', 'milk', 'tofu']);
});

test('Return in a row continues in a new row below it', async ({page}) => {
  await openNewNote(page, 'List');
  await typeItems(page, ['milk', 'rice']);

  await getButton(page, 'Edit milk').click();
  await typeItems(page, [', 2 l', 'eggs', '']);

  await expect(getRowTexts(page)).toHaveText(['milk, 2 l', 'eggs', 'rice']);
  await expect(getField(page, 'Add item')).toBeFocused();
});

test('Backspace in an empty row returns to the row above', async ({page}) => {
  await openNewNote(page, 'List');
  await typeItems(page, ['milk', 'rice']);
  await getButton(page, 'Edit milk').click();
  await page.keyboard.press('Enter');

  await page.keyboard.press('Backspace');

  await expect(getField(page, 'Item')).toHaveValue('milk');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
});

test('an item added to a long list is scrolled into view', async ({page}) => {
  await openLongList(page);

  await typeItems(page, ['tofu']);

  await expect(getCheckbox(page, 'tofu')).toBeInViewport({ratio: 0.9});
  await expect(getField(page, 'Add item')).toBeInViewport({ratio: 1});
});

test('the edited row stays in view when its space shrinks', async ({page}) => {
  await openLongList(page);
  await getButton(page, 'Edit item 7').click();

  await page.setViewportSize({width: 390, height: 450});

  await expect(getField(page, 'Item')).toBeInViewport({ratio: 1});
});

test('suggestions take no height from the rows', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openNewNote(page, 'List');
  await pasteText(page, '牛乳\n牛肉\n卵\n食パン\n豆腐\n納豆\n米');
  await expect(getRowTexts(page)).toHaveCount(7);
  const expectedBox = await page.getByTestId('list-rows').boundingBox();

  await page.keyboard.insertText('ぎゅう');

  await expect(getButton(page, 'Add 牛乳')).toBeInViewport({ratio: 1});
  expect(await page.getByTestId('list-rows').boundingBox()).toEqual(
    expectedBox,
  );
});

for (const [buttonName, name] of [
  ['Staples', 'Staples'],
  ['Add time', 'Time reminder'],
]) {
  test(`two presses on "${buttonName}" open one sheet`, async ({page}) => {
    await openNewNote(page, 'List');
    const button = await getButton(page, buttonName).elementHandle();
    const heading = page.getByRole('heading', {name});
    await button.click();
    await heading.waitFor();

    await button.dispatchEvent('click');
    await page
      .getByRole('button', {name: /^(Done|Cancel)$/})
      .last()
      .click();

    await expect(heading).toHaveCount(0);
  });
}

test('the Staples sheet is accessible', async ({page}) => {
  await openNewNote(page, 'List');
  await typeItems(page, ['milk']);
  await selectMenuItem(page, 'Options for milk', 'Save as staple');

  await getButton(page, 'Staples').click();

  await expectAccessibleScreen(page);
});

test('the trash is accessible', async ({page}) => {
  await openNewNote(page, 'List');
  await typeItems(page, ['milk']);
  await selectMenuItem(page, 'Note options', 'Delete note');
  await getButton(page, 'Delete').click();

  await getButton(page, 'Settings').click();
  await page.getByRole('button', {name: /^Trash/}).click();

  await expect(getButton(page, 'Restore milk')).toBeVisible();
  await expectAccessibleScreen(page);
});

test('confirming a conversion does not submit the item', async ({page}) => {
  await openNewNote(page, 'List');
  const session = await page.context().newCDPSession(page);
  for (const text of ['ぎ', 'ぎゅう', 'ぎゅうにゅう', '牛乳']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }

  await page.keyboard.insertText('牛乳');
  await expect(getField(page, 'Add item')).toHaveValue('牛乳');
  await expect(getRowTexts(page)).toHaveCount(0);
  await page.keyboard.press('Enter');

  await expect(getRowTexts(page)).toHaveText(['牛乳']);
});

test('a copied list pastes back into a new one', async ({page}) => {
  await openNewNote(page, 'List');
  await typeItems(page, ['milk', 'eggs']);
  await getField(page, 'Title').fill('Groceries');
  await getCheckbox(page, 'eggs').check();
  await getButton(page, 'Copy').click();
  await getButton(page, 'Back').click();

  await startNote(page, 'List');
  await getField(page, 'Add item').press('ControlOrMeta+v');

  await expect(getField(page, 'Title')).toHaveValue('Groceries');
  await expect(getRowTexts(page)).toHaveText(['milk', 'eggs']);
  await expect(getCheckbox(page, 'eggs')).toBeChecked();
});
