import orderBy from 'lodash-es/orderBy';
import {
  findDistrictByName,
  findProvince,
  provinces,
  type District,
  type Province,
} from '../../../domain/catalog';
import type {LocalDate, Visit} from '../../../domain/types';

export interface DistrictVisit {
  district: District;
  firstVisitedOn: LocalDate;
}

export interface ProvinceProgress {
  province: Province;
  /** Newest first. */
  districtVisits: DistrictVisit[];
  remainingDistricts: District[];
}

/** Returns the visited provinces, most recently extended first, then the others in catalog order. */
export function groupVisitsByProvince(
  visits: readonly Visit[],
): ProvinceProgress[] {
  const newestFirst = orderBy(
    visits,
    ['firstVisitedOn', 'province', 'district'],
    ['desc', 'asc', 'asc'],
  );
  const orderedNames = [
    ...new Set([
      ...newestFirst.map(({province}) => province),
      ...provinces.map(({name}) => name.ko),
    ]),
  ];
  return orderedNames
    .flatMap(name => findProvince(name) ?? [])
    .map(province => getProvinceProgress(province, newestFirst));
}

/** `districtVisits` keeps the order of `visits`, and omits a district that the catalog lacks. */
export function getProvinceProgress(
  province: Province,
  visits: readonly Visit[],
): ProvinceProgress {
  const districtVisits = visits
    .filter(visit => visit.province === province.name.ko)
    .flatMap(visit => {
      const district = findDistrictByName(visit.province, visit.district);
      return district ? {district, firstVisitedOn: visit.firstVisitedOn} : [];
    });
  const visitedDistricts = new Set(
    districtVisits.map(({district}) => district),
  );
  return {
    province,
    districtVisits,
    remainingDistricts: province.districts.filter(
      district => !visitedDistricts.has(district),
    ),
  };
}
