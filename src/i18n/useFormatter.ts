import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {ko} from 'date-fns/locale/ko';
import {parseISO} from 'date-fns/parseISO';
import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Language, LocalDate, LocalizedText} from '../domain/types';
import type {common} from './en/common';

type DatePattern = keyof typeof common.datePatterns;

export interface Formatter {
  language: Language;
  /** Picks the current language's text from a catalog entry. */
  localize(text: LocalizedText): string;
  /** `value` is a calendar date, or an ISO instant, which is shown in the device's zone. */
  formatDate(value: LocalDate | string, pattern?: DatePattern): string;
  formatNumber(value: number): string;
  /** Keeps every digit, so that 9.9999 km never reads as 10 km. */
  formatDistance(distanceKm: number): string;
}

const dateLocales = {en: enGB, ko};

// English and Korean write numbers alike.
const numberFormat = new Intl.NumberFormat('en', {maximumFractionDigits: 10});

function createFormatter(language: Language, t: TFunction): Formatter {
  return {
    language,
    localize: text => text[language],
    formatDate: (value, pattern = 'day') =>
      format(parseISO(value), t(`common.datePatterns.${pattern}`), {
        locale: dateLocales[language],
      }),
    formatNumber: value => numberFormat.format(value),
    formatDistance: distanceKm =>
      t('common.distance', {distance: numberFormat.format(distanceKm)}),
  };
}

export function useFormatter(): Formatter {
  const {t, i18n} = useTranslation();
  const language = i18n.language as Language;
  return useMemo(() => createFormatter(language, t), [language, t]);
}
