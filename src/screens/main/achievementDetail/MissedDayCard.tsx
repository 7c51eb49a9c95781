import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useToday} from '../../../context/useToday';
import {findLastMissedDate, type DayRun} from '../../../domain/streak';
import {useFormatter} from '../../../i18n/useFormatter';

/** Offers to log the gap that ends the current streak. */
export function MissedDayCard({
  dayRuns,
}: {
  dayRuns: readonly DayRun[];
}): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const navigation = useNavigation();
  const date = findLastMissedDate(dayRuns, useToday());
  return (
    <Card title={t('book.detail.streak.title')}>
      <AppText variant="caption" color="textSecondary">
        {t('book.detail.streak.missedDayHint')}
      </AppText>
      <Button
        variant="secondary"
        size="small"
        icon="calendar"
        label={t('book.detail.streak.logMissedDay', {
          date: formatDate(date, 'dayOfYear'),
        })}
        onPress={() =>
          navigation.navigate('NewRecord', {initialFields: {date}})
        }
      />
    </Card>
  );
}
