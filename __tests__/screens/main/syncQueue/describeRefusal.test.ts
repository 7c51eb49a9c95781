import {createI18n} from '../../../../src/i18n/createI18n';
import {describeRefusal} from '../../../../src/screens/main/syncQueue/describeRefusal';

const {t} = createI18n('en');

it.each([
  ['record_limit_reached', {}, /book is full/],
  ['validation_failed', {date: 'in_future'}, /date is in the future/],
  ['validation_failed', {title: 'too_long', note: 'too_long'}, /Title, Note/],
  ['validation_failed', {revision: 'invalid'}, /didn't accept this change/],
  ['body_too_large', {}, /didn't accept this change/],
])('explains %s with fieldErrors %j', (code, fieldErrors, expectedText) => {
  expect(describeRefusal(t, {code, fieldErrors})).toMatch(expectedText);
});
