import type {TFunction} from 'i18next';
import {sync} from '../../../i18n/en/sync';
import type {RefusedItem} from '../../../services/outbox/syncQueueItems';

function hasLabel(field: string): field is keyof typeof sync.fields {
  return Object.hasOwn(sync.fields, field);
}

/** Returns the user's text for the server's refusal of a write. */
export function describeRefusal(
  t: TFunction,
  {code, fieldErrors}: Pick<RefusedItem, 'code' | 'fieldErrors'>,
): string {
  if (code === 'record_limit_reached') {
    return t('errors.byCode.record_limit_reached');
  }
  if (fieldErrors.date === 'in_future') {
    return t('sync.refused.futureDate');
  }
  const labels = Object.keys(fieldErrors)
    .filter(hasLabel)
    .map(field => t(`sync.fields.${field}`));
  return labels.length > 0
    ? t('sync.refused.fields', {fields: labels.join(', ')})
    : t('sync.refused.unknown');
}
