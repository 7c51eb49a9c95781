import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CategoryBadge} from '../../../components/CategoryBadge';
import type {RecordFields} from '../../../domain/types';

interface RecordSummaryProps {
  record: RecordFields;
  details: string;
  /** Marks, shown under the text. */
  children?: ReactNode;
}

/** A record's category badge, title, details and the start of its note. */
export function RecordSummary({
  record: {categoryId, title, note},
  details,
  children,
}: RecordSummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      <CategoryBadge categoryId={categoryId} size={48} />
      <View style={styles.textColumn}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {details}
        </AppText>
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
});
