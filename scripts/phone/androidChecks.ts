import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import type {Manifest} from './androidManifests';
import {compareNames} from './compareNames';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
];

/** Applies the manifest merger's rule: every declared permission, except those that the app removes. */
function mergePermissions(
  appManifest: Manifest,
  libraryManifests: Manifest[],
): string[] {
  const removedNames = (appManifest['uses-permission'] ?? [])
    .filter(({$}) => $['tools:node'] === 'remove')
    .map(({$}) => $['android:name']);
  return [appManifest, ...libraryManifests]
    .flatMap(manifest => manifest['uses-permission'] ?? [])
    .map(({$}) => $['android:name'])
    .filter(name => !removedNames.includes(name));
}

export function findManifestProblems(
  appManifest: Manifest,
  libraryManifests: Manifest[],
): string[] {
  const problems = compareNames(
    'permission',
    mergePermissions(appManifest, libraryManifests),
    EXPECTED_PERMISSIONS,
  );
  const attributes = appManifest.application?.[0]?.$;
  if (attributes?.['android:allowBackup'] !== 'false') {
    problems.push('android:allowBackup must be "false".');
  }
  if (!attributes?.['android:dataExtractionRules']) {
    problems.push('android:dataExtractionRules must be set.');
  }
  if (attributes?.['android:usesCleartextTraffic'] === 'true') {
    problems.push('android:usesCleartextTraffic must not be "true".');
  }
  return problems;
}

/** Reports drawable, mipmap and XML resources that `sourceDirectory` refers to but lacks. */
export function findMissingResources(sourceDirectory: string): string[] {
  const filePaths = readdirSync(sourceDirectory, {
    encoding: 'utf8',
    recursive: true,
  });
  const definedReferences = new Set(
    filePaths.map(filePath =>
      filePath.replace(/^res\/([a-z]+)[^/]*\/(\w+)\..*$/, '@$1/$2'),
    ),
  );
  const usedReferences = filePaths
    .filter(filePath => filePath.endsWith('.xml'))
    .map(filePath => readFileSync(path.join(sourceDirectory, filePath), 'utf8'))
    // AppCompat provides the resources named abc_*.
    .flatMap(xml => xml.match(/@(drawable|mipmap|xml)\/(?!abc_)\w+/g) ?? []);
  return [...new Set(usedReferences)]
    .filter(reference => !definedReferences.has(reference))
    .map(reference => `Missing resource: ${reference}.`);
}
