// Runs every check of the phone build that needs neither the Android SDK nor Xcode.
import {readFileSync, rmSync} from 'node:fs';

import {findManifestProblems, findMissingResources} from './androidChecks';
import {readAppManifest, readLibraryManifests} from './androidManifests';
import {findBundleProblems} from './bundleChecks';
import {findIosProblems} from './iosChecks';
import {readIosProject} from './iosProject';
import {
  findCodegenProblems,
  findUnlinkedModules,
  resolveLinkedModules,
} from './nativeModules';
import {buildReleaseBundle} from './releaseBundle';
import {OUTPUT_DIRECTORY} from './runCommand';
import {findVersionProblems} from './versionChecks';

/** Prints the result of one check. A problem or an exception fails the run but does not stop it. */
async function runCheck(
  name: string,
  findProblems: () => string[] | Promise<string[]>,
): Promise<void> {
  const problems = await Promise.resolve()
    .then(findProblems)
    .catch((error: Error) => [error.message]);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.log(`     ${problem}`);
    process.exitCode = 1;
  }
}

async function runAllChecks(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});

  await runCheck('android manifest', async () => {
    const libraryManifests = await readLibraryManifests(
      resolveLinkedModules('android').flatMap(
        linkedModule => linkedModule.androidDirectories,
      ),
    );
    return findManifestProblems(await readAppManifest(), libraryManifests);
  });
  await runCheck('android resources', () =>
    findMissingResources('android/app/src/main'),
  );
  await runCheck('ios project', () => findIosProblems(readIosProject()));
  await runCheck('native versions', () =>
    findVersionProblems({
      appBuildGradle: readFileSync('android/app/build.gradle', 'utf8'),
      xcodeProject: readFileSync(
        'ios/Dotory.xcodeproj/project.pbxproj',
        'utf8',
      ),
      infoPlist: readIosProject().infoPlist,
    }),
  );

  for (const platform of ['android', 'ios'] as const) {
    await runCheck(`${platform} autolinking`, () =>
      findUnlinkedModules(resolveLinkedModules(platform)),
    );
    await runCheck(`${platform} codegen`, () => findCodegenProblems(platform));
    await runCheck(`${platform} release bundle`, () => {
      const bundle = buildReleaseBundle(platform);
      const megabytes = (bundle.bytecodeByteCount / 1_000_000).toFixed(2);
      console.log(`INFO ${platform} bytecode: ${megabytes} MB`);
      return findBundleProblems(bundle);
    });
  }
}

runAllChecks();
