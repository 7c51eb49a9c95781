import {
  compileTermPatterns,
  normalizeQuery,
  normalizeText,
} from './hangulPattern';
import {findQualification} from './qualifications';
import type {RecordCategoryId, RecordFields} from './types';

export type SearchableRecord = Pick<
  RecordFields,
  'categoryId' | 'title' | 'note' | 'qualificationCode'
>;

/** Not whitespace and not typeable, so that no term matches across two fields. */
const FIELD_SEPARATOR = '\0';

/** An edit replaces the record object, so an entry never becomes stale. */
const searchTextCache = new WeakMap<SearchableRecord, string>();

function buildSearchText(record: SearchableRecord): string {
  const qualification = record.qualificationCode
    ? findQualification(record.qualificationCode)
    : undefined;
  const fields = [
    record.title,
    record.note,
    qualification?.name,
    qualification?.nameEn,
  ];
  return normalizeText(fields.join(FIELD_SEPARATOR)).replace(/\s+/g, '');
}

function getSearchText(record: SearchableRecord): string {
  let searchText = searchTextCache.get(record);
  if (searchText === undefined) {
    searchText = buildSearchText(record);
    searchTextCache.set(record, searchText);
  }
  return searchText;
}

/**
 * Returns, in their original order, the `records` in `categoryId` whose title,
 * note or qualification name contains every term of `query`. A blank `query`
 * and a null `categoryId` exclude nothing.
 */
export function searchRecords<Item extends SearchableRecord>(
  records: readonly Item[],
  query: string,
  categoryId: RecordCategoryId | null = null,
): Item[] {
  const termPatterns = compileTermPatterns(normalizeQuery(query));
  return records.filter(
    record =>
      (categoryId === null || record.categoryId === categoryId) &&
      termPatterns.every(pattern => pattern.test(getSearchText(record))),
  );
}
