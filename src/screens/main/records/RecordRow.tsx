import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FlatPressable} from '../../../components/FlatPressable';
import {IconButton} from '../../../components/IconButton';
import {
  CardSegment,
  type SegmentPosition,
} from '../../../components/records/CardSegment';
import {RecordSummary} from '../../../components/records/RecordSummary';
import type {LocalDate} from '../../../domain/types';
import {describeRecordDetails} from '../../../i18n/describeRecord';
import {useFormatter} from '../../../i18n/useFormatter';
import type {LocalRecord} from '../../../services/records/RecordIndex';
import {RecordMarks} from './RecordMarks';
import {SwipeActions, type SwipeAction} from './SwipeActions';
import type {RecordActions} from './useRecordActions';
import type {SwipeGroup} from './useSwipeGroup';
import {useTriggeredAchievements} from './useTriggeredAchievements';

interface RecordRowProps extends SegmentPosition {
  record: LocalRecord;
  /** Undefined under the calendar, where the section title is the date. */
  formatDate: ((date: LocalDate) => string) | undefined;
  actions: RecordActions;
  swipeGroup: SwipeGroup;
}

export const RecordRow = memo(function RecordRow({
  record,
  formatDate,
  actions,
  swipeGroup,
  ...position
}: RecordRowProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const achievements = useTriggeredAchievements(record.id);
  const {title, note, syncState} = record;
  const dateText = formatDate?.(record.date);
  const details = describeRecordDetails(record, formatter, dateText);

  const accessibleName = [
    title,
    details,
    syncState !== 'synced' && t(`records.syncState.${syncState}`),
    ...achievements.map(achievement =>
      t('records.unlocked', {title: formatter.localize(achievement.title)}),
    ),
    note,
  ]
    .filter(Boolean)
    .join(', ');

  const swipeActions: SwipeAction[] = [
    {
      label: t('records.menu.logAgainShort'),
      icon: 'repeat',
      fillColor: 'primary',
      onPress: () => actions.logAgain(record),
    },
    {
      label: t('common.delete'),
      icon: 'trash',
      fillColor: 'dangerFill',
      onPress: () => actions.openSheet({step: 'confirmDelete', record}),
    },
  ];

  const openRecord = (): void => {
    swipeGroup.setOpenRow(null);
    if (syncState === 'failed') {
      actions.openSyncQueue(record);
    } else {
      actions.edit(record);
    }
  };

  const openMenu = (): void => {
    swipeGroup.setOpenRow(null);
    actions.openSheet({step: 'menu', record});
  };

  return (
    <CardSegment {...position}>
      <SwipeActions group={swipeGroup} actions={swipeActions}>
        <View style={styles.row}>
          <FlatPressable
            aria-label={accessibleName}
            accessibilityActions={swipeActions.map(({label}) => ({
              name: label,
              label,
            }))}
            onAccessibilityAction={({nativeEvent}) =>
              swipeActions
                .find(({label}) => label === nativeEvent.actionName)
                ?.onPress()
            }
            onPress={openRecord}
            onLongPress={openMenu}
            style={styles.summary}>
            <RecordSummary
              record={record}
              details={details}
              hasCategoryMark={dateText === undefined}>
              <RecordMarks syncState={syncState} achievements={achievements} />
            </RecordSummary>
          </FlatPressable>
          <IconButton
            icon="more"
            color="textSecondary"
            label={t('records.menu.open', {title})}
            onPress={openMenu}
          />
        </View>
      </SwipeActions>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  summary: {flex: 1, paddingVertical: 10, paddingLeft: 10},
});
