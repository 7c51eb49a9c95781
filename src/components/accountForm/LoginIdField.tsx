import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  MAX_LOGIN_ID_LENGTH,
  MIN_LOGIN_ID_LENGTH,
  parseLoginId,
} from '../../domain/validation';
import {CredentialField, type FieldBinding} from './CredentialField';

const lengthLimits = {min: MIN_LOGIN_ID_LENGTH, max: MAX_LOGIN_ID_LENGTH};

/** Returns the ID to send for the field's `text`, which the field has validated. */
export function normalizeLoginId(text: string): string {
  const result = parseLoginId(text);
  return result.isValid ? result.value : text;
}

export function LoginIdField<Values extends FieldValues>({
  isNew = false,
  ...binding
}: FieldBinding<Values> & {isNew?: boolean}): ReactElement {
  const {t} = useTranslation();
  return (
    <CredentialField
      {...binding}
      label={t('auth.loginId.label')}
      hint={isNew ? t('auth.loginId.hint', lengthLimits) : undefined}
      findError={text => {
        const result = parseLoginId(text);
        return result.isValid
          ? undefined
          : t(`auth.loginId.errors.${result.error}`, lengthLimits);
      }}
      autoComplete="username"
      keyboardType="ascii-capable"
    />
  );
}
