import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {describeErrorCode} from '../../../i18n/describeError';
import type {EditStatus} from './useRecordEdit';

interface EditNoticeProps {
  status: EditStatus;
  onOpenSyncQueue: () => void;
  onReload: () => void;
}

/** Explains a failed upload, or a change made elsewhere while the form is open. */
export function EditNotice({
  status,
  onOpenSyncQueue,
  onReload,
}: EditNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  switch (status.kind) {
    case 'unchanged':
      return null;
    case 'deleted':
      return (
        <Notice
          tone="warning"
          title={t('recordForm.notice.deletedTitle')}
          message={t('recordForm.notice.deleted')}
        />
      );
    case 'changed':
      return (
        <Notice
          tone="warning"
          title={t('recordForm.notice.changedTitle')}
          message={t('recordForm.notice.changed')}>
          <Button
            size="small"
            variant="secondary"
            label={t('recordForm.notice.reload')}
            onPress={onReload}
          />
        </Notice>
      );
    case 'conflict':
    case 'refused':
      return (
        <Notice
          tone="error"
          title={t('recordForm.notice.failedTitle')}
          message={
            status.kind === 'refused'
              ? describeErrorCode(t, status.code)
              : t('recordForm.notice.conflict')
          }>
          <Button
            size="small"
            variant="secondary"
            label={t('recordForm.notice.openSyncQueue')}
            onPress={onOpenSyncQueue}
          />
        </Notice>
      );
  }
}
