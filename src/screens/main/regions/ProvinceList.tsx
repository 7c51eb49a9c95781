import {useScrollToTop} from '@react-navigation/native';
import partition from 'lodash-es/partition';
import sumBy from 'lodash-es/sumBy';
import {useMemo, useRef, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useRefreshControl} from '../../../components/useRefreshControl';
import {useVisits} from '../../../context/useVisits';
import {spacing} from '../../../theme/metrics';
import {ProvinceCard} from './ProvinceCard';
import {groupVisitsByProvince, type ProvinceProgress} from './provinceProgress';
import {TotalsCard} from './TotalsCard';
import {UnvisitedProvincesCard} from './UnvisitedProvincesCard';

/** In viewport heights. It spans all 230 districts, so that no card unmounts and loses its expanded state. */
const WINDOW_SIZE = 81;

function renderCard({item}: {item: ProvinceProgress}): ReactElement {
  return <ProvinceCard progress={item} />;
}

/** The first paint has two provinces; the others follow one batch at a time. */
export function ProvinceList(): ReactElement {
  const visits = useVisits();
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlatList<ProvinceProgress>>(null);
  useScrollToTop(listRef);
  const [visited, unvisited] = useMemo(
    () =>
      partition(
        groupVisitsByProvince(visits),
        ({districtVisits}) => districtVisits.length > 0,
      ),
    [visits],
  );

  return (
    <FlatList
      ref={listRef}
      data={visited}
      keyExtractor={({province}) => province.name.ko}
      renderItem={renderCard}
      ListHeaderComponent={
        <TotalsCard
          districtCount={sumBy(visited, item => item.districtVisits.length)}
          provinceCount={visited.length}
        />
      }
      ListFooterComponent={
        unvisited.length > 0 ? (
          <UnvisitedProvincesCard progressList={unvisited} />
        ) : null
      }
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      windowSize={WINDOW_SIZE}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.md},
});
