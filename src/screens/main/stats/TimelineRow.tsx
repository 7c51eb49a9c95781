import {useNavigation} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {BadgeFrame} from '../../../components/BadgeFrame';
import {FlatPressable} from '../../../components/FlatPressable';
import {Icon} from '../../../components/Icon';
import type {TimelineEntry} from '../../../domain/statistics';
import {describeDistrict} from '../../../i18n/describeDistrict';
import {useFormatter} from '../../../i18n/useFormatter';
import {pixelUnit, spacing} from '../../../theme/metrics';

const FRAME_CENTER = 30;

interface TimelineRowProps {
  entry: TimelineEntry;
  isLast: boolean;
}

export function TimelineRow({
  entry: {achievement, date, record, visit},
  isLast,
}: TimelineRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {language, localize, formatDate} = useFormatter();
  const title = localize(achievement.title);
  const cause = visit
    ? describeDistrict(t, language, visit)
    : (record?.title ?? localize(achievement.conditionText));

  return (
    <FlatPressable
      aria-label={[title, formatDate(date), cause].join(', ')}
      onPress={() =>
        navigation.navigate('AchievementDetail', {
          achievementId: achievement.id,
        })
      }
      style={styles.row}>
      {!isLast && <View style={styles.connector} />}
      <BadgeFrame achievement={achievement} size={48} />
      <View style={styles.textColumn}>
        <AppText variant="tag" color="textSecondary">
          {formatDate(date, 'dayOfYear')}
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {cause}
        </AppText>
      </View>
      <Icon name="forward" color="textSecondary" size={12} />
    </FlatPressable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  connector: {
    position: 'absolute',
    top: '50%',
    left: FRAME_CENTER - pixelUnit,
    width: 2 * pixelUnit,
    height: '100%',
    backgroundColor: colors.track,
  },
  textColumn: {flex: 1},
}));
