import {createI18n} from '../../src/i18n/createI18n';
import {describeDistrict} from '../../src/i18n/describeDistrict';

const {t} = createI18n('ko');

it('names a district with its province', () => {
  expect(
    describeDistrict(t, 'ko', {province: '서울특별시', district: '마포구'}),
  ).toBe('서울특별시 마포구');
});

it('names the only district of a province alone', () => {
  expect(
    describeDistrict(t, 'ko', {province: '세종특별자치시', district: '세종시'}),
  ).toBe('세종시');
});
