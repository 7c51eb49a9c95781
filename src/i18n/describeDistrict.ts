import type {TFunction} from 'i18next';
import {
  findDistrictByName,
  findProvince,
  type District,
} from '../domain/catalog';
import type {Language, LocalizedText, Visit} from '../domain/types';

export function getDistrictName(district: District): LocalizedText {
  return {ko: district.district, en: district.districtEn};
}

/** Returns the district with its province. A district that the catalog lacks keeps its Korean name. */
export function describeDistrict(
  t: TFunction,
  language: Language,
  visit: Pick<Visit, 'province' | 'district'>,
): string {
  const row = findDistrictByName(visit.province, visit.district);
  const {province, district} =
    row && language === 'en'
      ? {province: row.provinceEn, district: row.districtEn}
      : visit;
  // Sejong is both a province and its only district.
  return findProvince(visit.province)?.districts.length === 1
    ? district
    : t('regions.districtInProvince', {province, district});
}
