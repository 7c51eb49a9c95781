import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ProgressBar} from '../../../components/ProgressBar';
import {spacing} from '../../../theme/metrics';
import type {ProvinceProgress} from './provinceProgress';

/** One segment for each district of the province, with the counts. */
export function ProvinceBar({
  progress: {province, districtVisits},
}: {
  progress: ProvinceProgress;
}): ReactElement {
  const {t} = useTranslation();
  const counts = {
    current: districtVisits.length,
    target: province.districts.length,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('regions.progress.spoken', counts)}
      style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          {...counts}
          maxSegmentCount={counts.target}
          color={counts.current === counts.target ? 'goldFrame' : 'region'}
        />
      </View>
      <AppText variant="label" color="textSecondary">
        {t('regions.progress.shown', counts)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  bar: {flex: 1},
});
