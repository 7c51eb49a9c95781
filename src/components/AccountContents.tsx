import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useBook} from '../context/useBook';
import {useRecords} from '../context/useRecords';
import {useDownloadProgress} from '../context/useSyncStatus';
import {useVisits} from '../context/useVisits';
import {useFormatter} from '../i18n/useFormatter';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';

const KINDS = ['records', 'unlocks', 'visits'] as const;
const UNKNOWN_COUNT = '–';

/** How much the account holds. Before the first download ends, this device does not know. */
export function AccountContents(): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const isDownloaded = useDownloadProgress() === null;
  const counts = {
    records: useRecords().length,
    unlocks: useBook().unlockedIds.size,
    visits: useVisits().length,
  };
  return (
    <View style={styles.row}>
      {KINDS.map(kind => (
        <View key={kind} accessible style={styles.column}>
          <AppText variant="title">
            {isDownloaded ? formatNumber(counts[kind]) : UNKNOWN_COUNT}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`settings.contents.${kind}`, {count: counts[kind]})}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  column: {flexGrow: 1, alignItems: 'center'},
});
