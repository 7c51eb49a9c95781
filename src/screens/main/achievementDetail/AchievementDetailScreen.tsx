import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {RegionCheckPanel} from '../../../components/regionCheck/RegionCheckPanel';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {useBook} from '../../../context/useBook';
import {findAchievement, getCategoryName} from '../../../domain/catalog';
import {getPrefilledFields} from '../../../domain/rules';
import {useFormatter} from '../../../i18n/useFormatter';
import type {StackScreenProps} from '../../../navigation/types';
import {AchievementCard} from './AchievementCard';
import {MissedDayCard} from './MissedDayCard';
import {ProgressCard} from './ProgressCard';
import {RequirementsCard} from './RequirementsCard';
import {UnlockCard} from './UnlockCard';

export function AchievementDetailScreen({
  route,
  navigation,
}: StackScreenProps<'AchievementDetail'>): ReactElement {
  const {t} = useTranslation();
  const {localize} = useFormatter();
  const book = useBook();
  const achievement = findAchievement(route.params.achievementId)!;
  const {categoryId, rule} = achievement;
  const unlock = book.unlocksById.get(achievement.id);
  const isLocked = unlock === undefined;

  // Any record extends a streak, so its form needs no prefilled fields.
  const initialFields =
    rule.kind === 'streak' ? {} : getPrefilledFields(achievement);
  const footer = isLocked && initialFields && (
    <Button
      label={t('book.detail.logRecord')}
      onPress={() => navigation.navigate('NewRecord', {initialFields})}
    />
  );

  return (
    <Screen
      header={{title: localize(getCategoryName(categoryId))}}
      footer={footer}>
      <ScrollContent>
        <AchievementCard achievement={achievement} isLocked={isLocked} />
        {unlock ? (
          <UnlockCard unlock={unlock} />
        ) : (
          <ProgressCard achievement={achievement} book={book} />
        )}
        {isLocked && rule.kind === 'streak' && (
          <MissedDayCard dayRuns={book.summary.dayRuns} />
        )}
        {isLocked && categoryId === 'region' && (
          <Card title={t('book.detail.location.title')}>
            <AppText variant="caption" color="textSecondary">
              {t('book.detail.location.message')}
            </AppText>
            <RegionCheckPanel />
          </Card>
        )}
        {rule.kind === 'categoryAllClear' && (
          <RequirementsCard
            categoryId={rule.categoryId}
            unlockedIds={book.unlockedIds}
            onOpen={achievementId =>
              // The focus check ignores a second tap while the next screen slides in.
              navigation.isFocused() &&
              navigation.push('AchievementDetail', {achievementId})
            }
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
