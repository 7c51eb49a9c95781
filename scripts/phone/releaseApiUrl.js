/**
 * Throws unless `apiUrl` can serve as the API's base URL in a release build.
 * @param {string | undefined} apiUrl
 */
function assertReleaseApiUrl(apiUrl = '') {
  if (!/^https:\/\/[^\s/?#@][^\s?#@]*$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release build requires EXPO_PUBLIC_API_URL to be an https:// URL without credentials, query or fragment; got "${apiUrl}".`,
    );
  }
}

module.exports = {assertReleaseApiUrl};
