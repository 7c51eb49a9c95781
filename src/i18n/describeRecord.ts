import type {TFunction} from 'i18next';
import {findEventType, getCategoryName} from '../domain/catalog';
import {countDaysBetween} from '../domain/dates';
import {
  findQualification,
  getQualificationName,
} from '../domain/qualifications';
import type {LocalDate, RecordFields} from '../domain/types';
import type {Formatter} from './useFormatter';

export type RecordFieldName = keyof RecordFields;

/** Returns the display text of each field, or an empty string for a field without a value. */
export function formatRecordFields(
  record: RecordFields,
  {language, localize, formatDate, formatDistance}: Formatter,
): Record<RecordFieldName, string> {
  const {qualificationCode, distanceKm} = record;
  const qualification =
    qualificationCode && findQualification(qualificationCode);
  return {
    title: record.title,
    categoryId: localize(getCategoryName(record.categoryId)),
    date: formatDate(record.date),
    qualificationCode: qualification
      ? getQualificationName(qualification, language)
      : '',
    eventTypes: record.eventTypes
      .flatMap(id => findEventType(id) ?? [])
      .map(({name}) => localize(name))
      .join(', '),
    distanceKm: distanceKm === null ? '' : formatDistance(distanceKm),
    note: record.note ?? '',
  };
}

/** Returns one line such as "Exercise · 10.4 km", after `dateText` when it is given. */
export function describeRecordDetails(
  record: RecordFields,
  formatter: Formatter,
  dateText?: string,
): string {
  const {title, categoryId, qualificationCode, distanceKm, eventTypes} =
    formatRecordFields(record, formatter);
  // A qualification's name is the default title, and is not repeated under it.
  const subject =
    qualificationCode && qualificationCode !== title
      ? qualificationCode
      : categoryId;
  return [dateText, subject, distanceKm, eventTypes]
    .filter(Boolean)
    .join(' · ');
}

/** Returns "Today", "Yesterday", or `date` in `pattern`. */
export function describeDate(
  date: LocalDate,
  today: LocalDate,
  t: TFunction,
  {formatDate}: Formatter,
  pattern: Parameters<Formatter['formatDate']>[1],
): string {
  switch (countDaysBetween(date, today)) {
    case 0:
      return t('common.today');
    case 1:
      return t('common.yesterday');
    default:
      return formatDate(date, pattern);
  }
}
