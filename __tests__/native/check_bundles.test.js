import {findForbiddenSources} from '../../scripts/check_bundles';

test.each([
  '/dev/index.js',
  '/test/setup.js',
  '/node_modules/react-native-web/dist/index.js',
])('a release bundle may not include %s', source => {
  expect(findForbiddenSources(['/index.js', source])).toEqual([source]);
});

test("a library's own dev directory is allowed", () => {
  const sources = ['/index.js', '/node_modules/library/dev/index.js'];

  expect(findForbiddenSources(sources)).toEqual([]);
});

test('paths that do not start at the project root are an error', () => {
  expect(() => findForbiddenSources(['/app/index.js'])).toThrow(
    'sources must include /index.js',
  );
});
