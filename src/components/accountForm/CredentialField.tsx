import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from '../TextField';

export interface FieldBinding<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  /** Called by the keyboard's return key. */
  onSubmitEditing: () => void;
  returnKeyType: 'next' | 'go' | 'done';
}

type CredentialFieldProps<Values extends FieldValues> = FieldBinding<Values> &
  Omit<TextFieldProps, keyof FieldBinding<Values>> & {
    /** Returns the message for an invalid `text`. */
    findError: (text: string) => string | undefined;
  };

/** A form-bound text field that the keyboard neither corrects nor capitalises. */
export function CredentialField<Values extends FieldValues>({
  control,
  name,
  findError,
  ...fieldProps
}: CredentialFieldProps<Values>): ReactElement {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState: {error},
  } = useController({control, name, rules: {validate: findError}});
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
