import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {BadgeFrame} from '../../../components/BadgeFrame';
import {Card} from '../../../components/Card';
import {Tag} from '../../../components/Tag';
import type {Achievement} from '../../../domain/catalog';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';

/** On a shorter screen, the large badge would push the progress out of view. */
const MIN_LARGE_BADGE_SCREEN_HEIGHT = 640;

interface AchievementCardProps {
  achievement: Achievement;
  isLocked: boolean;
}

export function AchievementCard({
  achievement,
  isLocked,
}: AchievementCardProps): ReactElement {
  const {t} = useTranslation();
  const {localize} = useFormatter();
  const {height} = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <BadgeFrame
        achievement={achievement}
        size={height < MIN_LARGE_BADGE_SCREEN_HEIGHT ? 72 : 144}
        isLocked={isLocked}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {localize(achievement.title)}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {localize(achievement.conditionText)}
        </AppText>
      </View>
      <View style={styles.tags}>
        {isLocked && <Tag label={t('book.detail.locked')} />}
        <Tag tone="info" label={t(`book.detail.tiers.${achievement.tier}`)} />
        <Tag tone="info" label={t(`book.detail.types.${achievement.type}`)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingVertical: 20},
  text: {alignSelf: 'stretch', gap: spacing.xs},
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
});
