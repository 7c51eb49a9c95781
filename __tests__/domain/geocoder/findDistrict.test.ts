import fc from 'fast-check';
import {findDistrictByName} from '../../../src/domain/catalog';
import {findDistrict} from '../../../src/domain/geocoder';

const PRECISE = 10;

// The border of Jung-gu and Jongno-gu runs east to west, just north of this point.
const NEAR_BORDER = [37.5673, 126.9779] as const;
const DEEP_INSIDE_HONGCHEON = [37.75, 128.05] as const;
const OFF_HAEUNDAE_BEACH = [35.153, 129.16] as const;
const FAR_OFF_HAEUNDAE_BEACH = [35.12, 129.19] as const;

describe('a precise fix', () => {
  it.each([
    ['Seoul City Hall', 37.5663, 126.9779, '서울특별시', '중구'],
    ['Sejong', 36.48, 127.29, '세종특별자치시', '세종시'],
    ['a general ward', 37.28, 127.015, '경기도', '수원시'],
    ['the merged province', 35.16, 126.8515, '전남광주통합특별시', '서구'],
    ['the exclave Iseo-myeon', 35.83, 127.03, '전북특별자치도', '완주군'],
    ['Jeonju, next to that exclave', 35.82, 127.12, '전북특별자치도', '전주시'],
    ['Dokdo', 37.2394, 131.8695, '경상북도', '울릉군'],
    ['Marado', 33.1176, 126.2672, '제주특별자치도', '서귀포시'],
    ['Baengnyeongdo', 37.96, 124.67, '인천광역시', '옹진군'],
    ['Incheon Airport', 37.46, 126.44, '인천광역시', '영종구'],
    ['Dongincheon', 37.475, 126.632, '인천광역시', '제물포구'],
    ['north of the Ara waterway', 37.6, 126.66, '인천광역시', '검단구'],
    ['south of the Ara waterway', 37.533, 126.65, '인천광역시', '서해구'],
  ])('resolves %s', (_, latitude, longitude, province, district) => {
    expect(findDistrict(latitude, longitude, PRECISE)).toEqual({
      status: 'found',
      province,
      district,
    });
  });

  it.each([
    ['Tsushima', 34.2, 129.29],
    ['Kaesong', 37.97, 126.55],
    ['the middle of Hwaseong Lake, a hole in its district', 37.11, 126.713],
    ['Seoul with the axes swapped', 126.978, 37.5665],
    ['the North Pole', 90, 0],
  ])('is outside in %s', (_, latitude, longitude) => {
    expect(findDistrict(latitude, longitude, PRECISE).status).toBe('outside');
  });

  it('takes the nearest district within 1,000 m of the coast', () => {
    expect(findDistrict(...OFF_HAEUNDAE_BEACH, PRECISE)).toMatchObject({
      district: '해운대구',
    });
  });

  it('is outside beyond 1,000 m of the coast', () => {
    expect(findDistrict(...FAR_OFF_HAEUNDAE_BEACH, PRECISE).status).toBe(
      'outside',
    );
  });
});

describe('a coarse fix', () => {
  it('resolves deep inside a district', () => {
    expect(findDistrict(...DEEP_INSIDE_HONGCHEON, 2000)).toMatchObject({
      district: '홍천군',
    });
  });

  it('is ambiguous about 200 m from a border', () => {
    expect(findDistrict(...NEAR_BORDER, 2000)).toEqual({status: 'ambiguous'});
  });

  it('starts above an accuracy of 100 m', () => {
    const statuses = [100, 101].map(
      accuracy => findDistrict(37.5688, 126.9779, accuracy).status,
    );
    expect(statuses).toEqual(['found', 'ambiguous']);
  });

  it('resolves when its circle crosses only wards of one city', () => {
    expect(findDistrict(37.28, 127.015, 2000)).toMatchObject({
      district: '수원시',
    });
  });

  it('resolves when its circle crosses only the coastline', () => {
    expect(findDistrict(37.96, 124.67, 5000)).toMatchObject({
      district: '옹진군',
    });
  });

  it('is ambiguous at sea when its circle reaches land', () => {
    expect(findDistrict(...FAR_OFF_HAEUNDAE_BEACH, 5000).status).toBe(
      'ambiguous',
    );
  });

  it('is outside when its circle reaches no district', () => {
    expect(findDistrict(34.2, 129.29, 5000).status).toBe('outside');
  });
});

describe('invalid input', () => {
  it.each([
    [NaN, 127],
    [37, NaN],
    [Infinity, 127],
    [91, 127],
    [37.5, 127 + 360],
  ])('is outside for latitude %d and longitude %d', (latitude, longitude) => {
    expect(findDistrict(latitude, longitude, PRECISE).status).toBe('outside');
  });

  it.each([NaN, Infinity, -1])('is ambiguous for accuracy %d', accuracy => {
    expect(findDistrict(...DEEP_INSIDE_HONGCHEON, accuracy).status).toBe(
      'ambiguous',
    );
  });
});

it('returns only district names of the catalog', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 33_000, max: 38_700}),
      fc.integer({min: 125_000, max: 130_000}),
      fc.integer({min: 0, max: 20_000}),
      (latitude, longitude, accuracy) => {
        const result = findDistrict(
          latitude / 1000,
          longitude / 1000,
          accuracy,
        );
        return (
          result.status !== 'found' ||
          findDistrictByName(result.province, result.district) !== undefined
        );
      },
    ),
    {seed: 1, numRuns: 300},
  );
});
