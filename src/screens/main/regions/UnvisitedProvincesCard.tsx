import {Fragment, memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';
import {DistrictDisclosure} from './DistrictDisclosure';
import type {ProvinceProgress} from './provinceProgress';

/** One collapsed row for each province without a visit. */
export const UnvisitedProvincesCard = memo(function UnvisitedProvincesCard({
  progressList,
}: {
  progressList: ProvinceProgress[];
}): ReactElement {
  const {t} = useTranslation();
  const {localize} = useFormatter();
  return (
    <Card title={t('regions.province.unvisited')} style={styles.card}>
      <View>
        {progressList.map(({province: {name, districts}}, index) => (
          <Fragment key={name.ko}>
            {index > 0 && <Divider />}
            <DistrictDisclosure districts={districts}>
              <AppText style={styles.name}>{localize(name)}</AppText>
              <AppText variant="tag" color="textSecondary">
                {t('regions.province.districtCount', {count: districts.length})}
              </AppText>
            </DistrictDisclosure>
          </Fragment>
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingBottom: spacing.xs},
  name: {flex: 1},
});
