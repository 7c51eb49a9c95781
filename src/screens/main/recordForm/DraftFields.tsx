import {memo, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/Card';
import {MAX_NOTE_LENGTH, MAX_TITLE_LENGTH} from '../../../domain/validation';
import {spacing} from '../../../theme/metrics';
import {CategoryField} from './CategoryField';
import {DateField} from './DateField';
import {DraftTextField} from './DraftTextField';
import {EventTypeField} from './EventTypeField';
import {QualificationField} from './QualificationField';
import type {FieldScroller} from './useFieldScroller';
import type {DraftForm} from './useRecordForm';

interface DraftFieldsProps {
  draftForm: DraftForm;
  scroller: FieldScroller;
}

// The date and the distance share a row when both fit at these widths.
const MIN_DATE_WIDTH = 180;
const MIN_DISTANCE_WIDTH = 148;

/** Each field subscribes to its own value, so a keystroke renders one field. */
export const DraftFields = memo(function DraftFields({
  draftForm,
  scroller,
}: DraftFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {control} = draftForm;
  const categoryId = useWatch({control, name: 'categoryId'});
  const textFieldProps = {control, scroller};
  return (
    <Card style={styles.card}>
      <View ref={scroller.attachView('categoryId')}>
        <CategoryField control={control} />
      </View>
      {categoryId === 'qualification' && (
        <View ref={scroller.attachView('qualificationCode')}>
          <QualificationField draftForm={draftForm} />
        </View>
      )}
      {categoryId && (
        <EventTypeField control={control} categoryId={categoryId} />
      )}
      <DraftTextField
        {...textFieldProps}
        name="title"
        maxCount={MAX_TITLE_LENGTH}
        placeholder={t(`recordForm.titlePlaceholder.${categoryId ?? 'none'}`)}
        returnKeyType="done"
      />
      <View style={styles.row}>
        <View
          ref={scroller.attachView('date')}
          style={[styles.column, {flexBasis: MIN_DATE_WIDTH * fontScale}]}>
          <DateField control={control} />
        </View>
        <View
          style={[styles.column, {flexBasis: MIN_DISTANCE_WIDTH * fontScale}]}>
          <DraftTextField
            {...textFieldProps}
            name="distanceKm"
            placeholder={t('recordForm.distancePlaceholder')}
            inputMode="decimal"
          />
        </View>
      </View>
      <DraftTextField
        {...textFieldProps}
        name="note"
        maxCount={MAX_NOTE_LENGTH}
        placeholder={t('recordForm.notePlaceholder')}
        multiline
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.lg,
  },
  column: {flexGrow: 1, flexShrink: 1},
});
