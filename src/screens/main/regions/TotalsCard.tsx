import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Counter} from '../../../components/Counter';
import {ProgressBar} from '../../../components/ProgressBar';
import {RegionCheckPanel} from '../../../components/regionCheck/RegionCheckPanel';
import {SceneIntro} from '../../../components/SceneIntro';
import {useLocationPermission} from '../../../context/useRegionCheck';
import {districts, provinces} from '../../../domain/catalog';
import {spacing} from '../../../theme/metrics';

interface TotalsProps {
  districtCount: number;
  provinceCount: number;
}

/** The totals, or the empty state before the first visit, above the check button. */
export function TotalsCard(totals: TotalsProps): ReactElement {
  const {t} = useTranslation();
  const isBlocked = useLocationPermission() === 'blocked';
  return (
    <Card>
      {totals.districtCount > 0 ? (
        <Totals {...totals} />
      ) : (
        <SceneIntro
          scene={isBlocked ? 'sceneLocation' : 'sceneDistrict'}
          title={t('regions.empty.title')}
          message={t('regions.empty.message', {total: districts.length})}
        />
      )}
      <RegionCheckPanel isProminent />
    </Card>
  );
}

function Totals({districtCount, provinceCount}: TotalsProps): ReactElement {
  const {t} = useTranslation();
  const counts = {current: districtCount, target: districts.length};
  const isComplete = counts.current === counts.target;
  const caption = isComplete
    ? t('regions.totals.complete')
    : t('regions.totals.provinces', {
        current: provinceCount,
        target: provinces.length,
      });
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('regions.progress.spoken', counts)}. ${caption}`}
      style={styles.row}>
      <Badge
        badgeAsset={isComplete ? 'region_all_clear' : 'districts_1'}
        size={72}
      />
      <View style={styles.textColumn}>
        <Counter {...counts} />
        <ProgressBar
          {...counts}
          maxSegmentCount={23}
          color={isComplete ? 'goldFrame' : 'region'}
          height={8}
        />
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  textColumn: {flex: 1, gap: spacing.xs},
});
