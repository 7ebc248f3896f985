import {expect} from '@playwright/test';
import {API_URL} from './environment';
import {getButton, test} from './preview';

const PATH = '/g/0b9f6c1e-5d0a-4c53-9a57-3f1f0c7e2a11';
const KEY = '4wBqpZM9xaSheZzJSMawUKKwhdpChKbZ5eu5ky4Vigw';

for (const separator of ['#', '%23', '?fbclid=x#']) {
  test(`a link with ${separator} before its key opens the app`, async ({
    page,
  }) => {
    await page.goto(`${API_URL}${PATH}${separator}${KEY}`);

    await expect(
      page.getByRole('link', {name: 'Open in Memoniwa'}),
    ).toHaveAttribute('href', `memoniwa:/${PATH}#${KEY}`);
  });
}

test('Copy link copies the link with its key', async ({page}) => {
  await page.goto(`${API_URL}${PATH}#${KEY}`);

  await getButton(page, 'Copy link').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${API_URL}${PATH}#${KEY}`);
});
