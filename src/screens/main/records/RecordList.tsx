import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef, type ReactElement} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import {floatingButtonClearance} from '../../../components/FloatingAddButton';
import {SectionHeader} from '../../../components/records/SectionHeader';
import {useRefreshControl} from '../../../components/useRefreshControl';
import type {LocalDate} from '../../../domain/types';
import type {LocalRecord} from '../../../services/records/RecordIndex';
import {RecordRow} from './RecordRow';
import {RecordSheet} from './RecordSheet';
import {useRecordActions} from './useRecordActions';
import {useSwipeGroup} from './useSwipeGroup';

export interface RecordSection {
  key: string;
  data: readonly LocalRecord[];
}

export interface RecordListProps {
  sections: readonly RecordSection[];
  formatSectionTitle: (key: string) => string;
  /** Omitted when the section title is the date. A new function renders every row again. */
  formatRowDate?: (date: LocalDate) => string;
  header?: ReactElement;
  /** Shown in place of the rows when there are none. */
  emptyContent: ReactElement;
  /** A change scrolls back to the top. */
  filterKey?: string;
}

/** The virtualised rows of every view of the Records tab, with their swipe actions and menu. */
export function RecordList({
  sections,
  formatSectionTitle,
  formatRowDate,
  header,
  emptyContent,
  filterKey,
}: RecordListProps): ReactElement {
  const listRef = useRef<SectionList<LocalRecord, RecordSection>>(null);
  const {actions, sheet} = useRecordActions();
  const {swipeGroup, isScrollEnabled} = useSwipeGroup();
  const refreshControl = useRefreshControl();
  const isEmpty = sections.every(({data}) => data.length === 0);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({y: 0, animated: false});
  }, [filterKey]);

  return (
    <>
      <SectionList
        ref={listRef}
        sections={sections}
        renderSectionHeader={({section}) => (
          <SectionHeader
            title={formatSectionTitle(section.key)}
            recordCount={section.data.length}
          />
        )}
        renderItem={({item, index, section}) => (
          <RecordRow
            record={item}
            formatDate={formatRowDate}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            actions={actions}
            swipeGroup={swipeGroup}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={isEmpty ? emptyContent : null}
        ListFooterComponentStyle={styles.footer}
        refreshControl={refreshControl}
        scrollEnabled={isScrollEnabled}
        onScrollBeginDrag={() => swipeGroup.setOpenRow(null)}
        stickySectionHeadersEnabled
        // On Android, clipping detaches sticky headers and translated rows wrongly.
        removeClippedSubviews={false}
        initialNumToRender={10}
        maxToRenderPerBatch={3}
        updateCellsBatchingPeriod={16}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {sheet && <RecordSheet {...sheet} actions={actions} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: floatingButtonClearance},
  footer: {flexGrow: 1},
});
