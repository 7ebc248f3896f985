import fs from 'node:fs';
import path from 'node:path';
import {dependencies as expoDependencies} from 'expo/package.json';
import {dependencies} from '../../package.json';
import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/colors';
import {listFiles, readText, readXml, resolvePath} from './project_files';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCES = `${MAIN_DIRECTORY}/res`;
const XML_PATHS = listFiles(MAIN_DIRECTORY)
  .filter(file => file.endsWith('.xml'))
  .map(file => `${MAIN_DIRECTORY}/${file}`);

async function readManifest(directory = MAIN_DIRECTORY) {
  return (await readXml(`${directory}/AndroidManifest.xml`)).manifest;
}

async function readApplication() {
  return (await readManifest()).application[0];
}

async function readPermissionNames(directory) {
  const elements = (await readManifest(directory))['uses-permission'] ?? [];
  return elements.map(element => element.$['android:name']);
}

async function readLinkFilters() {
  const {activity} = await readApplication();
  return activity[0]['intent-filter']
    .filter(filter => filter.data)
    .map(filter => ({
      isVerified: filter.$?.['android:autoVerify'] === 'true',
      values: filter.data.flatMap(element => Object.values(element.$)),
    }));
}

/** Returns what a resource file defines, such as `['@color/text']`. */
async function readResourceNames(file) {
  const [type] = path.dirname(file).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(file).name}`];
  }
  const {resources} = await readXml(`${RESOURCES}/${file}`);
  return Object.entries(resources).flatMap(([tag, elements]) =>
    elements.map(element => `@${tag}/${element.$.name}`),
  );
}

test.each(XML_PATHS)('%s has one root element', async xmlPath => {
  expect(Object.keys(await readXml(xmlPath))).toHaveLength(1);
});

test('every referenced resource is defined', async () => {
  const names = await Promise.all(listFiles(RESOURCES).map(readResourceNames));

  // AppCompat defines the abc_ resources.
  const references = XML_PATHS.flatMap(
    xmlPath => readText(xmlPath).match(/@\w+\/(?!abc_)\w+/g) ?? [],
  );

  expect(names.flat()).toEqual(expect.arrayContaining(references));
});

test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
  'the notification icon exists for %s',
  density => {
    expect(listFiles(`${RESOURCES}/drawable-${density}`)).toContain(
      'ic_notification.png',
    );
  },
);

test.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])('%s/colors.xml equals the theme', async (directory, themeColors) => {
  const {resources} = await readXml(`${RESOURCES}/${directory}/colors.xml`);

  const entries = resources.color.map(element => [element.$.name, element._]);

  expect(themeColors).toMatchObject(Object.fromEntries(entries));
});

test('the manifest keeps or removes each permission of a library', async () => {
  const directories = Object.keys({...dependencies, ...expoDependencies})
    .map(name => `node_modules/${name}/android/src/main`)
    .filter(directory =>
      fs.existsSync(resolvePath(directory, 'AndroidManifest.xml')),
    );

  const libraryNames = await Promise.all(directories.map(readPermissionNames));

  expect(await readPermissionNames(MAIN_DIRECTORY)).toEqual(
    expect.arrayContaining(libraryNames.flat()),
  );
});

test.each([
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'RECEIVE_BOOT_COMPLETED',
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
])('reminders have permission %s', async name => {
  expect((await readManifest())['uses-permission']).toContainEqual({
    $: {'android:name': `android.permission.${name}`},
  });
});

test('backup is off', async () => {
  expect((await readApplication()).$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes every storage domain in use',
  async section => {
    const document = await readXml(
      `${RESOURCES}/xml/data_extraction_rules.xml`,
    );

    const [{exclude}] = document['data-extraction-rules'][section];

    expect(exclude.map(element => element.$.domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);

test('garden and card links on the server host are verified', async () => {
  expect(await readLinkFilters()).toContainEqual({
    isVerified: true,
    values: ['https', '${linkHost}', '/g/', '/c/'],
  });
});

test('garden and card links open through the URL scheme', async () => {
  expect(await readLinkFilters()).toContainEqual({
    isVerified: false,
    values: ['memoniwa', 'g', 'c'],
  });
});
