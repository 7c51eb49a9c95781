import {version} from '../../../package.json';
import {getNativeSettings} from '../../../scripts/phone/nativeSettings';

it('takes the version from package.json', () => {
  expect(getNativeSettings({}).MARKETING_VERSION).toBe(version);
});

it.each([
  ['EXPO_PUBLIC_KAKAO_NATIVE_APP_KEY', 'ab12', 'KAKAO_URL_SCHEME', 'kakaoab12'],
  [
    'EXPO_PUBLIC_KAKAO_NATIVE_APP_KEY',
    '',
    'KAKAO_URL_SCHEME',
    'app.dotory.kakao',
  ],
  [
    'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
    '12-ab.apps.googleusercontent.com',
    'GOOGLE_URL_SCHEME',
    'com.googleusercontent.apps.12-ab',
  ],
  ['DOTORY_BUILD_NUMBER', '42', 'CURRENT_PROJECT_VERSION', '42'],
])('derives from %s="%s" that %s is %s', (variable, value, name, expected) => {
  expect(getNativeSettings({[variable]: value})[name]).toBe(expected);
});

it.each(['0', '1.2', 'next'])('refuses the build number %s', buildNumber => {
  expect(() => getNativeSettings({DOTORY_BUILD_NUMBER: buildNumber})).toThrow(
    'DOTORY_BUILD_NUMBER',
  );
});
