import {useCallback, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../../context/useToday';
import type {LocalDate} from '../../../domain/types';
import {describeDate} from '../../../i18n/describeRecord';
import {useFormatter} from '../../../i18n/useFormatter';
import type {LocalRecord} from '../../../services/records/RecordIndex';
import {groupRecordsByMonth} from './groupRecordsByMonth';
import {RecordList, type RecordListProps} from './RecordList';

interface MonthlyRecordListProps extends Pick<
  RecordListProps,
  'header' | 'emptyContent' | 'filterKey'
> {
  records: readonly LocalRecord[];
}

export function MonthlyRecordList({
  records,
  ...listProps
}: MonthlyRecordListProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const sections = useMemo(
    () =>
      groupRecordsByMonth(records).map(group => ({
        key: group.month,
        data: group.records,
      })),
    [records],
  );
  const formatRowDate = useCallback(
    (date: LocalDate) => describeDate(date, today, t, formatter, 'dayOfYear'),
    [today, t, formatter],
  );
  return (
    <RecordList
      sections={sections}
      formatSectionTitle={month => formatter.formatDate(`${month}-01`, 'month')}
      formatRowDate={formatRowDate}
      {...listProps}
    />
  );
}
