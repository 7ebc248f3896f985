import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import {IOSConfig} from 'expo/config-plugins';
import {version} from '../../package.json';
import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/colors';
import {
  PROJECT_ROOT,
  listFiles,
  readPlist,
  readText,
  resolvePath,
} from './project_files';

const {getPbxproj, unquote} = IOSConfig.XcodeUtils;
const ASSETS = 'ios/Memoniwa/Images.xcassets';
const PNG_COLOR_TYPE_RGB = 2;

const project = getPbxproj(PROJECT_ROOT);
const infoPlist = readPlist('ios/Memoniwa/Info.plist');

function readStrings(language) {
  const text = readText(`ios/Memoniwa/${language}.lproj/InfoPlist.strings`);
  const matches = [...text.matchAll(/^"(\w+)" = "([^"]+)";$/gm)];
  return Object.fromEntries(matches.map(([, key, value]) => [key, value]));
}

function readAsset(name) {
  return JSON.parse(readText(`${ASSETS}/${name}/Contents.json`));
}

function runSettingsCheck(configuration, serverUrl) {
  return spawnSync(resolvePath('ios/scripts/check_release_settings.sh'), {
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      CONFIGURATION: configuration,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
  });
}

describe('Xcode project', () => {
  test('defines every object that it references', () => {
    const text = readText('ios/Memoniwa.xcodeproj/project.pbxproj');
    const objects = Object.assign(
      {},
      ...Object.values(project.hash.project.objects),
    );

    const ids = text.match(/\b[0-9A-F]{24}\b/g);

    expect(ids.filter(id => !objects[id])).toEqual([]);
  });

  test('references exactly the files of the app directory', () => {
    const expectedPaths = listFiles('ios/Memoniwa').map(
      file => `Memoniwa/${file.replace(/(\.xcassets).*/, '$1')}`,
    );

    const paths = Object.values(project.pbxFileReferenceSection())
      .map(reference => unquote(reference.path ?? ''))
      .filter(filePath => filePath.startsWith('Memoniwa/'));

    expect(new Set(paths)).toEqual(new Set(expectedPaths));
  });

  test('compiles every Swift file', () => {
    const expectedEntries = listFiles('ios/Memoniwa')
      .filter(file => file.endsWith('.swift'))
      .map(file => `${file} in Sources`);

    const {files} = project.pbxSourcesBuildPhaseObj();

    expect(files.map(file => file.comment)).toEqual(
      expect.arrayContaining(expectedEntries),
    );
  });

  test.each(['Debug', 'Release'])('%s has the package version', name => {
    expect(project.getBuildProperty('MARKETING_VERSION', name)).toBe(version);
  });
});

describe('Info.plist', () => {
  const localizedKeys = Object.keys(infoPlist).filter(key =>
    /UsageDescription$|DisplayName$/.test(key),
  );

  test.each(['en', 'ja'])('has its name and usage texts in %s', language => {
    expect(Object.keys(readStrings(language)).sort()).toEqual(localizedKeys);
  });

  test('falls back to the English texts', () => {
    expect(infoPlist).toMatchObject(readStrings('en'));
  });

  test('names a scene delegate that extends ExpoAppSceneDelegate', () => {
    const {UISceneConfigurations} = infoPlist.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const className = scene.UISceneDelegateClassName.split('.')[1];

    expect(readText(`ios/Memoniwa/${className}.swift`)).toContain(
      `class ${className}: ExpoAppSceneDelegate`,
    );
  });

  test('has only the background mode that geofencing requires', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('has no exception for cleartext traffic', () => {
    expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
  });

  test('registers the URL scheme', () => {
    expect(IOSConfig.Scheme.getSchemesFromPlist(infoPlist)).toEqual([
      'memoniwa',
    ]);
  });
});

test('the associated domain is derived from the server URL', () => {
  const file = project.getBuildProperty('CODE_SIGN_ENTITLEMENTS', 'Release');

  expect(readPlist(`ios/${file}`)).toEqual({
    'com.apple.developer.associated-domains': [
      'applinks:$(MEMONIWA_LINK_HOST)',
    ],
  });
  expect(project.getBuildProperty('MEMONIWA_LINK_HOST', 'Release')).toContain(
    'EXPO_PUBLIC_SERVER_URL',
  );
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('ios/Memoniwa/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

describe('asset catalog', () => {
  test.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])(
    '%s lists exactly its image files',
    name => {
      const fileNames = readAsset(name).images.flatMap(
        image => image.filename ?? [],
      );

      expect(listFiles(`${ASSETS}/${name}`)).toEqual([
        'Contents.json',
        ...fileNames,
      ]);
    },
  );

  test('the icon is 1024 pixels square, without alpha', () => {
    const png = fs.readFileSync(
      resolvePath(ASSETS, 'AppIcon.appiconset/icon.png'),
    );

    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    }).toEqual({width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB});
  });

  test.each([
    ['Background', 'background'],
    ['AccentColor', 'accentText'],
  ])('%s equals theme colour %s in light and dark', (name, themeKey) => {
    const hexColors = readAsset(`${name}.colorset`).colors.map(({color}) => {
      const {red, green, blue} = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '');
    });

    expect(hexColors).toEqual([LIGHT_COLORS[themeKey], DARK_COLORS[themeKey]]);
  });
});

describe('check_release_settings.sh', () => {
  test('accepts an https host', () => {
    expect(
      runSettingsCheck('Release', 'https://share.example.org').status,
    ).toBe(0);
  });

  test('accepts a debug build without a server URL', () => {
    expect(runSettingsCheck('Debug', undefined).status).toBe(0);
  });

  test.each([
    undefined,
    'http://share.example.org',
    'share.example.org',
    'https://share.example.org/',
    'https://share.example.org/api',
    'https://share.example.org:8443',
  ])('refuses a release build with server URL %s', serverUrl => {
    const {status, stderr} = runSettingsCheck('Release', serverUrl);

    expect(status).toBe(1);
    expect(stderr).toContain('error: EXPO_PUBLIC_SERVER_URL must be https://');
  });
});
