import {memo, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {NoRecords} from '../../../components/records/NoRecords';
import {searchRecords} from '../../../domain/recordSearch';
import type {RecordCategoryId} from '../../../domain/types';
import type {LocalRecord} from '../../../services/records/RecordIndex';
import {spacing} from '../../../theme/metrics';
import {useAnnouncement} from '../../../utils/useAnnouncement';
import {MonthlyRecordList} from './MonthlyRecordList';

interface SearchResultsProps {
  records: readonly LocalRecord[];
  query: string;
  categoryId: RecordCategoryId | null;
  onChangeCategory: (categoryId: null) => void;
}

export const SearchResults = memo(function SearchResults({
  records,
  query,
  categoryId,
  onChangeCategory,
}: SearchResultsProps): ReactElement {
  const {t} = useTranslation();
  const results = useMemo(
    () => searchRecords(records, query, categoryId),
    [records, query, categoryId],
  );
  const countText = t('records.search.resultCount', {count: results.length});
  useAnnouncement(countText);

  const noResults =
    categoryId === null ? (
      <EmptyState scene="sceneSearch" message={t('records.search.noResults')} />
    ) : (
      <EmptyState
        scene="sceneSearch"
        message={t('records.search.noResultsInCategory')}
        action={{
          label: t('records.search.searchAll'),
          variant: 'secondary',
          onPress: () => onChangeCategory(null),
        }}
      />
    );

  return (
    <MonthlyRecordList
      records={results}
      filterKey={`${categoryId} ${query}`}
      header={
        results.length > 0 ? (
          <AppText variant="label" color="accent" style={styles.count}>
            {countText}
          </AppText>
        ) : undefined
      }
      emptyContent={records.length === 0 ? <NoRecords /> : noResults}
    />
  );
});

const styles = StyleSheet.create({
  count: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm},
});
