import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {SelectField} from '../../../components/SelectField';
import {useToast} from '../../../components/Toast';
import {
  findQualification,
  getQualificationName,
} from '../../../domain/qualifications';
import type {RecordDraft} from '../../../domain/validation';
import {useFormatter} from '../../../i18n/useFormatter';
import {chooseQualification, moveToLearning} from './qualificationChoice';
import {QualificationPicker} from './QualificationPicker';
import {useDraftField} from './useDraftField';
import type {DraftForm} from './useRecordForm';

export function QualificationField({
  draftForm: {control, getFieldState, getValues, setValue},
}: {
  draftForm: DraftForm;
}): ReactElement {
  const {t} = useTranslation();
  const {language} = useFormatter();
  const showToast = useToast();
  const {label, value, error} = useDraftField(control, 'qualificationCode');
  const [isOpen, setIsOpen] = useState(false);
  const selected = findQualification(value ?? '');

  function applyChanges(changes: Partial<RecordDraft>): void {
    setIsOpen(false);
    for (const name of Object.keys(changes) as (keyof RecordDraft)[]) {
      setValue(name, changes[name]!, {
        shouldDirty: true,
        shouldValidate: getFieldState(name).invalid,
      });
    }
  }

  return (
    <>
      <SelectField
        label={label}
        error={error}
        valueText={selected && getQualificationName(selected, language)}
        placeholder={t('recordForm.qualificationPlaceholder')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <QualificationPicker
          selectedCode={value}
          onSelect={qualification =>
            applyChanges(
              chooseQualification(getValues(), qualification, language),
            )
          }
          onMoveToLearning={query => {
            applyChanges(moveToLearning(getValues(), query));
            showToast(t('recordForm.picker.moved'));
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
