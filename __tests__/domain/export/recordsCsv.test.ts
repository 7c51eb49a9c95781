import Papa from 'papaparse';
import {createRecordsCsv} from '../../../src/domain/export';
import {buildRecord} from '../../support/builders';

const now = new Date(2027, 0, 10, 12);

function exportRecords(overridesList, language = 'en') {
  const records = overridesList.map(overrides =>
    buildRecord({syncState: 'synced', ...overrides}),
  );
  return createRecordsCsv(records, language, now);
}

function exportRows(overridesList, language) {
  const {content} = exportRecords(overridesList, language);
  return Papa.parse(content, {header: true, skipEmptyLines: true}).data;
}

describe('createRecordsCsv', () => {
  it('names the file after the local date', () => {
    expect(exportRecords([])).toMatchObject({
      name: 'dotory-records-2027-01-10.csv',
      mimeType: 'text/csv',
    });
  });

  it('starts with a UTF-8 byte order mark', () => {
    expect([...Buffer.from(exportRecords([]).content).subarray(0, 3)]).toEqual([
      0xef, 0xbb, 0xbf,
    ]);
  });

  it('ends every row with CRLF', () => {
    expect(exportRecords([{}]).content.match(/\r?\n/g)).toEqual([
      '\r\n',
      '\r\n',
    ]);
  });

  it('writes headers and names in Korean', () => {
    const record = {
      categoryId: 'travel',
      title: '강릉 🎉',
      distanceKm: 420.5,
      eventTypes: ['soloTrip', 'camping'],
    };

    expect(exportRows([record], 'ko')).toEqual([
      {
        날짜: '2027-01-10',
        카테고리: '여행',
        제목: '강릉 🎉',
        메모: '',
        '거리(km)': '420.5',
        자격증: '',
        종류: '혼자 여행, 캠핑',
        '동기화 상태': '동기화됨',
      },
    ]);
  });

  it('writes the name of a qualification', () => {
    const [row] = exportRows([
      {categoryId: 'qualification', qualificationCode: '0011'},
    ]);

    expect(row.Qualification).toBe('Professional Engineer Welding');
  });

  it('includes unsent records', () => {
    const rows = exportRows([{syncState: 'pending'}, {syncState: 'failed'}]);

    expect(rows.map(row => row['Sync state'])).toEqual(['Pending', 'Failed']);
  });

  it('sorts the oldest record first', () => {
    const rows = exportRows([{date: '2027-01-02'}, {date: '2016-05-05'}]);

    expect(rows.map(row => row.Date)).toEqual(['2016-05-05', '2027-01-02']);
  });

  it.each(['a, "b"; c', 'first\nsecond', 'a=1', '1+1'])(
    'keeps %j unchanged',
    note => {
      expect(exportRows([{note}])[0].Note).toBe(note);
    },
  );

  it.each([
    '=1+1',
    '+1',
    '-1',
    '@SUM(A1)',
    '=1+1\nsecond line',
    ' =1+1',
    '\u3000=1',
    '\t1',
    '＝1+1',
    '＋1',
    '－1',
    '＠A1',
  ])('keeps the formula %j as text', text => {
    expect(exportRows([{title: text, note: text}])).toMatchObject([
      {Title: `'${text}`, Note: `'${text}`},
    ]);
  });
});
