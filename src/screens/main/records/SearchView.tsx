import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {ChipTabs} from '../../../components/ChipTabs';
import {IconButton} from '../../../components/IconButton';
import {TextBox} from '../../../components/TextBox';
import {recordCategories} from '../../../domain/catalog';
import type {RecordCategoryId} from '../../../domain/types';
import {useFormatter} from '../../../i18n/useFormatter';
import type {LocalRecord} from '../../../services/records/RecordIndex';
import {spacing} from '../../../theme/metrics';
import {SearchResults} from './SearchResults';

export function SearchView({
  records,
}: {
  records: readonly LocalRecord[];
}): ReactElement {
  const {t} = useTranslation();
  const {localize} = useFormatter();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [categoryId, setCategoryId] = useState<RecordCategoryId | null>(null);
  const [searchedQuery, setSearchedQuery] = useState(query);
  // The results follow the keystroke in a task of their own. A deferred value would
  // wait for the list to finish mounting, because each batch of rows interrupts it.
  useEffect(() => {
    const timer = setTimeout(() => setSearchedQuery(query));
    return () => clearTimeout(timer);
  }, [query]);

  const clearQuery = (): void => {
    inputRef.current?.focus();
    setQuery('');
  };

  return (
    <>
      <View style={styles.field}>
        <TextBox
          ref={inputRef}
          label={t('records.search.label')}
          placeholder={t('records.search.placeholder')}
          icon="search"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
          accessory={
            query !== '' && (
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('records.search.clear')}
                onPress={clearQuery}
              />
            )
          }
        />
      </View>
      <ChipTabs<RecordCategoryId | 'all'>
        label={t('records.search.category')}
        options={[
          {value: 'all', label: t('common.all')},
          ...recordCategories.map(({id, name}) => ({
            value: id,
            label: localize(name),
          })),
        ]}
        value={categoryId ?? 'all'}
        onChange={value => setCategoryId(value === 'all' ? null : value)}
      />
      <SearchResults
        records={records}
        query={searchedQuery}
        categoryId={categoryId}
        onChangeCategory={setCategoryId}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: {padding: spacing.md, paddingBottom: spacing.xs},
});
