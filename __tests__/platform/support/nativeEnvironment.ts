import {Platform} from 'react-native';

export function setPlatform(name: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', name);
}

export function createNativeError(code: string, message = 'Native failure') {
  return Object.assign(new Error(message), {code});
}
