import type {ReactElement} from 'react';
import {View, type TextInputProps} from 'react-native';
import {TextField} from '../../../components/TextField';
import {countSavedLength} from '../../../domain/validation';
import {useDraftField, type DraftControl} from './useDraftField';
import type {FieldScroller} from './useFieldScroller';

interface DraftTextFieldProps extends Omit<TextInputProps, 'style'> {
  control: DraftControl;
  scroller: FieldScroller;
  name: 'title' | 'distanceKm' | 'note';
  /** Shown in a counter. The input has no `maxLength`, which would break Hangul composition. */
  maxCount?: number;
}

export function DraftTextField({
  control,
  scroller,
  name,
  maxCount,
  ...inputProps
}: DraftTextFieldProps): ReactElement {
  const {label, value, error, onChange} = useDraftField(control, name);
  return (
    <View ref={scroller.attachView(name)}>
      <TextField
        label={label}
        value={value}
        error={error}
        counter={
          maxCount === undefined
            ? undefined
            : {count: countSavedLength(value), limit: maxCount}
        }
        autoComplete="off"
        onChangeText={onChange}
        onFocus={() => scroller.setFocusedField(name)}
        onBlur={() => scroller.setFocusedField(null)}
        {...inputProps}
      />
    </View>
  );
}
