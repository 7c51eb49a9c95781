import groupBy from 'lodash-es/groupBy';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {getYear} from '../../../domain/dates';
import {
  buildTimeline,
  type History,
  type Period,
} from '../../../domain/statistics';
import {TimelineRow} from './TimelineRow';

interface TimelineCardProps {
  history: History;
  period: Period;
}

export const TimelineCard = memo(function TimelineCard({
  history,
  period,
}: TimelineCardProps): ReactElement {
  const {t} = useTranslation();
  const entries = buildTimeline(history, period);
  // Integer keys are enumerated in ascending order.
  const yearGroups = Object.entries(
    groupBy(entries, ({date}) => getYear(date)),
  ).reverse();
  return (
    <Card
      title={t('stats.timeline.title')}
      accessory={
        <AppText variant="tag" color="textSecondary">
          {t('stats.timeline.unlockCount', {count: entries.length})}
        </AppText>
      }>
      {entries.length === 0 && (
        <AppText color="textSecondary">{t('stats.timeline.empty')}</AppText>
      )}
      {yearGroups.map(([year, yearEntries]) => (
        <View key={year}>
          <AppText role="heading" variant="heading" color="accent">
            {t('stats.year', {year})}
          </AppText>
          {yearEntries.map((entry, index) => (
            <TimelineRow
              key={entry.achievement.id}
              entry={entry}
              isLast={index === yearEntries.length - 1}
            />
          ))}
        </View>
      ))}
    </Card>
  );
});
