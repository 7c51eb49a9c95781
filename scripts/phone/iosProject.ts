import plist from '@expo/plist';
import {IOSConfig} from 'expo/config-plugins';
import {readFileSync} from 'node:fs';

export interface IosProject {
  infoPlist: Record<string, unknown>;
  entitlements: Record<string, unknown>;
  privacyManifest: Record<string, unknown>;
  /** The content of InfoPlist.strings by language code. */
  localizedStrings: Record<string, string>;
  podfile: string;
  /** The files that the Xcode project refers to, relative to ios/. */
  referencedPaths: string[];
}

function readTargetFile(fileName: string): string {
  return readFileSync(`ios/Dotory/${fileName}`, 'utf8');
}

function readReferencedPaths(): string[] {
  const references = IOSConfig.XcodeUtils.getPbxproj(
    process.cwd(),
  ).pbxFileReferenceSection();
  return (
    Object.values<{path: string; sourceTree?: string}>(references)
      .filter(reference => reference.sourceTree === '"<group>"')
      .map(reference => IOSConfig.XcodeUtils.unquote(reference.path))
      // `pod install` adds references to the files that it generates.
      .filter(filePath => !/^(Pods|Target Support Files)\//.test(filePath))
  );
}

export function readIosProject(): IosProject {
  return {
    infoPlist: plist.parse(readTargetFile('Info.plist')),
    entitlements: plist.parse(readTargetFile('Dotory.entitlements')),
    privacyManifest: plist.parse(readTargetFile('PrivacyInfo.xcprivacy')),
    localizedStrings: {
      en: readTargetFile('en.lproj/InfoPlist.strings'),
      ko: readTargetFile('ko.lproj/InfoPlist.strings'),
    },
    podfile: readFileSync('ios/Podfile', 'utf8'),
    referencedPaths: readReferencedPaths(),
  };
}
