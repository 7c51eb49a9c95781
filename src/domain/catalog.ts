import achievementCatalog from '../../catalog/achievements.json';
import districtRows from '../../catalog/districts.json';
import type {
  AchievementType,
  CategoryId,
  LocalizedText,
  RecordCategoryId,
} from './types';

export interface Category<Id extends CategoryId = CategoryId> {
  id: Id;
  order: number;
  name: LocalizedText;
}

export interface EventType {
  id: string;
  categoryId: RecordCategoryId;
  name: LocalizedText;
}

export type Rule =
  | {
      kind: 'recordCount';
      minCount: number;
      categoryId?: RecordCategoryId;
      eventType?: string;
      grades?: string[];
    }
  | {
      kind: 'recordDistance';
      categoryId: RecordCategoryId;
      minDistanceKm: number;
    }
  | {kind: 'districtCount'; minCount: number}
  | {kind: 'provinceCount'; minCount: number}
  | {kind: 'provinceComplete'; province?: string; minDistrictCount?: number}
  | {kind: 'streak'; minDayCount: number}
  | {kind: 'categoryAllClear'; categoryId: CategoryId};

export type RuleOfKind<Kind extends Rule['kind']> = Extract<Rule, {kind: Kind}>;

export type Tier = 'bronze' | 'silver' | 'gold';

export interface Achievement {
  id: string;
  categoryId: CategoryId;
  type: AchievementType;
  tier: Tier;
  rule: Rule;
  title: LocalizedText;
  conditionText: LocalizedText;
  badgeAsset: string;
}

/** `province` and `district` are the Korean names that the API uses. */
export interface District {
  code: string;
  province: string;
  district: string;
  provinceEn: string;
  districtEn: string;
}

export interface Province {
  /** `name.ko` is the name that the API uses. */
  name: LocalizedText;
  districts: District[];
}

/** Returns a constant-time lookup of `rows` by the key that `getKey` gives. */
export function createLookup<Row>(
  rows: readonly Row[],
  getKey: (row: Row) => string,
): (key: string) => Row | undefined {
  const rowsByKey = new Map(rows.map(row => [getKey(row), row]));
  return key => rowsByKey.get(key);
}

// TypeScript widens JSON strings to `string`; the catalog tests check the unions.
export const categories = achievementCatalog.categories as readonly Category[];
export const eventTypes = achievementCatalog.eventTypes as readonly EventType[];
export const achievements =
  achievementCatalog.achievements as readonly Achievement[];
export const districts: readonly District[] = districtRows;

export const recordCategories = categories.filter(
  (category): category is Category<RecordCategoryId> =>
    category.id !== 'region',
);

export const provinces: readonly Province[] = groupByProvince(districts);

export const findCategory = createLookup(categories, ({id}) => id);
export const findEventType = createLookup(eventTypes, ({id}) => id);
export const findAchievement = createLookup(achievements, ({id}) => id);
export const findDistrictByCode = createLookup(districts, ({code}) => code);
export const findProvince = createLookup(provinces, ({name}) => name.ko);

export function getCategoryName(categoryId: CategoryId): LocalizedText {
  return findCategory(categoryId)!.name;
}

export function findDistrictByName(
  provinceName: string,
  districtName: string,
): District | undefined {
  return findProvince(provinceName)?.districts.find(
    ({district}) => district === districtName,
  );
}

export function listEventTypes(categoryId: CategoryId): EventType[] {
  return eventTypes.filter(eventType => eventType.categoryId === categoryId);
}

export function listAchievements(categoryId: CategoryId): Achievement[] {
  return achievements.filter(
    achievement => achievement.categoryId === categoryId,
  );
}

/** Returns an object with a value from `createValue` for each record category. */
export function mapRecordCategories<Value>(
  createValue: (categoryId: RecordCategoryId) => Value,
): Record<RecordCategoryId, Value> {
  return Object.fromEntries(
    recordCategories.map(({id}) => [id, createValue(id)]),
  ) as Record<RecordCategoryId, Value>;
}

function groupByProvince(rows: readonly District[]): Province[] {
  const provincesByName = new Map<string, Province>();
  for (const row of rows) {
    const province = provincesByName.get(row.province) ?? {
      name: {ko: row.province, en: row.provinceEn},
      districts: [],
    };
    province.districts.push(row);
    provincesByName.set(row.province, province);
  }
  return [...provincesByName.values()];
}
