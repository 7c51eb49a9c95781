import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ProgressBar} from '../../../components/ProgressBar';
import type {Book} from '../../../context/useBook';
import {useDownloadProgress} from '../../../context/useSyncStatus';
import type {Progress} from '../../../domain/rules';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';
import {InvitationCard} from './InvitationCard';
import {SummaryCard} from './SummaryCard';

interface BookOverviewProps extends Pick<ViewProps, 'onLayout'> {
  book: Book;
}

/** The cards above the category tabs. */
export function BookOverview({
  book,
  onLayout,
}: BookOverviewProps): ReactElement {
  const download = useDownloadProgress();
  return (
    <View onLayout={onLayout} style={styles.column}>
      <SummaryCard book={book} />
      {download?.totalCount ? (
        <DownloadCard
          current={download.downloadedCount}
          target={download.totalCount}
        />
      ) : (
        book.summary.recordCount === 0 && <InvitationCard />
      )}
    </View>
  );
}

function DownloadCard({current, target}: Progress): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  return (
    <Card accessible style={styles.downloadCard}>
      <View style={styles.row}>
        <Icon name="download" color="accent" size={12} />
        <AppText variant="caption" style={styles.message}>
          {t('book.download')}
        </AppText>
        <AppText variant="tag" color="textSecondary">
          {t('book.progress.shown', {
            current: formatNumber(current),
            target: formatNumber(target),
          })}
        </AppText>
      </View>
      <ProgressBar current={current} target={target} height={4} />
    </Card>
  );
}

const styles = StyleSheet.create({
  column: {gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xs},
  downloadCard: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  message: {flex: 1},
});
