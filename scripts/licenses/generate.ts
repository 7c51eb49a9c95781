import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {buildLicenseNotes, type PackageLicense} from './licenseNotes';
import {findShippedPackagePaths, type LockedPackages} from './shippedPackages';

const OUTPUT_PATH = 'src/assets/generated/licenses.json';
// `ofl.md` is the Galmuri font's licence.
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|ofl\.md$)/i;

interface PackageManifest {
  name: string;
  version: string;
  license?: string;
  /** The deprecated form of `license`. */
  licenses?: {type: string}[];
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readPackageLicense(installPath: string): PackageLicense {
  const manifest = readJson<PackageManifest>(
    path.join(installPath, 'package.json'),
  );
  const expression = manifest.license ?? manifest.licenses?.[0]?.type;
  if (!expression) {
    throw new Error(`${installPath}/package.json declares no licence.`);
  }
  // A dual licence such as "(MIT OR GPL-2.0)" is used under its first option.
  const license = expression.replace(/^\((\S+) OR .*\)$/, '$1');
  const fileContent = readdirSync(installPath, {withFileTypes: true})
    .filter(entry => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(entry => entry.name)
    .sort()
    .map(fileName => readFileSync(path.join(installPath, fileName), 'utf8'))
    .join('\n\n');
  return {name: manifest.name, version: manifest.version, license, fileContent};
}

const {packages} = readJson<{packages: LockedPackages}>('package-lock.json');
const notes = buildLicenseNotes(
  findShippedPackagePaths(packages).map(readPackageLicense),
);
mkdirSync(path.dirname(OUTPUT_PATH), {recursive: true});
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notes, null, 2)}\n`);
console.log(
  `${OUTPUT_PATH}: ${notes.packages.length} packages, ${notes.texts.length} licence texts`,
);
