export interface LockedPackage {
  version?: string;
  license?: string;
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
}

/** The `packages` object of package-lock.json, keyed by install path. The project's key is ''. */
export type LockedPackages = Record<string, LockedPackage>;

// Runtime packages depend on these, but only for the build, for Node or for the web.
// `npm run check:phone` fails if a package excluded here appears in a bundle.
const UNSHIPPED_NAME_PATTERNS = [
  /^@types\//,
  /^@expo\/(config|devtools|fingerprint|local-build|metro|plist|env|image-utils)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-|hermes-compiler$|metro-source-map$|expo-modules-autolinking$)/,
  /^(commander|loose-envify|semver|tinyglobby|ws|yargs)$/,
  /^(react-devtools-core|react-refresh|sf-symbols-typescript)$/,
  /^(follow-redirects|form-data|https-proxy-agent|proxy-from-env)$/,
  /^(canvaskit-wasm|idb|react-native-skia-apple-(macos|tvos))$/,
];

// The bundler puts this package's module loader in the app, but none of its dependencies.
const BUNDLER_NAME = '@expo/cli';

/** Finds the install path that Node's resolution reaches from `parentPath`. */
function resolveInstallPath(
  packages: LockedPackages,
  parentPath: string,
  name: string,
): string | undefined {
  const installPath = `${parentPath && `${parentPath}/`}node_modules/${name}`;
  if (installPath in packages) {
    return installPath;
  }
  if (parentPath === '') {
    return undefined;
  }
  const separatorIndex = Math.max(parentPath.lastIndexOf('/node_modules/'), 0);
  return resolveInstallPath(
    packages,
    parentPath.slice(0, separatorIndex),
    name,
  );
}

/** Lists the install path of every package that ships in the phone app. */
export function findShippedPackagePaths(packages: LockedPackages): string[] {
  // Iterating a Set also visits the entries added meanwhile.
  const installPaths = new Set(['']);
  for (const parentPath of installPaths) {
    if (getPackageName(parentPath) === BUNDLER_NAME) {
      continue;
    }
    const names = Object.keys({
      ...packages[parentPath]?.dependencies,
      ...packages[parentPath]?.optionalDependencies,
    }).filter(
      name => !UNSHIPPED_NAME_PATTERNS.some(pattern => pattern.test(name)),
    );
    for (const name of names) {
      const installPath = resolveInstallPath(packages, parentPath, name);
      if (installPath) {
        installPaths.add(installPath);
      }
    }
  }
  installPaths.delete('');
  return [...installPaths];
}

/** Returns the name of the package that contains `filePath`, or undefined for a project file. */
export function getPackageName(filePath: string): string | undefined {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(filePath)?.[1];
}
