import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {PixelFrame} from '../../../components/PixelFrame';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import {DistrictDisclosure} from './DistrictDisclosure';
import {ProvinceBar} from './ProvinceBar';
import type {ProvinceProgress} from './provinceProgress';
import {VisitRow} from './VisitRow';

/** A province with at least one visit. A complete one has the gold frame. */
export const ProvinceCard = memo(function ProvinceCard({
  progress,
}: {
  progress: ProvinceProgress;
}): ReactElement {
  const {t} = useTranslation();
  const {localize} = useFormatter();
  const colors = useColors();
  const {province, districtVisits, remainingDistricts} = progress;
  const isComplete = remainingDistricts.length === 0;
  return (
    <PixelFrame
      borderColor={isComplete ? colors.goldFrame : colors.border}
      fillColor={isComplete ? colors.goldFill : colors.card}
      style={styles.card}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {localize(province.name)}
        </AppText>
        {isComplete && (
          <View style={styles.completeMark}>
            <Icon name="star" color="goldFrame" />
            <AppText variant="label" color="warning">
              {t('regions.province.complete')}
            </AppText>
          </View>
        )}
      </View>
      <ProvinceBar progress={progress} />
      <View>
        {districtVisits.map((visit, index) => (
          <VisitRow
            key={visit.district.code}
            visit={visit}
            isProvinceComplete={isComplete}
            hasDivider={!isComplete || index < districtVisits.length - 1}
          />
        ))}
        {!isComplete && (
          <DistrictDisclosure districts={remainingDistricts}>
            <AppText variant="label" color="accent" style={styles.title}>
              {t('regions.province.remaining', {
                total: remainingDistricts.length,
              })}
            </AppText>
          </DistrictDisclosure>
        )}
      </View>
    </PixelFrame>
  );
});

const styles = StyleSheet.create({
  card: {padding: 14, paddingBottom: spacing.xs, gap: 6},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: {flexGrow: 1, flexShrink: 1},
  completeMark: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
