// Fails unless autolinking resolves every native dependency and every module
// under modules/, by the same commands that CocoaPods and Gradle run.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');

const PROJECT_ROOT = path.join(__dirname, '..');

function hasNativeCode(packageName) {
  return fs
    .readdirSync(path.join(PROJECT_ROOT, 'node_modules', packageName))
    .some(entry => /^(android|ios|apple|.+\.podspec)$/.test(entry));
}

function listExpectedNames() {
  // The Podfile and the Gradle plugin link React Native itself.
  const packageNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  const localModuleNames = fs
    .readdirSync(path.join(PROJECT_ROOT, 'modules'), {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
  return [...packageNames, ...localModuleNames];
}

function runAutolinking(command, platform) {
  const cliPath = require.resolve('expo/bin/autolinking');
  const output = execFileSync(
    process.execPath,
    [cliPath, command, '--platform', platform, '--json'],
    {cwd: PROJECT_ROOT, encoding: 'utf8'},
  );
  return JSON.parse(output);
}

function listLinkedNames(platform) {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const expoConfig = runAutolinking('resolve', expoPlatform);
  const reactNativeConfig = runAutolinking('react-native-config', platform);
  return [
    ...expoConfig.modules
      .filter(({pods, projects}) => (pods ?? projects)?.length > 0)
      .map(({packageName}) => packageName),
    ...Object.values(reactNativeConfig.dependencies)
      .filter(({platforms}) => platforms[platform])
      .map(({name}) => name),
  ];
}

function checkAutolinking(platform) {
  const expectedNames = listExpectedNames();
  const linkedNames = listLinkedNames(platform);
  const missingNames = expectedNames.filter(
    name => !linkedNames.includes(name),
  );
  if (missingNames.length > 0) {
    throw new Error(`Not linked on ${platform}: ${missingNames.join(', ')}`);
  }
  console.log(`${platform}: ${expectedNames.length} native packages linked`);
}

checkAutolinking('ios');
checkAutolinking('android');
