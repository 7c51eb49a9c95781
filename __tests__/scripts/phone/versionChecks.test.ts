import {findVersionProblems} from '../../../scripts/phone/versionChecks';

const validSources = {
  appBuildGradle: 'versionName nativeSettings.getProperty("MARKETING_VERSION")',
  xcodeProject: '',
  infoPlist: {CFBundleShortVersionString: '$(MARKETING_VERSION)'},
};

it.each([
  {appBuildGradle: 'versionName "1.0.0"'},
  {xcodeProject: 'MARKETING_VERSION = 1.0;'},
  {infoPlist: {CFBundleShortVersionString: '1.0.0'}},
])('reports the literal version in %j', overrides => {
  expect(findVersionProblems({...validSources, ...overrides})).toHaveLength(1);
});
