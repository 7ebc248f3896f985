import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {getButton, openPreview, test} from './preview';

async function expectNoViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations.map(({id, nodes}) => [id, nodes[0].html])).toEqual([]);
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

test('creating, answering and the results have no WCAG violations', async ({
  page,
}) => {
  await fillCreationForm(page, 'api=memory');
  await expectNoViolations(page);

  await fillOwnAnswer(page);
  await expectNoViolations(page);

  await getButton(page, 'Send answer').click();
  await page.getByRole('tab', {name: 'Results'}).click();
  await page.getByTestId('best-days').waitFor();
  await expectNoViolations(page);
});

test("the preview's in-memory server can force a full garden", async ({
  page,
}) => {
  await fillCreationForm(page, 'api=memory&failure=409');
  await fillOwnAnswer(page);

  await getButton(page, 'Send answer').click();

  await expect(page.getByText('This garden is full.')).toBeVisible();
});
