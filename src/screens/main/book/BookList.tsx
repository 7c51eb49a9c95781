import {useScrollToTop} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {memo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, RefreshControl, View} from 'react-native';
import {ChipTabs} from '../../../components/ChipTabs';
import type {Book} from '../../../context/useBook';
import {useRefresh} from '../../../context/useSyncStatus';
import {categories} from '../../../domain/catalog';
import type {CategoryId} from '../../../domain/types';
import {useFormatter} from '../../../i18n/useFormatter';
import {spacing} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';
import {BookOverview} from './BookOverview';
import {CategoryCard} from './CategoryCard';

type CategoryFilter = CategoryId | 'all';
type Row = CategoryId | 'tabs';

/** Index 0 is the list header, and index 1 the tabs. */
const STICKY_INDEXES = [1];
/** In viewport heights. It spans the whole book, so that every slot is exposed to screen readers. */
const WINDOW_SIZE = 61;

function listRows(filter: CategoryFilter): Row[] {
  return filter === 'all'
    ? ['tabs', ...categories.map(({id}) => id)]
    : ['tabs', filter];
}

/** The first paint has one category; the others follow one batch at a time. */
export const BookList = memo(function BookList({
  book,
}: {
  book: Book;
}): ReactElement {
  const {t} = useTranslation();
  const {localize} = useFormatter();
  const colors = useColors();
  const styles = useStyles();
  const {isRefreshing, refresh} = useRefresh();
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const listRef = useRef<FlatList<Row>>(null);
  const scrollOffset = useRef(0);
  const overviewHeight = useRef(0);
  useScrollToTop(listRef);

  const selectFilter = (nextFilter: CategoryFilter): void => {
    setFilter(nextFilter);
    // The category starts right under the tabs, which stay where they were tapped.
    listRef.current?.scrollToOffset({
      offset: Math.min(scrollOffset.current, overviewHeight.current),
      animated: false,
    });
  };

  const renderRow = ({item}: {item: Row}): ReactElement =>
    item === 'tabs' ? (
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
    ) : (
      <CategoryCard categoryId={item} book={book} />
    );

  return (
    <FlatList
      ref={listRef}
      data={listRows(filter)}
      keyExtractor={row => row}
      renderItem={renderRow}
      ListHeaderComponent={
        <BookOverview
          book={book}
          onLayout={({nativeEvent}) => {
            overviewHeight.current = nativeEvent.layout.height;
          }}
        />
      }
      stickyHeaderIndices={STICKY_INDEXES}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      windowSize={WINDOW_SIZE}
      removeClippedSubviews={false}
      onScroll={({nativeEvent}) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
});

const useStyles = makeStyles(({colors}) => ({
  tabs: {paddingVertical: spacing.xs, backgroundColor: colors.background},
}));
