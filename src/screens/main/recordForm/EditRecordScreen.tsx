import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {useAccount} from '../../../context/useAccount';
import {useToday} from '../../../context/useToday';
import type {LifeRecord} from '../../../domain/types';
import type {StackScreenProps} from '../../../navigation/types';
import {getRecordFields} from '../../../services/records/getRecordFields';
import {EditNotice} from './EditNotice';
import {RecordFormScreen} from './RecordFormScreen';
import {useRecordEdit} from './useRecordEdit';
import {useRecordForm} from './useRecordForm';

type EditRecordScreenProps = StackScreenProps<'EditRecord'>;

export function EditRecordScreen({
  navigation,
  route,
}: EditRecordScreenProps): ReactElement {
  const {t} = useTranslation();
  const {data} = useAccount();
  const [openedRecord] = useState(() => data.findRecord(route.params.recordId));
  if (openedRecord) {
    return <RecordEditor openedRecord={openedRecord} />;
  }
  return (
    <Screen header={{title: t('recordForm.editTitle')}}>
      <EmptyState
        scene="sceneSearch"
        message={t('recordForm.missing')}
        action={{label: t('common.ok'), onPress: navigation.goBack}}
      />
    </Screen>
  );
}

function RecordEditor({
  openedRecord,
}: {
  openedRecord: LifeRecord;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<EditRecordScreenProps['navigation']>();
  const today = useToday();
  const {records} = useAccount();
  const {status, writeRecord} = useRecordEdit(openedRecord);
  const form = useRecordForm({
    initialFields: openedRecord,
    storedDate: openedRecord.date,
    writeRecord,
  });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isDeleted = status.kind === 'deleted';

  function logAgain(): void {
    navigation.replace('NewRecord', {
      initialFields: {
        ...getRecordFields(openedRecord),
        date: today,
        note: null,
      },
    });
  }

  function deleteRecord(): void {
    setIsConfirmingDelete(false);
    form.writeAndClose(
      () => records.delete(openedRecord),
      t('records.delete.done'),
    );
  }

  return (
    <>
      <RecordFormScreen
        form={form}
        recordId={openedRecord.id}
        header={{
          title: t('recordForm.editTitle'),
          accessory: !isDeleted && (
            <IconButton
              icon="trash"
              color="error"
              label={t('recordForm.deleteRecord')}
              onPress={() => setIsConfirmingDelete(true)}
            />
          ),
        }}
        notice={
          // The form's own write also changes or removes the record.
          !form.isWriting && (
            <EditNotice
              status={status}
              onOpenSyncQueue={() =>
                navigation.navigate(
                  'SyncQueue',
                  {recordId: openedRecord.id},
                  {pop: true},
                )
              }
              onReload={() =>
                navigation.replace('EditRecord', {recordId: openedRecord.id})
              }
            />
          )
        }
        saveLabel={t(
          isDeleted && !form.isWriting
            ? 'recordForm.saveAsNew'
            : 'recordForm.save',
        )}
        secondaryAction={
          isDeleted
            ? undefined
            : {
                label: t('recordForm.logAgain'),
                onPress: logAgain,
              }
        }
      />
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('records.delete.title')}
          message={t('records.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteRecord}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
