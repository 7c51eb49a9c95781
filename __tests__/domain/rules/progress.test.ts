import {findAchievement, findProvince} from '../../../src/domain/catalog';
import {
  getProgress,
  listAllClearRequirements,
  summarizeActivity,
} from '../../../src/domain/rules';
import {buildRecord, buildVisit, TODAY} from '../../support/builders';

function getProgressOf(id, {records = [], visits = [], unlockedIds = []}) {
  return getProgress(
    findAchievement(id),
    summarizeActivity(records, visits),
    new Set(unlockedIds),
    TODAY,
  );
}

describe('getProgress', () => {
  it('counts records towards a total', () => {
    const records = Array(23).fill(buildRecord());

    expect(getProgressOf('records_50', {records})).toEqual({
      current: 23,
      target: 50,
    });
  });

  it('caps the current value at the target', () => {
    const records = Array(23).fill(buildRecord());

    expect(getProgressOf('records_10', {records})).toEqual({
      current: 10,
      target: 10,
    });
  });

  it('reports the longest distance unrounded', () => {
    const records = [3, 9.9999, 5].map(distanceKm =>
      buildRecord({categoryId: 'exercise', distanceKm}),
    );

    expect(getProgressOf('exercise_10km', {records})).toEqual({
      current: 9.9999,
      target: 10,
    });
  });

  it('counts a repeated visit once', () => {
    const visits = [buildVisit(), buildVisit()];

    expect(getProgressOf('districts_5', {visits}).current).toBe(1);
  });

  it('follows the eligible province that is nearest to completion', () => {
    const visits = [
      ...findProvince('서울특별시').districts.slice(0, 10),
      ...findProvince('대전광역시').districts.slice(0, 3),
      ...findProvince('제주특별자치도').districts,
    ];

    expect(getProgressOf('province_complete_any', {visits})).toEqual({
      current: 3,
      target: 5,
    });
  });

  it('targets the smallest eligible province before any visit', () => {
    expect(getProgressOf('province_complete_any', {})).toEqual({
      current: 0,
      target: 5,
    });
  });

  it('counts only required entries towards an all-clear', () => {
    const unlockedIds = ['first_record', 'records_10', 'travel_1'];

    expect(getProgressOf('everyday_all_clear', {unlockedIds})).toEqual({
      current: 1,
      target: 7,
    });
  });
});

describe('listAllClearRequirements', () => {
  it.each([
    'region',
    'qualification',
    'exercise',
    'learning',
    'travel',
    'everyday',
  ])('lists as many %s entries as the condition text states', categoryId => {
    expect(
      findAchievement(`${categoryId}_all_clear`).conditionText.en,
    ).toContain(` ${listAllClearRequirements(categoryId).length} `);
  });
});
