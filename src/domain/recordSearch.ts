import {compileTermPatterns, normalizeQuery} from './hangulPattern';
import {findQualification} from './qualifications';
import type {RecordCategoryId, RecordFields} from './types';

export type SearchableRecord = Pick<
  RecordFields,
  'categoryId' | 'title' | 'note' | 'qualificationCode'
>;

// Titles and notes are saved in NFC, so they are searched as they are. An index
// would cost more on the first keystroke than it saves on all the others.
function containsTerm(record: SearchableRecord, pattern: RegExp): boolean {
  if (
    pattern.test(record.title) ||
    (record.note && pattern.test(record.note))
  ) {
    return true;
  }
  const qualification =
    record.qualificationCode && findQualification(record.qualificationCode);
  return qualification
    ? pattern.test(qualification.name) || pattern.test(qualification.nameEn)
    : false;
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
      termPatterns.every(pattern => containsTerm(record, pattern)),
  );
}
