import type {Visit} from '../../../../src/domain/types';
import {groupVisitsByProvince} from '../../../../src/screens/main/regions/provinceProgress';

function createVisit(
  province: string,
  district: string,
  firstVisitedOn: string,
): Visit {
  return {id: district, province, district, firstVisitedOn, source: 'auto'};
}

const visits = [
  createVisit('서울특별시', '중구', '2026-03-01'),
  createVisit('서울특별시', '종로구', '2026-05-01'),
  createVisit('서울특별시', '마포구', '2026-05-01'),
  createVisit('부산광역시', '동구', '2026-07-01'),
];

it('orders the visited provinces by their latest visit, before the others', () => {
  const names = groupVisitsByProvince(visits).map(
    ({province}) => province.name.en,
  );

  expect(names.slice(0, 3)).toEqual(['Busan', 'Seoul', 'Jeonnam-Gwangju']);
  expect(names).toHaveLength(16);
});

it('orders districts newest first, and by name within one date', () => {
  const [, seoul] = groupVisitsByProvince(visits);

  expect(seoul!.districtVisits.map(({district}) => district.district)).toEqual([
    '마포구',
    '종로구',
    '중구',
  ]);
});

it('does not count a district of the same name in another province', () => {
  const [busan] = groupVisitsByProvince(visits);

  expect(busan!.remainingDistricts.map(({district}) => district)).toContain(
    '중구',
  );
});

it('omits a district that the catalog lacks', () => {
  const progressList = groupVisitsByProvince([
    createVisit('인천광역시', '서구', '2026-01-01'),
    createVisit('광주광역시', '서구', '2026-01-01'),
  ]);

  expect(progressList.flatMap(({districtVisits}) => districtVisits)).toEqual(
    [],
  );
});
