import {testLogins} from '../../dev/sampleData/testLogins';
import licenseNotes from '../../src/assets/generated/licenses.json';
import {getPackageName} from '../licenses/shippedPackages';
import {type ReleaseBundle, SAMPLE_BUILD_SETTINGS} from './releaseBundle';

export const MAX_BYTECODE_BYTE_COUNT = 8_000_000;

const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|e2e|scripts|benchmarks|__tests__)\/|node_modules\/(react-native-web|react-dom)\//;

function findForbiddenSources({sourcePaths}: ReleaseBundle): string[] {
  return sourcePaths
    .filter(sourcePath => FORBIDDEN_SOURCE_PATTERN.test(sourcePath))
    .map(sourcePath => `The bundle includes ${sourcePath}.`);
}

function findTestLogins({code}: ReleaseBundle): string[] {
  const credentials = new Set(
    Object.values(testLogins).flatMap(login => [login.loginId, login.password]),
  );
  return [...credentials]
    .filter(credential => code.includes(credential))
    .map(credential => `The bundle contains the test login "${credential}".`);
}

function findMissingBuildSettings({code}: ReleaseBundle): string[] {
  return Object.entries(SAMPLE_BUILD_SETTINGS)
    .filter(([, value]) => !code.includes(value))
    .map(([name]) => `The bundle lacks the value of ${name}.`);
}

function findUncreditedPackages({sourcePaths}: ReleaseBundle): string[] {
  const creditedNames = new Set(licenseNotes.packages.map(({name}) => name));
  return [...new Set(sourcePaths.map(getPackageName))]
    .filter(name => name !== undefined && !creditedNames.has(name))
    .map(name => `${name} is bundled but absent from licenses.json.`);
}

function findExcessSize({bytecodeByteCount}: ReleaseBundle): string[] {
  return bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT
    ? [
        `The bytecode is ${bytecodeByteCount} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}.`,
      ]
    : [];
}

export function findBundleProblems(bundle: ReleaseBundle): string[] {
  return [
    findForbiddenSources,
    findTestLogins,
    findMissingBuildSettings,
    findUncreditedPackages,
    findExcessSize,
  ].flatMap(findProblems => findProblems(bundle));
}
