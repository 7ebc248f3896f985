const INITIAL_URL = 'memoniwa://g/1#key';

function loadAdapter(platform) {
  jest.resetModules();
  const {Linking, Platform} = require('react-native');
  Platform.OS = platform;
  Linking.getInitialURL.mockResolvedValue(INITIAL_URL);
  return require('../../src/platform/links');
}

test('the initial URL is reported only once', async () => {
  const {links} = loadAdapter('ios');

  const urls = [await links.getInitialUrl(), await links.getInitialUrl()];

  expect(urls).toEqual([INITIAL_URL, null]);
});

test.each([
  ['android', INITIAL_URL],
  ['ios', null],
])('a second root view on %s gets %p', async (platform, expectedUrl) => {
  const {links, resetInitialUrl} = loadAdapter(platform);
  await links.getInitialUrl();

  resetInitialUrl();

  expect(await links.getInitialUrl()).toBe(expectedUrl);
});
