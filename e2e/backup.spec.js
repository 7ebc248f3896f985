import {readFileSync} from 'node:fs';
import {expect} from '@playwright/test';
import {buildFile, buildTakeoutFile, readZipTexts} from '../test/backup/files';
import {listAccessibilityFaults} from './accessibility';
import {getButton, getCreature, openPreview, test} from './preview';

const JOB_TIMEOUT = {timeout: 120_000};

async function openSettingsRow(page, name) {
  await getButton(page, 'Settings').click();
  await page.getByRole('button', {name}).click();
}

async function saveBackup(page) {
  await openSettingsRow(page, 'Save a backup');
  const downloadPromise = page.waitForEvent('download', JOB_TIMEOUT);
  await getButton(page, 'Choose where to save').click();
  const download = await downloadPromise;
  return buildFile(
    download.suggestedFilename(),
    readFileSync(await download.path()),
  );
}

async function chooseFiles(page, buttonName, files) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const chooser = await chooserPromise;
  await chooser.setFiles(
    files.map(({name, bytes}) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

function readRecords(backupFile) {
  return Object.entries(readZipTexts(backupFile))
    .filter(([path]) => path.startsWith('records/'))
    .flatMap(([, json]) => JSON.parse(json))
    .sort((first, second) => first.id.localeCompare(second.id));
}

async function importSampleFiles(page) {
  await openPreview(page);
  await openSettingsRow(page, 'Import notes');
  await chooseFiles(page, 'Choose files', [
    buildTakeoutFile([
      {title: 'Picnic', attachments: [{filePath: 'lake.jpg'}]},
    ]),
    buildFile('Packing.md', '- [x] socks\r\n- [ ] 傘\r\n'),
  ]);
  await page.getByText('2 notes moved in').waitFor();
}

test('1,500 notes move to a new phone', async ({page, browser}) => {
  await openPreview(page, 'notes=1500');
  const backupFile = await saveBackup(page);
  const newContext = await browser.newContext();
  const newPage = await newContext.newPage();
  await openPreview(newPage);
  await expect(newPage.getByText('Write your first note.')).toBeVisible();

  await openSettingsRow(newPage, 'Restore a backup');
  await chooseFiles(newPage, 'Choose a backup', [backupFile]);
  await expect(newPage.getByTestId('notes')).toContainText(
    '1,500',
    JOB_TIMEOUT,
  );
  await getButton(newPage, 'Restore').click();
  await newPage.getByText('Your garden is back').waitFor(JOB_TIMEOUT);

  await openPreview(newPage);
  expect(readRecords(await saveBackup(newPage))).toEqual(
    readRecords(backupFile),
  );
  await newContext.close();
});

test('imported notes arrive in the garden as eggs', async ({page}) => {
  await importSampleFiles(page);

  await getButton(page, 'Go to the garden').click();

  await expect(getCreature(page, 'Picnic')).toBeVisible();
  await expect(getCreature(page, 'Packing')).toHaveAccessibleName(/winged egg/);
});

async function chooseBackup(page, file, expectedText) {
  await openPreview(page);
  await openSettingsRow(page, 'Restore a backup');
  await chooseFiles(page, 'Choose a backup', [file]);
  await page.getByText(expectedText).waitFor();
}

const OPENERS_BY_STATE = {
  'the result of an import': importSampleFiles,
  'a saved backup': async page => {
    await openPreview(page, 'notes=3');
    await saveBackup(page);
    await page.getByText('Backup saved', {exact: true}).waitFor();
  },
  'the preview of a backup': page =>
    chooseBackup(
      page,
      buildFile('a.zip', readFileSync('test/backup/fixtures/version_1.zip')),
      'Restore this backup?',
    ),
  'a refused backup': page =>
    chooseBackup(page, buildFile('a.txt', 'milk'), 'This isn’t a zip file.'),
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
