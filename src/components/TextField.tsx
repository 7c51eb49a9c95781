import type {ReactElement} from 'react';
import {FormField, type FormFieldProps} from './FormField';
import {TextBox, type TextBoxProps} from './TextBox';

export type TextFieldProps = FormFieldProps & Omit<TextBoxProps, 'hasError'>;

export function TextField({
  label,
  error,
  hint,
  counter,
  style,
  ...boxProps
}: TextFieldProps): ReactElement {
  return (
    <FormField
      label={label}
      error={error}
      hint={hint}
      counter={counter}
      style={style}>
      <TextBox label={label} hasError={error !== undefined} {...boxProps} />
    </FormField>
  );
}
