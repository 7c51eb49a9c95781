import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/ProgressBar';
import type {Book} from '../../../context/useBook';
import {useDownloadProgress} from '../../../context/useSyncStatus';
import {useToday} from '../../../context/useToday';
import type {Achievement, Rule} from '../../../domain/catalog';
import {getProgress} from '../../../domain/rules';
import {hasRecordOn} from '../../../domain/streak';
import {describeProgress} from '../../../i18n/describeProgress';
import {useFormatter} from '../../../i18n/useFormatter';

const remainingKeyByRuleKind = {
  recordCount: 'recordCount',
  recordDistance: 'distance',
  districtCount: 'districtCount',
  provinceCount: 'provinceCount',
  provinceComplete: 'districtCount',
  streak: 'dayCount',
  categoryAllClear: 'entryCount',
} as const satisfies Record<Rule['kind'], string>;

interface ProgressCardProps {
  achievement: Achievement;
  book: Book;
}

function describeToday(t: TFunction, isLogged: boolean): string {
  return t(`book.detail.streak.${isLogged ? 'loggedToday' : 'notLoggedToday'}`);
}

/** The progress of a locked entry. An entry that takes one step has no bar. */
export function ProgressCard({
  achievement,
  book: {summary, unlockedIds},
}: ProgressCardProps): ReactElement | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isDownloading = useDownloadProgress() !== null;
  const progress = getProgress(achievement, summary, unlockedIds, today);
  const {kind} = achievement.rule;

  if (progress.target === 1) {
    return achievement.type === 'record' ? (
      <Notice tone="info" icon="clock" message={t('book.detail.logPastHint')} />
    ) : null;
  }

  const hint = [
    t(`book.detail.remaining.${remainingKeyByRuleKind[kind]}`, {
      count: progress.target - progress.current,
    }),
    kind === 'streak' && describeToday(t, hasRecordOn(summary.dayRuns, today)),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Card
      title={t('book.detail.progress')}
      accessory={
        <AppText variant="heading" color="accent">
          {describeProgress(t, formatter, achievement, progress)}
        </AppText>
      }>
      <ProgressBar {...progress} height={16} />
      <AppText variant="caption" color="textSecondary">
        {isDownloading ? t('book.download') : hint}
      </AppText>
    </Card>
  );
}
