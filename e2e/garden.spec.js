import {expect} from '@playwright/test';
import {
  dragPointer,
  getButton,
  getCenter,
  getCreature,
  openPreview,
  startNote,
  test,
} from './preview';

function getFirstCreature(page) {
  return page.getByTestId('tile-map').getByRole('button').first();
}

function getMapOrigin(page) {
  return page.getByTestId('tile-map').locator('> div').first().boundingBox();
}

/** Counts the distinct poses that `creature` takes during `frameCount` frames. */
function countPoses(creature, frameCount) {
  return creature.evaluate(async (element, count) => {
    const poses = new Set();
    for (let index = 0; index < count; index += 1) {
      await new Promise(requestAnimationFrame);
      poses.add(element.innerHTML);
    }
    return poses.size;
  }, frameCount);
}

test('a newcomer writes, hatches, checks off, finds and restarts', async ({
  page,
}) => {
  await openPreview(page);

  await test.step('two notes become two eggs', async () => {
    await startNote(page, 'Text');
    await expect(page.getByLabel('Note', {exact: true})).toBeFocused();
    await page.keyboard.insertText('ピアノ');
    await getButton(page, 'Back').click();
    await startNote(page, 'List');
    await expect(page.getByRole('textbox', {name: 'Add item'})).toBeFocused();
    await page.keyboard.type('milk\neggs\n');
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'ピアノ, egg')).toBeVisible();
    await expect(getButton(page, 'milk, winged egg')).toBeVisible();
  });

  await test.step('rereading twice hatches one', async () => {
    for (let index = 0; index < 2; index += 1) {
      await getCreature(page, 'ピアノ').click();
      await getButton(page, 'Back').click();
    }
    await expect(page.getByText('ピアノ hatched!')).toBeVisible();
  });

  await test.step('one tap checks an item', async () => {
    await getButton(page, 'Recent: milk, 2 left').click();
    await page.getByRole('checkbox', {name: 'eggs'}).click();
    await getButton(page, 'Back').click();
  });

  await test.step('the whistle finds the note', async () => {
    await getButton(page, 'Whistle search').click();
    await page.getByRole('searchbox').fill('ぴあの');
    await expect(
      page.getByTestId('search-matches').getByRole('button'),
    ).toHaveText(['ピアノ']);
  });

  await test.step('everything is there after a restart', async () => {
    await openPreview(page);
    await expect(getCreature(page, 'ピアノ')).toHaveAccessibleName(
      /hatchling/i,
    );
    await expect(getButton(page, 'Recent: milk, 1 left')).toBeVisible();
  });
});

test('a new egg in a large garden is scrolled into view', async ({page}) => {
  await openPreview(page, 'notes=300');

  await startNote(page, 'Text');
  await page.getByLabel('Note', {exact: true}).fill('Far away');
  await getButton(page, 'Back').click();

  await expect(getCreature(page, 'Far away')).toBeInViewport({ratio: 1});
});

test('a drag scrolls the map in both directions', async ({page}) => {
  await openPreview(page, 'notes=300');

  await dragPointer(page, {x: 350, y: 600}, {x: 100, y: 300});

  await expect
    .poll(async () => (await getMapOrigin(page)).x)
    .toBeLessThan(-150);
  await expect
    .poll(async () => (await getMapOrigin(page)).y)
    .toBeLessThan(-150);
});

test('a drag that starts on a creature does not open it', async ({page}) => {
  await openPreview(page, 'notes=1');
  const start = await getCenter(getFirstCreature(page));

  await dragPointer(page, start, {x: start.x - 60, y: start.y - 60});
  await getButton(page, 'All notes').click();

  await expect(page.getByRole('heading', {name: 'All notes'})).toBeVisible();
});

test('creatures stand still under Reduce Motion', async ({page}) => {
  await openPreview(page, 'notes=1');

  expect(await countPoses(getFirstCreature(page), 30)).toBeLessThanOrEqual(2);
});

test.describe('with motion', () => {
  test.use({contextOptions: {reducedMotion: 'no-preference'}});

  test('creatures move by themselves', async ({page}) => {
    await openPreview(page, 'notes=1');

    expect(await countPoses(getFirstCreature(page), 30)).toBeGreaterThan(10);
  });
});
