import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  findCurrentPasswordError,
  findNewPasswordError,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../domain/validation';
import {IconButton} from '../IconButton';
import {CredentialField, type FieldBinding} from './CredentialField';

const lengthLimits = {min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH};

// Tells iOS which passwords to generate.
const PASSWORD_RULES = `minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH}; required: lower; required: digit; allowed: ascii-printable;`;

interface PasswordFieldProps<
  Values extends FieldValues,
> extends FieldBinding<Values> {
  label: string;
  /** True for a password being chosen, which must meet the strength rules. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const findErrorCode = isNew ? findNewPasswordError : findCurrentPasswordError;
  return (
    <CredentialField
      {...fieldProps}
      hint={isNew ? t('auth.password.hint', lengthLimits) : undefined}
      findError={text => {
        const code = findErrorCode(text);
        return code && t(`auth.password.errors.${code}`, lengthLimits);
      }}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={PASSWORD_RULES}
      accessory={
        <IconButton
          icon={isVisible ? 'eyeOff' : 'eye'}
          color="textSecondary"
          label={t(isVisible ? 'auth.password.hide' : 'auth.password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
