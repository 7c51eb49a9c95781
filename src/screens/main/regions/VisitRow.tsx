import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {getDistrictName} from '../../../i18n/describeDistrict';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import type {DistrictVisit} from './provinceProgress';

interface VisitRowProps {
  visit: DistrictVisit;
  isProvinceComplete: boolean;
  hasDivider: boolean;
}

export function VisitRow({
  visit,
  isProvinceComplete,
  hasDivider,
}: VisitRowProps): ReactElement {
  const {t} = useTranslation();
  const {localize, formatDate} = useFormatter();
  const colors = useColors();
  const district = localize(getDistrictName(visit.district));
  const date = formatDate(visit.firstVisitedOn);
  const markerColor = isProvinceComplete ? colors.goldFrame : colors.region;
  return (
    <View
      accessible
      role="group"
      aria-label={t('regions.province.visit', {district, date})}
      style={[
        styles.row,
        hasDivider && styles.divider,
        {borderColor: colors.border},
      ]}>
      <View style={[styles.marker, {backgroundColor: markerColor}]} />
      <AppText style={styles.name}>{district}</AppText>
      <AppText variant="tag" color="textSecondary">
        {date}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  divider: {borderBottomWidth: 1},
  marker: {width: 8, height: 8},
  name: {flexGrow: 1},
});
