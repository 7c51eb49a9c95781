import type {ReactElement} from 'react';
import {FlatPressable} from './FlatPressable';
import {FormField, type FormFieldProps} from './FormField';
import {SelectFace, type SelectFaceProps} from './SelectFace';

interface SelectFieldProps
  extends FormFieldProps, Omit<SelectFaceProps, 'hasError'> {
  onPress: () => void;
}

/** A field that shows a chosen value and opens a picker. */
export function SelectField({
  valueText,
  placeholder,
  image,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  return (
    <FormField {...fieldProps}>
      <FlatPressable
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        onPress={() => onPress()}>
        <SelectFace
          valueText={valueText}
          placeholder={placeholder}
          image={image}
          hasError={fieldProps.error !== undefined}
        />
      </FlatPressable>
    </FormField>
  );
}
