const {version} = require('../../package.json');

/**
 * Derives the values that the native projects need from the build settings.
 * @param {Record<string, string | undefined>} environment
 * @returns {Record<string, string>}
 */
function getNativeSettings(environment) {
  const buildNumber = environment.DOTORY_BUILD_NUMBER || '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(
      `DOTORY_BUILD_NUMBER must be a positive integer; got "${buildNumber}".`,
    );
  }
  const kakaoAppKey = environment.EXPO_PUBLIC_KAKAO_NATIVE_APP_KEY;
  const googleClientId = environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  return {
    MARKETING_VERSION: version,
    CURRENT_PROJECT_VERSION: buildNumber,
    DEVELOPMENT_TEAM: environment.DOTORY_APPLE_TEAM_ID ?? '',
    // A URL scheme cannot be empty, so an unconfigured provider gets one that nothing opens.
    KAKAO_URL_SCHEME: kakaoAppKey ? `kakao${kakaoAppKey}` : 'app.dotory.kakao',
    GOOGLE_URL_SCHEME: googleClientId
      ? googleClientId.split('.').reverse().join('.')
      : 'app.dotory.google',
  };
}

module.exports = {getNativeSettings};
