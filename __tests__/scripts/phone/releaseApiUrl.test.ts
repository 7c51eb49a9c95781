import {assertReleaseApiUrl} from '../../../scripts/phone/releaseApiUrl';

it.each(['https://api.dotory.example', 'https://dotory.example:8443/api/'])(
  'accepts %s',
  apiUrl => {
    expect(() => assertReleaseApiUrl(apiUrl)).not.toThrow();
  },
);

it.each([
  undefined,
  '',
  'https://',
  'api.dotory.example',
  'http://api.dotory.example',
  'https://api.dotory.example ',
  'https://api.dotory.example:port',
  'https://user:secret@api.dotory.example',
  'https://api.dotory.example?key=1',
])('refuses %j', apiUrl => {
  expect(() => assertReleaseApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});
