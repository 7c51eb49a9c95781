import sortBy from 'lodash-es/sortBy';
import {useMemo, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {BadgeFrame} from '../../../components/BadgeFrame';
import {Icon} from '../../../components/Icon';
import {PixelFrame} from '../../../components/PixelFrame';
import {useAccount} from '../../../context/useAccount';
import {useBook} from '../../../context/useBook';
import {useToday} from '../../../context/useToday';
import type {Achievement} from '../../../domain/catalog';
import {previewUnlocks} from '../../../domain/rules';
import {toRuleRecord} from '../../../domain/validation';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import {useAnnouncement} from '../../../utils/useAnnouncement';
import type {DraftControl} from './useDraftField';

interface UnlockPreviewProps {
  control: DraftControl;
  recordId: string | undefined;
}

const tiersFromHighest = ['gold', 'silver', 'bronze'];

/** Shows what saving the draft would unlock, or nothing when it would unlock nothing. */
export function UnlockPreview(props: UnlockPreviewProps): ReactElement | null {
  const {t} = useTranslation();
  const {localize} = useFormatter();
  const colors = useColors();
  const achievements = usePreviewedUnlocks(props);
  const heading = t('recordForm.preview', {count: achievements.length});
  const titles = achievements.map(({title}) => localize(title));
  const label = `${heading}: ${titles.join(', ')}`;
  useAnnouncement(achievements.length > 0 ? label : null);

  if (achievements.length === 0) {
    return null;
  }
  return (
    <PixelFrame
      accessible
      role="status"
      aria-label={label}
      borderColor={colors.goldFrame}
      fillColor={colors.goldFill}
      style={styles.frame}>
      <View style={[styles.row, styles.padded]}>
        <Icon name="star" color="warning" size={12} />
        <AppText variant="label" color="warning" style={styles.heading}>
          {heading}
        </AppText>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, styles.padded]}>
        {achievements.map((achievement, index) => (
          <View key={achievement.id} style={styles.row}>
            <BadgeFrame isLocked achievement={achievement} size={24} />
            <AppText variant="label">{titles[index]}</AppText>
          </View>
        ))}
      </ScrollView>
    </PixelFrame>
  );
}

function usePreviewedUnlocks({
  control,
  recordId,
}: UnlockPreviewProps): Achievement[] {
  const {data} = useAccount();
  const {isLoaded, summary, unlockedIds} = useBook();
  const today = useToday();
  const ruleRecord = useWatch({control, compute: toRuleRecord});
  const baseSummary = useMemo(
    () => (recordId ? data.summarizeWithoutRecord(recordId) : summary),
    [data, recordId, summary],
  );
  // Before the first book pull, the account may already hold any achievement.
  if (!isLoaded || !ruleRecord) {
    return [];
  }
  return sortBy(
    previewUnlocks(baseSummary, ruleRecord, unlockedIds, today),
    ({tier}) => tiersFromHighest.indexOf(tier),
  );
}

const styles = StyleSheet.create({
  frame: {gap: 6, paddingHorizontal: 2, paddingVertical: spacing.sm},
  padded: {paddingHorizontal: 10},
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  heading: {flex: 1},
  list: {gap: spacing.md},
});
