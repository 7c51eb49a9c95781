import {testLogins} from '../../../dev/sampleData/testLogins';
import {
  findBundleProblems,
  MAX_BYTECODE_BYTE_COUNT,
} from '../../../scripts/phone/bundleChecks';
import {SAMPLE_BUILD_SETTINGS} from '../../../scripts/phone/releaseBundle';

const validBundle = {
  code: JSON.stringify(SAMPLE_BUILD_SETTINGS),
  sourcePaths: ['App.tsx', 'node_modules/react/index.js'],
  bytecodeByteCount: MAX_BYTECODE_BYTE_COUNT,
};
const {loginId, password} = testLogins.newAccount;

it('accepts a bundle at the size limit', () => {
  expect(findBundleProblems(validBundle)).toEqual([]);
});

it.each([
  ['includes dev/', {sourcePaths: ['dev/fakes/FakeClock.ts']}],
  [
    'includes node_modules/react-native-web',
    {sourcePaths: ['node_modules/react-native-web/dist/index.js']},
  ],
  [loginId, {code: loginId}],
  [password, {code: password}],
  ['lacks the value of EXPO_PUBLIC_API_URL', {code: ''}],
  ['pg is bundled', {sourcePaths: ['node_modules/pg/lib/index.js']}],
  ['the limit is', {bytecodeByteCount: MAX_BYTECODE_BYTE_COUNT + 1}],
])('reports "%s"', (expected, overrides) => {
  expect(findBundleProblems({...validBundle, ...overrides})).toContainEqual(
    expect.stringContaining(expected),
  );
});
