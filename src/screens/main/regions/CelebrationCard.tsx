import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {FlatPressable} from '../../../components/FlatPressable';
import {Icon} from '../../../components/Icon';
import {PixelFrame} from '../../../components/PixelFrame';
import {useVisits} from '../../../context/useVisits';
import {findProvince} from '../../../domain/catalog';
import type {Visit} from '../../../domain/types';
import {describeDistrict} from '../../../i18n/describeDistrict';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import {useAnnouncement} from '../../../utils/useAnnouncement';
import {PinAnimation} from './PinAnimation';
import {ProvinceBar} from './ProvinceBar';
import {getProvinceProgress} from './provinceProgress';

interface CelebrationCardProps {
  visit: Visit;
  isMotionReduced: boolean;
  onDismiss: () => void;
}

/** It lies over the header, clear of the keyboard and of a form's Save button. A tap dismisses it. */
export function CelebrationCard({
  visit,
  isMotionReduced,
  onDismiss,
}: CelebrationCardProps): ReactElement {
  const {t} = useTranslation();
  const {language} = useFormatter();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The device's geocoder named the visit's province, so the catalog has it.
  const progress = getProvinceProgress(
    findProvince(visit.province)!,
    useVisits(),
  );
  const isComplete = progress.remainingDistricts.length === 0;
  const title = t(
    `regions.celebration.${isComplete ? 'provinceComplete' : 'title'}`,
  );
  const district = describeDistrict(t, language, visit);
  const summary = `${title} ${district}`;
  useAnnouncement(summary);
  return (
    <FlatPressable
      aria-label={`${summary}. ${t('common.close')}`}
      onPress={onDismiss}
      style={[styles.layer, {top: insets.top + spacing.xs}]}>
      <PixelFrame
        borderColor={isComplete ? colors.goldFrame : colors.region}
        fillColor={isComplete ? colors.goldFill : colors.successSurface}
        edgeColor={isComplete ? colors.goldFrame : colors.region}
        style={styles.frame}>
        <PinAnimation isMotionReduced={isMotionReduced} />
        <View style={styles.textColumn}>
          <View style={styles.titleRow}>
            <AppText
              variant="label"
              color={isComplete ? 'warning' : 'success'}
              style={styles.title}>
              {title}
            </AppText>
            <Icon name="close" color="textSecondary" size={12} />
          </View>
          <AppText variant="heading">{district}</AppText>
          <ProvinceBar progress={progress} />
        </View>
      </PixelFrame>
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', left: spacing.sm, right: spacing.sm},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.lg,
  },
  textColumn: {flex: 1, gap: spacing.xs},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});
