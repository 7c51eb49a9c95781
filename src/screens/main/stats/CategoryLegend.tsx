import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {recordCategories} from '../../../domain/catalog';
import type {CategoryCounts} from '../../../domain/statistics';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';

export function CategoryLegend({
  counts,
}: {
  counts: CategoryCounts;
}): ReactElement {
  const colors = useColors();
  const {localize, formatNumber} = useFormatter();
  return (
    <View style={styles.legend}>
      {recordCategories.map(({id, name}) => (
        <View key={id} accessible style={styles.item}>
          <View style={[styles.swatch, {backgroundColor: colors[id]}]} />
          <AppText variant="caption" color="textSecondary">
            {localize(name)}
          </AppText>
          <AppText variant="label">{formatNumber(counts[id])}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: 6,
  },
  item: {flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: 10, height: 10},
});
