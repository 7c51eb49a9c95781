import countBy from 'lodash-es/countBy';
import {
  achievements,
  districts,
  eventTypes,
  findDistrictByName,
  findEventType,
  findProvince,
  listEventTypes,
  provinces,
  recordCategories,
} from '../../src/domain/catalog';
import {
  findQualification,
  qualifications,
} from '../../src/domain/qualifications';

const rules = achievements.map(({rule}) => rule);

describe('catalog', () => {
  it('has 12 region, 32 record and 15 cumulative achievements', () => {
    expect(countBy(achievements, 'type')).toEqual({
      region: 12,
      record: 32,
      cumulative: 15,
    });
  });

  it('has a distinct ID for each achievement', () => {
    expect(new Set(achievements.map(({id}) => id)).size).toBe(59);
  });

  it('uses only the three tiers', () => {
    expect(new Set(achievements.map(({tier}) => tier))).toEqual(
      new Set(['bronze', 'silver', 'gold']),
    );
  });

  it('takes records in five categories', () => {
    expect(recordCategories.map(({id}) => id)).toEqual([
      'qualification',
      'exercise',
      'learning',
      'travel',
      'everyday',
    ]);
  });

  it('lists every event type under a record category', () => {
    expect(recordCategories.flatMap(({id}) => listEventTypes(id))).toEqual(
      eventTypes,
    );
  });

  it('pairs each event type rule with the category of that event type', () => {
    const eventTypeRules = rules.filter(rule => rule.eventType);

    expect(
      eventTypeRules.map(rule => findEventType(rule.eventType).categoryId),
    ).toEqual(eventTypeRules.map(rule => rule.categoryId));
  });

  it('uses grades only in qualification rules', () => {
    const categoryIds = rules
      .filter(rule => rule.grades)
      .map(rule => rule.categoryId);

    expect(new Set(categoryIds)).toEqual(new Set(['qualification']));
  });

  it('names only grades that a qualification has', () => {
    expect(qualifications.map(({grade}) => grade)).toEqual(
      expect.arrayContaining(rules.flatMap(rule => rule.grades ?? [])),
    );
  });

  it('has 613 distinct qualification codes', () => {
    expect(new Set(qualifications.map(({code}) => code)).size).toBe(613);
  });

  it('finds a qualification by a code with leading zeros', () => {
    expect(findQualification('0011').name).toBe('용접기술사');
  });

  it('groups 230 districts into 16 provinces', () => {
    expect([districts.length, provinces.length]).toEqual([230, 16]);
    expect(findProvince('서울특별시').districts).toHaveLength(25);
  });

  it('distinguishes districts of the same name by province', () => {
    expect(findDistrictByName('부산광역시', '중구').provinceEn).toBe('Busan');
  });

  it('finds no district under another province', () => {
    expect(findDistrictByName('부산광역시', '종로구')).toBeUndefined();
  });
});
