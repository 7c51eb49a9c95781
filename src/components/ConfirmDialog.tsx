import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. Shown while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      title={title}
      message={message}
      onClose={onCancel}
      actions={[
        {label: confirmLabel, variant: 'danger', onPress: onConfirm},
        {
          label: cancelLabel ?? t('common.cancel'),
          variant: 'secondary',
          onPress: onCancel,
        },
      ]}
    />
  );
}
