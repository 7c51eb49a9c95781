import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {RecordSummary} from '../../../components/records/RecordSummary';
import {Sheet} from '../../../components/Sheet';
import {describeRecordDetails} from '../../../i18n/describeRecord';
import {useFormatter} from '../../../i18n/useFormatter';
import type {LocalRecord} from '../../../services/records/RecordIndex';
import {spacing} from '../../../theme/metrics';
import {MenuItem} from './MenuItem';
import type {RecordActions, RecordSheetState} from './useRecordActions';
import {useTriggeredAchievements} from './useTriggeredAchievements';

interface StepProps {
  record: LocalRecord;
  actions: RecordActions;
}

/** A record's menu and its delete confirmation share one modal, because iOS refuses a second one. */
export function RecordSheet({
  step,
  record,
  actions,
}: RecordSheetState & StepProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const dateText = formatter.formatDate(record.date);
  const isMenu = step === 'menu';
  return (
    <Sheet
      title={t(isMenu ? 'records.menu.title' : 'records.delete.title')}
      onClose={actions.closeSheet}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <RecordSummary
          record={record}
          details={describeRecordDetails(record, formatter, dateText)}
        />
        {isMenu ? (
          <RecordMenu record={record} actions={actions} />
        ) : (
          <DeleteConfirmation record={record} actions={actions} />
        )}
      </ScrollView>
    </Sheet>
  );
}

function RecordMenu({record, actions}: StepProps): ReactElement {
  const {t} = useTranslation();
  const {localize} = useFormatter();
  const achievements = useTriggeredAchievements(record.id);
  const closeAndRun = (action: () => void) => (): void => {
    actions.closeSheet();
    action();
  };
  return (
    <View>
      {record.syncState === 'failed' && (
        <MenuItem
          label={t('records.menu.review')}
          image={<Icon name="warning" color="error" />}
          onPress={closeAndRun(() => actions.openSyncQueue(record))}
        />
      )}
      <MenuItem
        label={t('records.menu.logAgain')}
        hint={record.note ? t('records.menu.logAgainHint') : undefined}
        image={<Icon name="repeat" color="accent" />}
        onPress={closeAndRun(() => actions.logAgain(record))}
      />
      <MenuItem
        label={t('common.edit')}
        image={<Icon name="edit" color="accent" />}
        onPress={closeAndRun(() => actions.edit(record))}
      />
      {achievements.map(({id, title, badgeAsset}) => (
        <MenuItem
          key={id}
          label={t('records.unlocked', {title: localize(title)})}
          image={<Badge badgeAsset={badgeAsset} size={24} />}
          onPress={closeAndRun(() => actions.openAchievement(id))}
        />
      ))}
      <MenuItem
        label={t('common.delete')}
        color="error"
        image={<Icon name="trash" color="error" />}
        onPress={() => actions.openSheet({step: 'confirmDelete', record})}
      />
    </View>
  );
}

// Cancel lies where the menu's Delete was, so a double tap cannot confirm.
function DeleteConfirmation({record, actions}: StepProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.confirmation}>
      <AppText color="textSecondary" style={styles.message}>
        {t('records.delete.message')}
      </AppText>
      <Button
        label={t('common.delete')}
        variant="danger"
        onPress={() => {
          actions.closeSheet();
          actions.delete(record);
        }}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={actions.closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  confirmation: {gap: spacing.sm},
  message: {marginHorizontal: spacing.xs, marginBottom: spacing.xs},
});
