import {existsSync} from 'node:fs';
import path from 'node:path';

import {compareNames} from './compareNames';
import type {IosProject} from './iosProject';

const LOCATION_USAGE_KEY = 'NSLocationWhenInUseUsageDescription';
const REQUIRED_IMAGE_PATHS = [
  'Dotory/Images.xcassets/AppIcon.appiconset/Contents.json',
  'Dotory/Images.xcassets/SplashScreenLogo.imageset/Contents.json',
];

function findPermissionProblems(project: IosProject): string[] {
  const permissionKeys = Object.keys(project.infoPlist).filter(key =>
    /UsageDescription|^UIBackgroundModes$/.test(key),
  );
  const handlerList = /^setup_permissions\((.*?)\)/ms.exec(project.podfile);
  return [
    ...compareNames('Info.plist key', permissionKeys, [LOCATION_USAGE_KEY]),
    ...compareNames('entitlement', Object.keys(project.entitlements), [
      'com.apple.developer.applesignin',
    ]),
    ...compareNames(
      'permission handler',
      handlerList?.[1]?.match(/\w+/g) ?? [],
      ['LocationWhenInUse'],
    ),
  ];
}

function findLocalizationProblems({localizedStrings}: IosProject): string[] {
  return Object.entries(localizedStrings).flatMap(([language, content]) =>
    compareNames(
      `${language} string`,
      content.match(/(?<=^")\w+(?=" = ".+";$)/gm) ?? [],
      ['CFBundleDisplayName', LOCATION_USAGE_KEY],
    ),
  );
}

function findSettingProblems(project: IosProject): string[] {
  const problems: string[] = [];
  const transportSecurity = project.infoPlist.NSAppTransportSecurity as
    {NSAllowsArbitraryLoads?: boolean} | undefined;
  if (transportSecurity?.NSAllowsArbitraryLoads) {
    problems.push('NSAllowsArbitraryLoads must be false.');
  }
  if (project.privacyManifest.NSPrivacyTracking !== false) {
    problems.push('NSPrivacyTracking must be false.');
  }
  return problems;
}

function findMissingFiles({referencedPaths}: IosProject): string[] {
  return [...referencedPaths, ...REQUIRED_IMAGE_PATHS]
    .map(filePath => path.join('ios', filePath))
    .filter(filePath => !existsSync(filePath))
    .map(filePath => `Missing file: ${filePath}.`);
}

export function findIosProblems(project: IosProject): string[] {
  return [
    findPermissionProblems,
    findLocalizationProblems,
    findSettingProblems,
    findMissingFiles,
  ].flatMap(findProblems => findProblems(project));
}
