import xor from 'lodash-es/xor';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {FormField} from '../../../components/FormField';
import {listEventTypes} from '../../../domain/catalog';
import type {RecordCategoryId} from '../../../domain/types';
import {useFormatter} from '../../../i18n/useFormatter';
import {useDraftField, type DraftControl} from './useDraftField';

interface EventTypeFieldProps {
  control: DraftControl;
  categoryId: RecordCategoryId;
}

/** Renders nothing for a category without event types. */
export function EventTypeField({
  control,
  categoryId,
}: EventTypeFieldProps): ReactElement | null {
  const {localize} = useFormatter();
  const {label, value, onChange} = useDraftField(control, 'eventTypes');
  const eventTypes = listEventTypes(categoryId);
  if (eventTypes.length === 0) {
    return null;
  }
  return (
    <FormField label={label}>
      <View role="group" aria-label={label} style={styles.chips}>
        {eventTypes.map(({id, name}) => (
          <Chip
            key={id}
            role="checkbox"
            label={localize(name)}
            isSelected={value.includes(id)}
            onPress={() => onChange(xor(value, [id]))}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its frame, which supplies most of the vertical spacing.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    rowGap: 2,
    marginVertical: -2,
  },
});
