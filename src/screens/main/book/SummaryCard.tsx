import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Counter} from '../../../components/Counter';
import {FlatPressable} from '../../../components/FlatPressable';
import {ProgressBar} from '../../../components/ProgressBar';
import {Tag} from '../../../components/Tag';
import type {Book} from '../../../context/useBook';
import {useToday} from '../../../context/useToday';
import {achievements} from '../../../domain/catalog';
import {
  findClosestAchievement,
  type AchievementProgress,
} from '../../../domain/rules';
import {describeProgress} from '../../../i18n/describeProgress';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';

/** The "n / 59" counter and the entry that is closest to unlocking. */
export function SummaryCard({book}: {book: Book}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const closest = findClosestAchievement(book.summary, book.unlockedIds, today);
  const counts = {current: book.unlockedIds.size, target: achievements.length};
  const isComplete = counts.current === counts.target;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View
          accessible
          role="img"
          aria-label={t('book.unlockedCount', counts)}>
          <Counter {...counts} />
        </View>
        {closest && <ClosestEntry {...closest} />}
        {!closest && !isComplete && (
          <AppText variant="label" color="textSecondary">
            {t('book.lockedCount', {
              lockedCount: counts.target - counts.current,
            })}
          </AppText>
        )}
        {isComplete && <Tag tone="success" label={t('book.complete')} />}
      </View>
      <ProgressBar {...counts} color={isComplete ? 'success' : 'accent'} />
    </Card>
  );
}

function ClosestEntry({
  achievement,
  progress,
}: AchievementProgress): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const title = formatter.localize(achievement.title);
  const label = [
    t('book.closest'),
    title,
    describeProgress(t, formatter, achievement, progress, 'spoken'),
  ].join(', ');
  return (
    <FlatPressable
      aria-label={label}
      onPress={() =>
        navigation.navigate('AchievementDetail', {
          achievementId: achievement.id,
        })
      }
      style={styles.closest}>
      <View style={styles.closestText}>
        <AppText variant="tag" color="textSecondary" style={styles.alignedEnd}>
          {t('book.closest')}
        </AppText>
        <AppText variant="label" style={styles.alignedEnd}>
          {title}
        </AppText>
        <AppText variant="label" color="accent" style={styles.alignedEnd}>
          {describeProgress(t, formatter, achievement, progress)}
        </AppText>
      </View>
      <Badge badgeAsset={achievement.badgeAsset} size={48} isLocked />
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: spacing.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  closest: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  closestText: {flex: 1, gap: 1},
  alignedEnd: {textAlign: 'right'},
});
