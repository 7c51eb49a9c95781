import {useNavigation} from '@react-navigation/native';
import {memo, useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {RegionCheckPanel} from '../../../components/regionCheck/RegionCheckPanel';
import type {Book} from '../../../context/useBook';
import {useToday} from '../../../context/useToday';
import {getCategoryName, listAchievements} from '../../../domain/catalog';
import type {CategoryId} from '../../../domain/types';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';
import {maxFontScale} from '../../../theme/typography';
import {Slot} from './Slot';
import {getSlotState} from './slotState';

/** The width of the screen that is not grid: the card's margins and padding. */
const GRID_INSET = 42;
/** Column widths at the default text size, below which the longest title word would break. */
const MIN_COLUMN_WIDTH = 92;
const MIN_BOLD_TITLE_COLUMN_WIDTH = 104;

interface CategoryCardProps {
  categoryId: CategoryId;
  book: Book;
}

function useGridLayout(): {columnCount: number; isNarrow: boolean} {
  const {width, fontScale} = useWindowDimensions();
  const scaledWidth = (width - GRID_INSET) / Math.min(fontScale, maxFontScale);
  const columnCount = scaledWidth >= 3 * MIN_COLUMN_WIDTH ? 3 : 2;
  return {
    columnCount,
    isNarrow: scaledWidth / columnCount < MIN_BOLD_TITLE_COLUMN_WIDTH,
  };
}

export const CategoryCard = memo(function CategoryCard({
  categoryId,
  book,
}: CategoryCardProps): ReactElement {
  const {t} = useTranslation();
  const {localize} = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const {columnCount, isNarrow} = useGridLayout();
  const openDetail = useCallback(
    (achievementId: string) =>
      navigation.navigate('AchievementDetail', {achievementId}),
    [navigation],
  );

  const achievements = listAchievements(categoryId);
  const counts = {
    current: achievements.filter(({id}) => book.unlockedIds.has(id)).length,
    target: achievements.length,
  };
  const isComplete = counts.current === counts.target;
  return (
    <Card
      title={localize(getCategoryName(categoryId))}
      accessory={
        <AppText
          variant="label"
          color={isComplete ? 'success' : 'textSecondary'}>
          {t('book.progress.shown', counts)}
        </AppText>
      }
      style={styles.card}>
      <View style={styles.grid}>
        {achievements.map(achievement => (
          <View
            key={achievement.id}
            style={[styles.cell, {width: `${100 / columnCount}%`}]}>
            <Slot
              achievement={achievement}
              {...getSlotState(achievement, book, today)}
              isNarrow={isNarrow}
              onOpen={openDetail}
            />
          </View>
        ))}
      </View>
      {categoryId === 'region' && <RegionCheckPanel />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -5,
  },
  cell: {paddingHorizontal: 3},
});
