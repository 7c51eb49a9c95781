import {readBuildSettings} from '../../src/platform/buildSettings';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_KAKAO_NATIVE_APP_KEY;
});

it('defaults to the local API when the URL is empty', () => {
  process.env.EXPO_PUBLIC_API_URL = '';
  expect(readBuildSettings().apiUrl).toBe('http://localhost:8000');
});

it('removes a trailing slash from the API URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.dotory.example/';
  expect(readBuildSettings().apiUrl).toBe('https://api.dotory.example');
});

it('reads a provider key from the environment', () => {
  process.env.EXPO_PUBLIC_KAKAO_NATIVE_APP_KEY = 'key';
  expect(readBuildSettings().kakaoNativeAppKey).toBe('key');
});

it('reads an absent provider key as the empty string', () => {
  expect(readBuildSettings().kakaoNativeAppKey).toBe('');
});
