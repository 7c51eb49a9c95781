import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../../context/useAccount';
import type {StackScreenProps} from '../../../navigation/types';
import {RecordFormScreen} from './RecordFormScreen';
import {useRecordForm} from './useRecordForm';

export function NewRecordScreen({
  route,
}: StackScreenProps<'NewRecord'>): ReactElement {
  const {t} = useTranslation();
  const {records} = useAccount();
  const form = useRecordForm({
    initialFields: route.params?.initialFields,
    writeRecord: fields => records.create(fields),
  });
  return (
    <RecordFormScreen
      form={form}
      header={{title: t('recordForm.newTitle')}}
      saveLabel={t('recordForm.save')}
      secondaryAction={{
        label: t('recordForm.saveAndAddAnother'),
        isDisabled: form.isCleared,
        onPress: form.saveAndClear,
      }}
    />
  );
}
