import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PixelFrame} from '../../../components/PixelFrame';
import type {RecordFields} from '../../../domain/types';
import {
  formatRecordFields,
  type RecordFieldName,
} from '../../../i18n/describeRecord';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import {splitDifference} from './splitDifference';

interface RecordVersionProps {
  title: string;
  record: RecordFields;
  /** The fields that differ from this version are highlighted. */
  otherRecord?: RecordFields;
  /** The action that chooses this version. */
  children?: ReactNode;
}

/** Every field of one version of a record, untruncated. */
export function RecordVersion({
  title,
  record,
  otherRecord = record,
  children,
}: RecordVersionProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const values = formatRecordFields(record, formatter);
  const otherValues = formatRecordFields(otherRecord, formatter);
  const fieldNames = (Object.keys(values) as RecordFieldName[]).filter(
    name => values[name] || otherValues[name],
  );
  return (
    <PixelFrame
      borderColor={colors.border}
      fillColor={colors.field}
      style={styles.frame}>
      <AppText role="heading" variant="label" color="accent">
        {title}
      </AppText>
      <View style={styles.fields}>
        {fieldNames.map(name => (
          <FieldRow
            key={name}
            field={t(`sync.fields.${name}`)}
            value={values[name] || t('sync.emptyField')}
            otherValue={otherValues[name] || t('sync.emptyField')}
          />
        ))}
      </View>
      {children}
    </PixelFrame>
  );
}

interface FieldRowProps {
  field: string;
  value: string;
  otherValue: string;
}

function FieldRow({field, value, otherValue}: FieldRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isDifferent = value !== otherValue;
  const {prefix, changed, suffix} = splitDifference(value, otherValue);
  return (
    <View
      accessible
      role="group"
      aria-label={
        isDifferent
          ? t('sync.differentField', {field, value})
          : `${field}: ${value}`
      }
      style={[styles.row, isDifferent && styles.differentRow]}>
      <AppText
        variant="caption"
        color={isDifferent ? 'warning' : 'textSecondary'}
        style={styles.fieldName}>
        {field}
      </AppText>
      <AppText variant="caption" style={styles.value}>
        {prefix}
        <Text style={styles.changedText}>{changed}</Text>
        {suffix}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  frame: {gap: spacing.sm, padding: spacing.md},
  fields: {gap: 2, marginHorizontal: -6},
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: 3,
  },
  differentRow: {backgroundColor: colors.warningSurface},
  fieldName: {minWidth: '28%'},
  value: {flex: 1},
  changedText: {fontWeight: '700'},
}));
