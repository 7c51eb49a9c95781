import {findIosProblems} from '../../../scripts/phone/iosChecks';
import {readIosProject} from '../../../scripts/phone/iosProject';

const project = readIosProject();

it('accepts the committed project', () => {
  expect(findIosProblems(project)).toEqual([]);
});

it.each([
  [
    'Unexpected Info.plist key: UIBackgroundModes.',
    {infoPlist: {UIBackgroundModes: ['location']}},
  ],
  [
    'Unexpected Info.plist key: NSLocationAlwaysUsageDescription.',
    {infoPlist: {NSLocationAlwaysUsageDescription: 'Always'}},
  ],
  [
    'NSAllowsArbitraryLoads must be false.',
    {infoPlist: {NSAppTransportSecurity: {NSAllowsArbitraryLoads: true}}},
  ],
  ['Missing entitlement: com.apple.developer.applesignin.', {entitlements: {}}],
  [
    'Unexpected permission handler: LocationAlways.',
    {podfile: "setup_permissions([\n  'LocationAlways',\n])"},
  ],
  [
    'Missing ko string: CFBundleDisplayName.',
    {localizedStrings: {ko: '"CFBundleDisplayName" = "";'}},
  ],
  [
    'NSPrivacyTracking must be false.',
    {privacyManifest: {NSPrivacyTracking: true}},
  ],
  ['Missing file: ios/Absent.ttf.', {referencedPaths: ['Absent.ttf']}],
])('reports "%s"', (expected, overrides) => {
  expect(findIosProblems({...project, ...overrides})).toContain(expected);
});
