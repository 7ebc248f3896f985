import {expect} from '@playwright/test';
import {listAccessibilityFaults} from './accessibility';
import {
  dragPointer,
  getButton,
  getCenter,
  openPreview,
  selectMenuItem,
  test,
} from './preview';

function getTile(page, name, row, column) {
  return getButton(page, `${name}, row ${row}, column ${column}`);
}

function getTiles(page, name) {
  return page.getByRole('button', {name: new RegExp(`^${name}, row`)});
}

function getTrayItem(page, name) {
  return page.getByRole('radio', {name, exact: true});
}

async function startDecorating(page) {
  await selectMenuItem(page, 'Home garden, switch garden', 'Decorate');
}

async function dragElement(page, source, target) {
  await dragPointer(page, await getCenter(source), await getCenter(target));
}

/** Opens placement mode with a bench on row 2, column 2. */
async function openWithBench(page) {
  await openPreview(page);
  await startDecorating(page);
  await getTrayItem(page, 'Bench').click();
  await getTile(page, 'Grass', 2, 2).click();
  return getTile(page, 'Bench', 2, 2);
}

test('a bought piece is dragged in and survives a reload', async ({page}) => {
  await openPreview(page);
  await page.getByRole('tab', {name: 'Decor'}).click();
  await getButton(page, 'Buy Balloons, $0.99').click();
  await page.getByRole('tab', {name: 'Garden'}).click();
  await startDecorating(page);

  await dragElement(
    page,
    getTrayItem(page, 'Balloons, 5 left'),
    getTile(page, 'Grass', 3, 2),
  );
  await getButton(page, 'Done').click();
  await page.reload();
  await startDecorating(page);

  await expect(getTile(page, 'Balloons', 3, 2)).toBeVisible();
  await expect(getTrayItem(page, 'Balloons, 4 left')).toBeVisible();
});

test('long-pressing the ground opens placement mode', async ({page}) => {
  await openPreview(page);

  await page.mouse.move(100, 200);
  await page.mouse.down();

  await expect(getTrayItem(page, 'Fence')).toBeVisible();
});

test('one stroke lays a run of fence', async ({page}) => {
  await openPreview(page);
  await startDecorating(page);
  await getTrayItem(page, 'Fence').click();

  await dragElement(
    page,
    getTile(page, 'Grass', 2, 1),
    getTile(page, 'Grass', 2, 4),
  );

  await expect(getTiles(page, 'Fence')).toHaveCount(4);
});

test('dragging a placed item moves it', async ({page}) => {
  const bench = await openWithBench(page);

  await dragElement(page, bench, getTile(page, 'Grass', 5, 3));

  await expect(getTile(page, 'Bench', 5, 3)).toBeVisible();
  await expect(bench).toBeHidden();
});

test('an occupied tile refuses a drop', async ({page}) => {
  const bench = await openWithBench(page);

  await dragElement(page, getTrayItem(page, 'Flower pot'), bench);

  await expect(page.getByText('That spot is taken.')).toBeVisible();
  await expect(getTiles(page, 'Flower pot')).toHaveCount(0);
});

test('dragging the grass scrolls the map', async ({page}) => {
  const bench = await openWithBench(page);

  await dragElement(
    page,
    getTile(page, 'Grass', 6, 4),
    getTile(page, 'Grass', 1, 4),
  );

  await expect(bench).not.toBeInViewport();
});

test('holding an item at the edge carries it across the garden', async ({
  page,
}) => {
  const start = await getCenter(await openWithBench(page));
  const map = await page.getByTestId('tile-map').boundingBox();
  const lastTile = getTile(page, 'Grass', 12, 2);

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x, map.y + map.height - 10, {steps: 12});
  await expect(lastTile).toBeInViewport({ratio: 1});
  await page.mouse.move(start.x, map.y + map.height / 2);
  const end = await getCenter(getTile(page, 'Grass', 11, 2));
  await page.mouse.move(end.x, end.y);
  await page.mouse.up();

  await expect(getTile(page, 'Bench', 11, 2)).toBeVisible();
});

test('a frame’s photo survives a reload', async ({page}) => {
  await openPreview(page);
  await startDecorating(page);
  await getTrayItem(page, 'Photo frame').click();
  await getTile(page, 'Grass', 1, 1).click();
  const photo = page.getByTestId('tile-map').locator('img');

  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photo').click();
  await (await chooserPromise).setFiles('assets/icon/play_store.png');
  await expect(photo).toBeAttached();
  await getButton(page, 'Done').click();
  await page.reload();

  await expect(photo).toHaveJSProperty('naturalWidth', 512);
});

const OPENERS_BY_STATE = {
  'placement mode': openWithBench,
  'a frame’s sheet': async page => {
    await openPreview(page);
    await startDecorating(page);
    await getTrayItem(page, 'Photo frame').click();
    await getTile(page, 'Grass', 1, 1).click();
    await page.getByRole('tab', {name: 'Decor'}).click();
    await getButton(page, 'Empty photo frame in Home garden').click();
    await getButton(page, 'Choose photo').waitFor();
  },
  'the choice of a crown’s wearer': async page => {
    await openPreview(page, 'notes=3');
    await page.getByRole('tab', {name: 'Decor'}).click();
    await page.getByRole('button', {name: /^Buy Gold crown/}).click();
    await page.getByRole('button', {name: /^Gold crown ×1/}).click();
    await page.getByText('Who should wear it?').waitFor();
  },
};

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in ${colorScheme} mode on a small phone`, () => {
    test.use({colorScheme, viewport: {width: 320, height: 568}});

    for (const [name, openState] of Object.entries(OPENERS_BY_STATE)) {
      test(`${name} is accessible`, async ({page}) => {
        await openState(page);

        await expect.poll(() => listAccessibilityFaults(page)).toEqual([]);
      });
    }
  });
}
