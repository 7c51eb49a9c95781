import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {dependencies} from '../../package.json';
import {OUTPUT_DIRECTORY, type PhonePlatform, runCommand} from './runCommand';

export interface LinkedModule {
  name: string;
  /** The directories of its Gradle projects; empty on iOS. */
  androidDirectories: string[];
}

interface ReactNativeConfig {
  dependencies: Record<string, {platforms: {android?: {sourceDir: string}}}>;
}

interface ExpoModuleConfig {
  modules: {packageName: string; projects?: {sourceDir: string}[]}[];
}

function runAutolinking<Config>(
  command: string,
  platform: PhonePlatform,
): Config {
  return JSON.parse(
    runCommand('npx', [
      'expo-modules-autolinking',
      command,
      '--json',
      ...['--platform', platform],
    ]),
  );
}

/** Asks autolinking which React Native modules and Expo modules the native build would link. */
export function resolveLinkedModules(platform: PhonePlatform): LinkedModule[] {
  const reactNativeConfig = runAutolinking<ReactNativeConfig>(
    'react-native-config',
    platform,
  );
  const expoConfig = runAutolinking<ExpoModuleConfig>('resolve', platform);
  return [
    ...Object.entries(reactNativeConfig.dependencies).map(
      ([name, {platforms}]) => ({
        name,
        androidDirectories: platforms.android
          ? [platforms.android.sourceDir]
          : [],
      }),
    ),
    ...expoConfig.modules.map(({packageName, projects = []}) => ({
      name: packageName,
      androidDirectories: projects.map(project => project.sourceDir),
    })),
  ];
}

/** Reports each dependency that has native code and is not among `linkedModules`. */
export function findUnlinkedModules(linkedModules: LinkedModule[]): string[] {
  const linkedNames = new Set(linkedModules.map(({name}) => name));
  return Object.keys(dependencies)
    .filter(name =>
      existsSync(path.join('node_modules', name, 'android/build.gradle')),
    )
    .filter(name => !linkedNames.has(name))
    .map(name => `${name} has native code but is not autolinked.`);
}

/** Runs React Native's codegen over every module's specification. */
export function findCodegenProblems(platform: PhonePlatform): string[] {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', '.'],
    ...['--targetPlatform', platform],
    ...['--outputPath', outputDirectory],
  ]);
  const hasHeaders = readdirSync(outputDirectory, {
    encoding: 'utf8',
    recursive: true,
  }).some(filePath => filePath.endsWith('.h'));
  return hasHeaders ? [] : [`Codegen wrote no header to ${outputDirectory}.`];
}
