import {searchRecords} from '../../src/domain/recordSearch';

const createRecord = fields => ({
  categoryId: 'everyday',
  note: null,
  qualificationCode: null,
  ...fields,
});

const run = createRecord({
  categoryId: 'exercise',
  title: '한강에서 달리기',
  note: 'First Half Marathon',
});
const picnic = createRecord({title: '한강 소풍'});
const exam = createRecord({
  categoryId: 'qualification',
  title: '드디어 합격',
  qualificationCode: '1320',
});
const records = [run, picnic, exam];

it.each([
  ['part of a title', '달리기', run],
  ['part of a note, in any case', 'half MARA', run],
  ['a Korean qualification name', '정보처리', exam],
  ['an English qualification name', 'information processing', exam],
  ['a query without the spaces of the title', '드디어합격', exam],
  ['a query with spaces that the title lacks', ' 달 리 기 ', run],
  ['terms in any order and in different fields', 'marathon 한강', run],
  ['a query pasted as NFD', '합격'.normalize('NFD'), exam],
  ['a half-typed last syllable', '솦', picnic],
  ['initial consonants', 'ㄷㄹㄱ', run],
])('finds a record by %s', (_, query, expectedRecord) => {
  expect(searchRecords(records, query)).toEqual([expectedRecord]);
});

it.each([
  ['an abbreviation', '정처기'],
  ['a term that spans two fields', '달리기first'],
  ['only some of the terms', '한강 수영'],
  ['an absent note', 'null'],
])('does not match %s', (_, query) => {
  expect(searchRecords(records, query)).toEqual([]);
});

it('keeps the order of the records', () => {
  expect(searchRecords([picnic, run], '한강')).toEqual([picnic, run]);
});

it('returns every record for a blank query', () => {
  expect(searchRecords(records, '  ')).toEqual(records);
});

it('filters by category alone', () => {
  expect(searchRecords(records, '', 'qualification')).toEqual([exam]);
});

it('combines a query with a category', () => {
  expect(searchRecords(records, '한강', 'everyday')).toEqual([picnic]);
});

it('finds a record by its whole pasted note, past the query length limit', () => {
  const record = createRecord({title: '일기', note: '가🎉'.repeat(200)});
  expect(searchRecords([record], record.note)).toEqual([record]);
});
