const {getDefaultConfig} = require('expo/metro-config');

const {assertReleaseApiUrl} = require('./scripts/phone/releaseApiUrl');

// Gradle and Xcode both bundle a release through this file, so one check covers both.
if (process.env.NODE_ENV === 'production') {
  assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
}

const config = getDefaultConfig(__dirname);

// A module that is imported by name is evaluated at its first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: false, inlineRequires: true},
});

// Babel inlines the build settings, but Metro's cache key does not include them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
