export interface VersionSources {
  appBuildGradle: string;
  xcodeProject: string;
  infoPlist: Record<string, unknown>;
}

/**
 * Both native projects take their version from package.json through printNativeSettings.js.
 * Reports a literal that overrides it, as Xcode writes when the version is edited there.
 */
export function findVersionProblems(sources: VersionSources): string[] {
  const problems: string[] = [];
  if (!/^\s*versionName .*"MARKETING_VERSION"/m.test(sources.appBuildGradle)) {
    problems.push('build.gradle must take versionName from MARKETING_VERSION.');
  }
  if (sources.infoPlist.CFBundleShortVersionString !== '$(MARKETING_VERSION)') {
    problems.push('CFBundleShortVersionString must be $(MARKETING_VERSION).');
  }
  if (/(MARKETING|CURRENT_PROJECT)_VERSION = /.test(sources.xcodeProject)) {
    problems.push(
      'project.pbxproj must not set MARKETING_VERSION or CURRENT_PROJECT_VERSION.',
    );
  }
  return problems;
}
