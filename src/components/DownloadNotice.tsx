import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFirstDownload} from '../context/useFirstDownload';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {ProgressBar} from './ProgressBar';

/** The progress of the first download, shown once its size is known. */
export function DownloadNotice(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const download = useFirstDownload();
  if (!download?.totalCount) {
    return null;
  }
  const {downloadedCount, totalCount, isPaused} = download;
  const title = t(`records.download.${isPaused ? 'pausedTitle' : 'title'}`);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={downloadedCount}
      style={styles.notice}>
      <View style={styles.textRow}>
        <AppText variant="label" color="accent" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="tag">
          {t('records.download.progress', {downloadedCount, totalCount})}
        </AppText>
      </View>
      <ProgressBar current={downloadedCount} target={totalCount} height={8} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  notice: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.accentSurface,
  },
  textRow: {flexDirection: 'row', gap: spacing.sm},
  title: {flex: 1},
}));
