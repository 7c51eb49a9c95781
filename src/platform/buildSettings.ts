/** Values compiled into the app. A provider key that the build lacks is the empty string. */
export interface BuildSettings {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  kakaoNativeAppKey: string;
  googleWebClientId: string;
  googleIosClientId: string;
  appleServicesId: string;
  appleReturnUrl: string;
}

// Only a debug build gets this default: metro.config.js refuses a release without an HTTPS URL.
const DEVELOPMENT_API_URL = 'http://localhost:8000';

export function readBuildSettings(): BuildSettings {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || DEVELOPMENT_API_URL;
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    kakaoNativeAppKey: process.env.EXPO_PUBLIC_KAKAO_NATIVE_APP_KEY ?? '',
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '',
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? '',
    appleServicesId: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID ?? '',
    appleReturnUrl: process.env.EXPO_PUBLIC_APPLE_RETURN_URL ?? '',
  };
}
