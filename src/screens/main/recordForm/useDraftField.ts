import type {ParseKeys} from 'i18next';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  MAX_DISTANCE_DECIMAL_COUNT,
  MAX_DISTANCE_KM,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  type RecordDraft,
} from '../../../domain/validation';
import type {DraftForm} from './useRecordForm';

export type DraftControl = DraftForm['control'];

interface DraftField<Value> {
  label: string;
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

const limits = {
  maxTitleLength: MAX_TITLE_LENGTH,
  maxNoteLength: MAX_NOTE_LENGTH,
  maxDistanceKm: MAX_DISTANCE_KM,
  maxDecimalCount: MAX_DISTANCE_DECIMAL_COUNT,
};

/** One field of the draft, with its label and error in the user's language. */
export function useDraftField<Name extends keyof RecordDraft>(
  control: DraftControl,
  name: Name,
): DraftField<RecordDraft[Name]> {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const fieldName: keyof RecordDraft = name;
  const errorKey = `recordForm.errors.${name}.${fieldState.error?.type}`;
  return {
    label: t(`recordForm.labels.${fieldName}`),
    value: field.value as RecordDraft[Name],
    error: fieldState.error && t(errorKey as ParseKeys, limits),
    onChange: field.onChange,
  };
}
