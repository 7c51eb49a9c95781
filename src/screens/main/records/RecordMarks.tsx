import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {PixelFrame} from '../../../components/PixelFrame';
import {Tag} from '../../../components/Tag';
import type {Achievement} from '../../../domain/catalog';
import {useFormatter} from '../../../i18n/useFormatter';
import type {SyncState} from '../../../services/records/RecordIndex';
import {spacing} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';

interface RecordMarksProps {
  syncState: SyncState;
  achievements: readonly Achievement[];
}

/** The sync state of an unsent record, and the badges that the record unlocked. */
export function RecordMarks({
  syncState,
  achievements,
}: RecordMarksProps): ReactElement | null {
  const {t} = useTranslation();
  const {localize} = useFormatter();
  const colors = useColors();
  if (syncState === 'synced' && achievements.length === 0) {
    return null;
  }
  return (
    <View style={styles.marks}>
      {syncState !== 'synced' && (
        <Tag
          label={t(`records.syncState.${syncState}`)}
          tone={syncState === 'failed' ? 'error' : 'warning'}
        />
      )}
      {achievements.map(({id, tier, badgeAsset, title}) => (
        <PixelFrame
          key={id}
          borderColor={colors[`${tier}Frame`]}
          fillColor={colors[`${tier}Fill`]}
          style={styles.unlock}>
          <Badge badgeAsset={badgeAsset} size={24} />
          {achievements.length === 1 && (
            <AppText variant="label" numberOfLines={1} style={styles.title}>
              {localize(title)}
            </AppText>
          )}
        </PixelFrame>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  unlock: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    padding: spacing.xs,
  },
  title: {flexShrink: 1, marginHorizontal: spacing.xs},
});
