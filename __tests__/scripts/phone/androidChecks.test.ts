import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {
  findManifestProblems,
  findMissingResources,
} from '../../../scripts/phone/androidChecks';
import {
  parseManifest,
  readAppManifest,
  readLibraryManifests,
} from '../../../scripts/phone/androidManifests';

it('accepts the committed manifest', async () => {
  expect(findManifestProblems(await readAppManifest(), [])).toEqual([]);
});

it('reports background location from a library', async () => {
  const libraryManifest = await parseManifest(
    '<manifest><uses-permission android:name="android.permission.ACCESS_BACKGROUND_LOCATION"/></manifest>',
  );
  expect(
    findManifestProblems(await readAppManifest(), [libraryManifest]),
  ).toEqual([
    'Unexpected permission: android.permission.ACCESS_BACKGROUND_LOCATION.',
  ]);
});

it('reports a permission in a library archive that the app does not remove', async () => {
  const appManifest = {...(await readAppManifest()), 'uses-permission': []};
  const libraryManifests = await readLibraryManifests([
    'node_modules/@notifee/react-native/android',
  ]);
  expect(findManifestProblems(appManifest, libraryManifests)).toContain(
    'Unexpected permission: android.permission.SCHEDULE_EXACT_ALARM.',
  );
});

it.each([
  ['android:allowBackup', 'true'],
  ['android:dataExtractionRules', undefined],
  ['android:usesCleartextTraffic', 'true'],
])('reports %s set to %s', async (attribute, value) => {
  const appManifest = await readAppManifest();
  appManifest.application[0].$[attribute] = value;
  expect(findManifestProblems(appManifest, [])).toEqual([
    expect.stringContaining(attribute),
  ]);
});

it('reports a resource that is referred to but absent', () => {
  const sourceDirectory = mkdtempSync(path.join(tmpdir(), 'dotory-'));
  writeFileSync(
    path.join(sourceDirectory, 'AndroidManifest.xml'),
    '<application android:icon="@mipmap/ic_launcher"/>',
  );
  const problems = findMissingResources(sourceDirectory);
  rmSync(sourceDirectory, {recursive: true});
  expect(problems).toEqual(['Missing resource: @mipmap/ic_launcher.']);
});
