import {expect} from '@playwright/test';
import {listAccessibilityFaults} from './accessibility';
import {
  getButton,
  getCreature,
  openPreview,
  selectMenuItem,
  test,
} from './preview';
import {copyLink} from './sharing/phones';

function expectNoFaults(page) {
  return expect.poll(() => listAccessibilityFaults(page)).toEqual([]);
}

function openLink(page, url) {
  return page.evaluate(link => window.openLink(link), url);
}

async function fillCreationForm(page, query) {
  await openPreview(page, query);
  await page.getByRole('tab', {name: 'Shared'}).click();
  await getButton(page, 'New shared garden').click();
  await page.getByLabel('Question').fill('Which day?');
}

async function fillOwnAnswer(page) {
  await getButton(page, 'Create garden').click();
  await page.getByRole('tab', {name: 'My answer'}).click();
  await page.getByLabel('Your name').fill('Aki');
  await getButton(page, 'Every day works').click();
}

async function openGroceries(page) {
  await openPreview(page, 'api=memory&notes=3');
  await getCreature(page, 'Groceries').click();
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in ${colorScheme} mode on a small phone`, () => {
    test.use({colorScheme, viewport: {width: 320, height: 568}});

    test('creating a garden is accessible', async ({page}) => {
      await fillCreationForm(page, 'api=memory&notes=3');
      await page.getByRole('radio', {name: 'Home garden'}).click();
      await expectNoFaults(page);

      await page.getByRole('checkbox', {name: /^Let invitees read/}).click();
      await expectNoFaults(page);
    });

    test('answering and the results are accessible', async ({page}) => {
      await fillCreationForm(page, 'api=memory');
      await fillOwnAnswer(page);
      await expectNoFaults(page);

      await getButton(page, 'Send answer').click();
      await getButton(page, 'Change answer').waitFor();
      await expectNoFaults(page);

      await page.getByRole('tab', {name: 'Results'}).click();
      await page.getByTestId('best-days').waitFor();
      await expectNoFaults(page);

      await page.getByRole('tab', {name: 'Garden'}).click();
      await expectNoFaults(page);

      await getCreature(page, 'Aki').click();
      await getButton(page, 'Delete this answer').waitFor();
      await expectNoFaults(page);
    });

    test('the offline form is accessible', async ({page}) => {
      await fillCreationForm(page, 'api=memory');
      await fillOwnAnswer(page);
      await page.evaluate(() => {
        window.memoryServer.failure = 'offline';
      });

      await getButton(page, 'Send answer').click();

      await page.getByText("You're offline").waitFor();
      await expectNoFaults(page);
    });

    test('the family list is accessible', async ({page}) => {
      await openGroceries(page);

      await selectMenuItem(page, 'Note options', 'Ask the family');
      await getButton(page, 'Create link').click();
      await getButton(page, 'QR code').click();

      await page.getByRole('img', {name: 'QR code of the link'}).waitFor();
      await expectNoFaults(page);
    });

    test('sending and opening a card are accessible', async ({page}) => {
      await openGroceries(page);
      await getButton(page, 'Share as a card').click();
      await getButton(page, 'Create link').click();
      const url = await copyLink(page);
      await expectNoFaults(page);

      await openLink(page, url.split('#')[0]);
      await page.getByText('This link is incomplete').waitFor();
      await expectNoFaults(page);

      await openLink(page, url);
      await getButton(page, 'Save to my garden').waitFor();
      await expectNoFaults(page);
    });
  });
}

test("the preview's in-memory server can force a full garden", async ({
  page,
}) => {
  await fillCreationForm(page, 'api=memory&failure=409');
  await fillOwnAnswer(page);

  await getButton(page, 'Send answer').click();

  await expect(page.getByText('This garden is full.')).toBeVisible();
});
