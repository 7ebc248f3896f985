import {readText} from './project_files';

const adapterSource = readText('src/platform/billing.js');

function findNames(source, pattern) {
  const names = [...source.matchAll(pattern)].map(match => match[1]);
  if (names.length === 0) {
    throw new Error(`source has no match for pattern ${pattern}`);
  }
  return new Set(names);
}

describe.each([
  'ios/BillingModule.swift',
  'android/src/main/java/app/memoniwa/billing/BillingModule.kt',
])('%s', file => {
  const nativeSource = readText(`modules/billing/${file}`);

  test.each([
    ['module name', /\bName\("(\w+)"\)/g, /requireNativeModule\('(\w+)'/g],
    ['event name', /event = "(\w+)"/gi, /addListener\(\s*'(\w+)'/g],
    [
      'functions',
      /AsyncFunction\S*\("(\w+)"/g,
      /getNativeModule\(\)\.(?!addListener)(\w+)/g,
    ],
  ])(
    'declares the %s that the adapter uses',
    (_, nativePattern, adapterPattern) => {
      expect(findNames(nativeSource, nativePattern)).toEqual(
        findNames(adapterSource, adapterPattern),
      );
    },
  );
});
