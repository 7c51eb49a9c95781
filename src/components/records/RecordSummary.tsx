import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RecordFields} from '../../domain/types';
import {useColors} from '../../theme/themes';
import {AppText} from '../AppText';
import {CategoryBadge} from '../CategoryBadge';

interface RecordSummaryProps {
  record: RecordFields;
  details: string;
  /** Shows the colour that marks the record's category on the calendar. */
  hasCategoryMark?: boolean;
  /** Marks, shown under the text. */
  children?: ReactNode;
}

/** A record's category badge, title, details and the start of its note. */
export function RecordSummary({
  record: {categoryId, title, note},
  details,
  hasCategoryMark = false,
  children,
}: RecordSummaryProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <CategoryBadge categoryId={categoryId} size={48} />
      <View style={styles.textColumn}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.detailRow}>
          {hasCategoryMark && (
            <View
              style={[styles.mark, {backgroundColor: colors[categoryId]}]}
            />
          )}
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            style={styles.details}>
            {details}
          </AppText>
        </View>
        {note !== null && (
          <AppText variant="caption" numberOfLines={1}>
            {note}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  textColumn: {flex: 1, gap: 1},
  detailRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  mark: {width: 8, height: 8},
  details: {flex: 1},
});
