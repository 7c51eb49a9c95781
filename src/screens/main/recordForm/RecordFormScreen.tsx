import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import type {ScreenHeaderProps} from '../../../components/ScreenHeader';
import {ScrollContent} from '../../../components/ScrollContent';
import {spacing} from '../../../theme/metrics';
import {DraftFields} from './DraftFields';
import {UnlockPreview} from './UnlockPreview';
import type {RecordForm} from './useRecordForm';

interface RecordFormScreenProps {
  form: RecordForm;
  header: ScreenHeaderProps;
  /** The edited record, which the unlock preview must not count twice. */
  recordId?: string;
  /** Shown above the fields. */
  notice?: ReactNode;
  saveLabel: string;
  secondaryAction?: ButtonProps;
}

/** The layout that New record and Edit record share. */
export function RecordFormScreen({
  form,
  header,
  recordId,
  notice,
  saveLabel,
  secondaryAction,
}: RecordFormScreenProps): ReactElement {
  const {t} = useTranslation();
  const {draftForm, scroller, discardGuard, writeError} = form;
  return (
    <Screen
      header={header}
      footer={
        <>
          {writeError !== null && <Notice tone="error" message={writeError} />}
          {writeError === null && !form.isWriting && (
            <UnlockPreview control={draftForm.control} recordId={recordId} />
          )}
          <View style={styles.actionRow}>
            {secondaryAction && (
              <Button
                {...secondaryAction}
                variant="secondary"
                size="small"
                style={styles.action}
              />
            )}
            <Button
              label={saveLabel}
              onPress={form.saveAndClose}
              style={styles.action}
            />
          </View>
        </>
      }>
      <ScrollContent ref={scroller.attachScrollView()}>
        <View ref={scroller.attachView('content')} style={styles.content}>
          {notice}
          <DraftFields draftForm={draftForm} scroller={scroller} />
        </View>
      </ScrollContent>
      {discardGuard.isPrompting && (
        <ConfirmDialog
          title={t('recordForm.discardDialog.title')}
          message={t('recordForm.discardDialog.message')}
          confirmLabel={t('recordForm.discardDialog.discard')}
          cancelLabel={t('recordForm.discardDialog.keepEditing')}
          onConfirm={discardGuard.confirmDiscard}
          onCancel={discardGuard.cancelDiscard}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  actionRow: {flexDirection: 'row', gap: spacing.sm},
  action: {flex: 1},
});
