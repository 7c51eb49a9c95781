import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {OUTPUT_DIRECTORY, type PhonePlatform, runCommand} from './runCommand';

export interface ReleaseBundle {
  code: string;
  /** The path of each bundled module, relative to the repository root. */
  sourcePaths: string[];
  bytecodeByteCount: number;
}

/** Every provider is configured, so that the minifier cannot drop its code. */
export const SAMPLE_BUILD_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.dotory.example',
  EXPO_PUBLIC_KAKAO_NATIVE_APP_KEY: 'samplekakaokey',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'sample-web.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'sample-ios.apps.googleusercontent.com',
  EXPO_PUBLIC_APPLE_SERVICES_ID: 'app.dotory.sample',
  EXPO_PUBLIC_APPLE_RETURN_URL: 'https://api.dotory.example/apple-return',
};

const HERMES_COMPILER_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Bundles with the command that Gradle and Xcode run, then compiles the result with Hermes. */
export function buildReleaseBundle(platform: PhonePlatform): ReleaseBundle {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(outputDirectory, {recursive: true});

  runCommand(
    'npx',
    [
      'expo',
      'export:embed',
      ...['--platform', platform],
      ...['--dev', 'false'],
      ...['--minify', 'false'],
      ...['--entry-file', 'index.js'],
      ...['--bundle-output', bundlePath],
      ...['--sourcemap-output', sourceMapPath],
      ...['--assets-dest', path.join(outputDirectory, 'assets')],
    ],
    {...SAMPLE_BUILD_SETTINGS, NODE_ENV: 'production'},
  );
  runCommand(HERMES_COMPILER_PATH, [
    ...['-O', '-w', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath],
    bundlePath,
  ]);

  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    code: readFileSync(bundlePath, 'utf8'),
    sourcePaths: sources.map(source =>
      source.replace(process.cwd(), '').replace(/^\//, ''),
    ),
    bytecodeByteCount: statSync(bytecodePath).size,
  };
}
