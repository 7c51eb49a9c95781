import type {i18n as I18n} from 'i18next';
import {findAchievement} from './domain/catalog';
import type {Language} from './domain/types';
import {createI18n, getDeviceLanguage} from './i18n/createI18n';
import {
  createServices,
  type ServiceOptions,
  type Services,
} from './services/createServices';

export type AppOptions = Omit<ServiceOptions, 'formatUnlockNotification'>;

export interface AppRuntime {
  services: Services;
  i18n: I18n;
}

/** Creates the services and the translations, and applies the language and theme preferences. */
export function createAppRuntime(options: AppOptions): AppRuntime {
  const i18n = createI18n();
  const services = createServices({
    ...options,
    formatUnlockNotification(achievementId) {
      const {title, conditionText} = findAchievement(achievementId)!;
      const language = i18n.language as Language;
      return {
        title: i18n.t('common.unlockNotificationTitle', {
          title: title[language],
        }),
        body: conditionText[language],
      };
    },
  });
  services.preferences.store.subscribe((preferences, previousPreferences) => {
    if (preferences.theme !== previousPreferences.theme) {
      options.adapters.appearance.setTheme(preferences.theme);
    }
    const language =
      preferences.language === 'system'
        ? getDeviceLanguage()
        : preferences.language;
    if (language !== i18n.language) {
      void i18n.changeLanguage(language);
    }
  });
  return {services, i18n};
}
