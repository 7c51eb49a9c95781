import {createInstance, type i18n} from 'i18next';
import type {Language} from '../domain/types';
import {en} from './en';
import {ko} from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function getDeviceLanguage(): Language {
  const {locale} = Intl.DateTimeFormat().resolvedOptions();
  return locale.split('-')[0] === 'ko' ? 'ko' : 'en';
}

export function createI18n(language: Language = getDeviceLanguage()): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {en: {translation: en}, ko: {translation: ko}},
    initAsync: false,
    // Translations are rendered as native text, never as HTML.
    interpolation: {escapeValue: false},
  });
  return instance;
}
