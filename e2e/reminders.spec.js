import {expect} from '@playwright/test';
import {expectAccessibleScreen} from './editor_page';
import {
  dragPointer,
  getButton,
  getCenter,
  getCreature,
  openPreview,
  startNote,
  test,
} from './preview';

test.use({timezoneId: 'Asia/Tokyo'});

function getField(page, label) {
  return page.getByLabel(label, {exact: true});
}

async function startTitledNote(page, title, query) {
  await openPreview(page, query);
  await startNote(page, 'Text');
  await getField(page, 'Title').fill(title);
}

async function openCalendar(page) {
  await page.getByRole('tab', {name: 'Calendar'}).click();
}

test.beforeEach(({page}) => page.clock.setSystemTime('2027-06-10T12:00+09:00'));

test('a time reminder survives a reload, and its banner opens the note', async ({
  page,
}) => {
  await startTitledNote(page, 'Dentist');
  await getButton(page, 'Add time').click();
  await getField(page, 'Time').fill('17:30');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(getCreature(page, 'Dentist')).toBeVisible();
  await openPreview(page);

  await page.clock.setSystemTime('2027-06-10T17:30+09:00');
  await getButton(page.getByTestId('notification'), 'Dentist').click();

  await expect(getField(page, 'Title')).toHaveValue('Dentist');
});

test('arriving at a note’s place shows its banner', async ({page}) => {
  await startTitledNote(page, 'Stamps');
  await getButton(page, 'Add place').click();
  await getButton(page, 'Where I am now').click();
  await getField(page, 'Name').fill('Post office');
  await getButton(page, 'Save').click();

  await getButton(page, 'Simulate arriving').click();
  await page.getByRole('menuitem', {name: 'Arrive at Post office'}).click();

  await expect(page.getByTestId('notification')).toContainText(
    'You’re near Post office',
  );
});

test('the location prompt clears on return from the system settings', async ({
  page,
}) => {
  await startTitledNote(page, 'Stamps', 'location=denied');
  await getButton(page, 'Add place').click();
  await expect(page.getByText('Allow location in settings')).toBeVisible();

  await getButton(page, 'Open settings').click();

  await expect(page.getByText('Allow location in settings')).toBeHidden();
});

test('a range set in the editor is listed in the calendar', async ({page}) => {
  await startTitledNote(page, 'Kyoto trip');
  await getButton(page, 'Add date').click();
  await page.getByRole('radio', {name: 'Weekend'}).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await openCalendar(page);
  await getButton(page, 'Sunday, June 13, 2027, 1 note').click();

  await expect(getButton(page, 'Kyoto trip, egg, Jun 12–13')).toBeVisible();
});

test('swiping left shows the next month', async ({page}) => {
  await openPreview(page);
  await openCalendar(page);

  await dragPointer(
    page,
    await getCenter(getButton(page, 'Friday, June 18, 2027')),
    await getCenter(getButton(page, 'Monday, June 14, 2027')),
  );

  await expect(page.getByRole('heading', {name: 'July 2027'})).toBeVisible();
});

const BUTTON_NAMES_BY_FORM = {
  'date sheet': ['Add date'],
  'time sheet': ['Add time'],
  'place sheet': ['Add place'],
  'place editor': ['Add place', 'Where I am now', 'Save'],
};

for (const [form, names] of Object.entries(BUTTON_NAMES_BY_FORM)) {
  test(`the ${form} is accessible`, async ({page}) => {
    await page.setViewportSize({width: 320, height: 568});
    await startTitledNote(page, 'Dentist', 'exactAlarms=denied');

    for (const name of names) {
      await getButton(page, name).click();
    }

    await expectAccessibleScreen(page);
  });
}
