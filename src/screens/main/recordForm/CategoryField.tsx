import {Picker} from '@react-native-picker/picker';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {CategoryBadge} from '../../../components/CategoryBadge';
import {FormField} from '../../../components/FormField';
import {SelectFace} from '../../../components/SelectFace';
import {SelectField} from '../../../components/SelectField';
import {Sheet} from '../../../components/Sheet';
import {getCategoryName, recordCategories} from '../../../domain/catalog';
import type {RecordCategoryId} from '../../../domain/types';
import {useFormatter} from '../../../i18n/useFormatter';
import {useColors} from '../../../theme/themes';
import {useDraftField, type DraftControl} from './useDraftField';

/** The picker is an inline wheel on iOS, so it opens in a sheet. Elsewhere it opens its own dialog. */
export function CategoryField({
  control,
}: {
  control: DraftControl;
}): ReactElement {
  const {t} = useTranslation();
  const {localize} = useFormatter();
  const colors = useColors();
  const {label, value, error, onChange} = useDraftField(control, 'categoryId');
  // The category under the wheel's marker, or null while the sheet is closed.
  const [wheelValue, setWheelValue] = useState<RecordCategoryId | null>(null);

  const faceProps = {
    valueText: value ? localize(getCategoryName(value)) : undefined,
    placeholder: t('recordForm.categoryPlaceholder'),
    image: value && <CategoryBadge categoryId={value} size={24} />,
  };
  const items = recordCategories.map(({id, name}) => (
    <Picker.Item key={id} value={id} label={localize(name)} />
  ));

  if (Platform.OS !== 'ios') {
    return (
      <FormField label={label} error={error}>
        <View>
          <SelectFace {...faceProps} hasError={error !== undefined} />
          <Picker<RecordCategoryId | ''>
            accessibilityLabel={label}
            prompt={label}
            selectedValue={value ?? ''}
            onValueChange={categoryId => categoryId && onChange(categoryId)}
            style={styles.overlayPicker}>
            <Picker.Item
              value=""
              label={faceProps.placeholder}
              enabled={false}
            />
            {items}
          </Picker>
        </View>
      </FormField>
    );
  }

  return (
    <>
      <SelectField
        {...faceProps}
        label={label}
        error={error}
        onPress={() => {
          Keyboard.dismiss();
          setWheelValue(value ?? 'everyday');
        }}
      />
      {wheelValue && (
        <Sheet title={label} onClose={() => setWheelValue(null)}>
          <Picker
            accessibilityLabel={label}
            selectedValue={wheelValue}
            onValueChange={setWheelValue}
            itemStyle={{color: colors.text}}>
            {items}
          </Picker>
          <Button
            label={t('common.ok')}
            onPress={() => {
              onChange(wheelValue);
              setWheelValue(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlayPicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: 0.004,
  },
});
