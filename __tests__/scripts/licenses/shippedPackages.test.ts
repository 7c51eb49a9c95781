import {
  findShippedPackagePaths,
  getPackageName,
} from '../../../scripts/licenses/shippedPackages';

it('follows dependencies to the nearest installed copy', () => {
  expect(
    findShippedPackagePaths({
      '': {dependencies: {a: '1'}},
      'node_modules/a': {dependencies: {b: '2', c: '1'}},
      'node_modules/a/node_modules/b': {dependencies: {a: '1'}},
      'node_modules/b': {},
      'node_modules/c': {},
    }),
  ).toEqual([
    'node_modules/a',
    'node_modules/a/node_modules/b',
    'node_modules/c',
  ]);
});

it('omits a build tool and what only it depends on', () => {
  expect(
    findShippedPackagePaths({
      '': {dependencies: {'@expo/config': '1'}},
      'node_modules/@expo/config': {dependencies: {chalk: '4'}},
      'node_modules/chalk': {},
    }),
  ).toEqual([]);
});

it('lists the bundler without its dependencies', () => {
  expect(
    findShippedPackagePaths({
      '': {dependencies: {'@expo/cli': '1'}},
      'node_modules/@expo/cli': {dependencies: {chalk: '4'}},
      'node_modules/chalk': {},
    }),
  ).toEqual(['node_modules/@expo/cli']);
});

it.each([
  ['node_modules/a/node_modules/@scope/b/lib/index.js', '@scope/b'],
  ['src/DotoryApp.tsx', undefined],
])('attributes %s to %s', (filePath, expected) => {
  expect(getPackageName(filePath)).toBe(expected);
});
