import debounce from 'lodash-es/debounce';
import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Divider} from '../../../components/Divider';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {TextBox} from '../../../components/TextBox';
import {
  qualifications,
  type Qualification,
} from '../../../domain/qualifications';
import {searchQualifications} from '../../../domain/qualificationSearch';
import {spacing} from '../../../theme/metrics';
import {useAnnouncement} from '../../../utils/useAnnouncement';
import {QualificationRow} from './QualificationRow';

interface QualificationPickerProps {
  selectedCode: string | null;
  onSelect: (qualification: Qualification) => void;
  onMoveToLearning: (query: string) => void;
  onClose: () => void;
}

const SEARCH_DEBOUNCE_MS = 120;

export function QualificationPicker({
  selectedCode,
  onSelect,
  onMoveToLearning,
  onClose,
}: QualificationPickerProps): ReactElement {
  const {t} = useTranslation();
  const listRef = useRef<FlatList<Qualification>>(null);
  const [query, setQuery] = useState('');
  // The previous results stay until the search for the next query has run.
  const [results, setResults] = useState(qualifications);
  const runSearch = useMemo(
    () =>
      debounce(
        (text: string) => setResults(searchQualifications(text)),
        SEARCH_DEBOUNCE_MS,
      ),
    [],
  );
  useEffect(() => runSearch.cancel, [runSearch]);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [results]);

  const countText = t('recordForm.picker.count', {count: results.length});
  useAnnouncement(countText);

  function changeQuery(text: string): void {
    setQuery(text);
    runSearch(text);
  }

  const moveAction = {
    label: t('recordForm.picker.moveToLearning'),
    onPress: () => onMoveToLearning(query),
  };

  return (
    <Sheet
      isFullHeight
      title={t('recordForm.labels.qualificationCode')}
      onClose={onClose}>
      <TextBox
        autoFocus
        icon="search"
        label={t('recordForm.picker.search')}
        placeholder={t('recordForm.picker.searchPlaceholder')}
        value={query}
        onChangeText={changeQuery}
        onSubmitEditing={runSearch.flush}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        accessory={
          query !== '' && (
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('recordForm.picker.clear')}
              onPress={() => changeQuery('')}
            />
          )
        }
      />
      <AppText variant="tag" color="textSecondary" style={styles.count}>
        {countText}
      </AppText>
      <FlatList
        ref={listRef}
        data={results}
        keyExtractor={({code}) => code}
        renderItem={({item}) => (
          <QualificationRow
            qualification={item}
            isSelected={item.code === selectedCode}
            onSelect={onSelect}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            scene="sceneSearch"
            title={t('recordForm.picker.noMatch')}
            message={t('recordForm.picker.notListed')}
          />
        }
        ListFooterComponent={
          results.length === 0 ? null : (
            <View style={styles.footer}>
              <Notice
                tone="info"
                title={t('recordForm.picker.notFound')}
                message={t('recordForm.picker.notListed')}>
                <Button {...moveAction} size="small" variant="secondary" />
              </Notice>
            </View>
          )
        }
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
      {/* Outside the list, so that it stays above the keyboard. */}
      {results.length === 0 && <Button {...moveAction} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  count: {paddingHorizontal: spacing.xs},
  list: {flex: 1},
  listContent: {flexGrow: 1},
  footer: {paddingTop: spacing.sm},
});
