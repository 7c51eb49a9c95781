import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {RaisedPressable} from '../../../components/RaisedPressable';
import {findAchievement} from '../../../domain/catalog';
import {getPrefilledFields} from '../../../domain/rules';
import {spacing} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';

/** Entries that most adults have already earned. */
const SUGGESTED_IDS = [
  'learning_graduation',
  'qualification_1',
  'travel_abroad',
] as const;

/** Invites an account without records to start with its past milestones. */
export function InvitationCard(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  return (
    <Card title={t('book.invitation.title')} style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        {t('book.invitation.message')}
      </AppText>
      <View style={styles.row}>
        {SUGGESTED_IDS.map(id => {
          const achievement = findAchievement(id)!;
          const initialFields = getPrefilledFields(achievement)!;
          return (
            <RaisedPressable
              key={id}
              onPress={() => navigation.navigate('NewRecord', {initialFields})}
              borderColor={colors.accent}
              fillColor={colors.accentSurface}
              edgeColor={colors.accent}
              style={styles.suggestion}
              faceStyle={styles.suggestionFace}>
              <Badge badgeAsset={achievement.badgeAsset} size={48} />
              <AppText variant="small" isCentered>
                {t(`book.invitation.${id}`)}
              </AppText>
            </RaisedPressable>
          );
        })}
      </View>
      <Button
        size="small"
        icon="plus"
        label={t('book.invitation.other')}
        onPress={() => navigation.navigate('NewRecord')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: 6},
  suggestion: {flex: 1},
  suggestionFace: {
    flexDirection: 'column',
    justifyContent: 'flex-start',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
});
