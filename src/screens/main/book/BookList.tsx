import {useScrollToTop} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {memo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {ChipTabs} from '../../../components/ChipTabs';
import {useRefreshControl} from '../../../components/useRefreshControl';
import type {Book} from '../../../context/useBook';
import {categories} from '../../../domain/catalog';
import type {CategoryId} from '../../../domain/types';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';
import {BookOverview} from './BookOverview';
import {CategoryCards} from './CategoryCards';

type CategoryFilter = CategoryId | 'all';

const TABS_INDEX = 1;
const allCategoryIds = categories.map(({id}) => id);

export const BookList = memo(function BookList({
  book,
}: {
  book: Book;
}): ReactElement {
  const {t} = useTranslation();
  const {localize} = useFormatter();
  const styles = useStyles();
  const refreshControl = useRefreshControl();
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const overviewHeight = useRef(0);
  useScrollToTop(scrollViewRef);

  const selectFilter = (nextFilter: CategoryFilter): void => {
    setFilter(nextFilter);
    // The category starts right under the tabs, which stay where they were tapped.
    scrollViewRef.current?.scrollTo({
      y: Math.min(scrollOffset.current, overviewHeight.current),
      animated: false,
    });
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      stickyHeaderIndices={[TABS_INDEX]}
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      refreshControl={refreshControl}>
      <BookOverview
        book={book}
        onLayout={({nativeEvent}) => {
          overviewHeight.current = nativeEvent.layout.height;
        }}
      />
      <View style={styles.tabs}>
        <ChipTabs<CategoryFilter>
          label={t('book.categories')}
          options={[
            {value: 'all', label: t('common.all')},
            ...categories.map(({id, name}) => ({
              value: id,
              label: localize(name),
            })),
          ]}
          value={filter}
          onChange={selectFilter}
        />
      </View>
      <CategoryCards
        key={filter}
        categoryIds={filter === 'all' ? allCategoryIds : [filter]}
        book={book}
      />
    </ScrollView>
  );
});

const useStyles = makeStyles(({colors}) => ({
  tabs: {paddingVertical: spacing.xs, backgroundColor: colors.background},
}));
