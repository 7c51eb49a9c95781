import {listKeystrokes} from '../../dev/listKeystrokes';
import {qualifications} from '../../src/domain/qualifications';
import {searchQualifications} from '../../src/domain/qualificationSearch';
import modelLabelledQueries from '../fixtures/qualificationQueries.json';

const searchCodes = query => searchQualifications(query).map(({code}) => code);

describe('the model-labelled queries', () => {
  it.each(modelLabelledQueries.filter(row => row.expectedCodes.length > 0))(
    '"$query" has its expected codes in the first 10 results',
    ({query, expectedCodes}) => {
      expect(searchCodes(query).slice(0, 10)).toEqual(
        expect.arrayContaining(expectedCodes),
      );
    },
  );

  it.each(modelLabelledQueries.filter(row => row.expectedFirstCode))(
    '"$query" ranks $expectedFirstCode first',
    ({query, expectedFirstCode}) => {
      expect(searchCodes(query)[0]).toBe(expectedFirstCode);
    },
  );

  it.each(modelLabelledQueries.filter(row => row.expectedCodes.length === 0))(
    '"$query" has no results',
    ({query}) => {
      expect(searchCodes(query)).toEqual([]);
    },
  );
});

it.each([
  ['산안기', '산업안전기사'],
  ['전산기', '전기산업기사'],
  ['감평사', '감정평가사'],
  ['직상사2급', '직업상담사2급'],
  ['소방기사', '소방설비기사(기계분야)'],
  ['소방전기기사', '소방설비기사(전기분야)'],
  ['냉동기사', '공조냉동기계기사'],
  ['태양광기사', '신재생에너지발전설비기사(태양광)'],
  ['피부미용사', '미용사(피부)'],
  ['청소년지도사2급', '2급 청소년지도사'],
  ['기능사 한식', '한식조리기능사'],
  ['지게차 자격증', '지게차운전기능사'],
  ['포크레인', '굴착기운전기능사'],
  ['문화재수리기술자 단청', '국가유산수리기술자(단청)'],
  ['information processing engineer', '정보처리기사'],
  ['electrician', '전기기사'],
  ['engineer noise and vibration', '소음진동기사'],
])('ranks "%s" as %s', (query, expectedName) => {
  expect(searchQualifications(query)[0]?.name).toBe(expectedName);
});

it.each(['간호사', '한국사', '요양보호사', '전산회계', 'TOEIC', '🎉', '[\\'])(
  'has no results for "%s", which is not in the catalog',
  query => {
    expect(searchQualifications(query)).toEqual([]);
  },
);

it.each(['', '  '])('lists the whole catalog for "%s"', query => {
  expect(searchQualifications(query)).toEqual(qualifications);
});

it.each(['name', 'nameEn'])('ranks every exact %s first', field => {
  const misrankedNames = qualifications
    .map(qualification => qualification[field])
    .filter(name => searchQualifications(name)[0]?.[field] !== name);
  expect(misrankedNames).toEqual([]);
});

it('keeps a qualification in the results at every keystroke of its name', () => {
  const failedQueries = qualifications
    .filter((_, index) => index % 10 === 0)
    .flatMap(qualification =>
      listKeystrokes(qualification.name).filter(
        query => !searchQualifications(query).includes(qualification),
      ),
    );
  expect(failedQueries).toEqual([]);
});

it.each(['정처산기', '냉동기사', '소방 전기', '지게차 자격증', '한식자격증'])(
  'has results at every keystroke of "%s"',
  text => {
    const failedQueries = listKeystrokes(text).filter(
      query => searchQualifications(query).length === 0,
    );
    expect(failedQueries).toEqual([]);
  },
);

it('lists a qualification once when several of its names match', () => {
  const codes = searchCodes('굴');
  expect(codes).toEqual([...new Set(codes)]);
});

it('has no results for a pasted page of text', () => {
  expect(searchQualifications('ㄱ각'.repeat(50_000))).toEqual([]);
});
