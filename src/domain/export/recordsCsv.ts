import Papa from 'papaparse';
import {findEventType, getCategoryName} from '../catalog';
import {toLocalDate} from '../dates';
import {findQualification, getQualificationName} from '../qualifications';
import type {Language, LocalizedText} from '../types';
import {
  type ExportFile,
  type SnapshotRecord,
  sortRecordsForExport,
} from './snapshot';

interface Column {
  header: LocalizedText;
  getValue(record: SnapshotRecord, language: Language): string | number | null;
}

// Papa Parse's default pattern misses multi-line cells, leading whitespace and
// the full-width signs that East Asian editions of Excel also evaluate.
const FORMULA_PREFIX = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

const syncStateNames: Record<SnapshotRecord['syncState'], LocalizedText> = {
  synced: {en: 'Synced', ko: '동기화됨'},
  pending: {en: 'Pending', ko: '대기 중'},
  failed: {en: 'Failed', ko: '실패'},
};

const columns: Column[] = [
  {header: {en: 'Date', ko: '날짜'}, getValue: ({date}) => date},
  {
    header: {en: 'Category', ko: '카테고리'},
    getValue: ({categoryId}, language) => getCategoryName(categoryId)[language],
  },
  {header: {en: 'Title', ko: '제목'}, getValue: ({title}) => title},
  {header: {en: 'Note', ko: '메모'}, getValue: ({note}) => note},
  {
    header: {en: 'Distance (km)', ko: '거리(km)'},
    getValue: ({distanceKm}) => distanceKm,
  },
  {
    header: {en: 'Qualification', ko: '자격증'},
    getValue: ({qualificationCode}, language) => {
      const qualification = findQualification(qualificationCode ?? '');
      return qualification
        ? getQualificationName(qualification, language)
        : qualificationCode;
    },
  },
  {
    header: {en: 'Kind', ko: '종류'},
    getValue: ({eventTypes}, language) =>
      eventTypes.map(id => findEventType(id)?.name[language] ?? id).join(', '),
  },
  {
    header: {en: 'Sync state', ko: '동기화 상태'},
    getValue: ({syncState}, language) => syncStateNames[syncState][language],
  },
];

export function createRecordsCsv(
  records: readonly SnapshotRecord[],
  language: Language,
  now: Date,
): ExportFile {
  const rows = [
    columns.map(({header}) => header[language]),
    ...sortRecordsForExport(records).map(record =>
      columns.map(column => column.getValue(record, language)),
    ),
  ];
  const csv = Papa.unparse(rows, {
    newline: '\r\n',
    // Quoting keeps text in one cell for importers that also split on `;` or tab.
    quotes: true,
    escapeFormulae: FORMULA_PREFIX,
  });
  return {
    name: `dotory-records-${toLocalDate(now)}.csv`,
    mimeType: 'text/csv',
    // Without a byte order mark, Korean Excel decodes the file as CP949.
    content: `${Papa.BYTE_ORDER_MARK}${csv}\r\n`,
  };
}
