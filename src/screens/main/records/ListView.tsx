import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingAddButton} from '../../../components/FloatingAddButton';
import {NoRecords} from '../../../components/records/NoRecords';
import type {LocalRecord} from '../../../services/records/RecordIndex';
import {MonthlyRecordList} from './MonthlyRecordList';

export const ListView = memo(function ListView({
  records,
}: {
  records: readonly LocalRecord[];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <MonthlyRecordList records={records} emptyContent={<NoRecords />} />
      <FloatingAddButton
        label={t('records.add')}
        onPress={() => navigation.navigate('NewRecord')}
      />
    </>
  );
});
