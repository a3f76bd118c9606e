import { useTranslation } from 'react-i18next';

import { Dialog, Notice } from '@/components/ui';
import { useIsOnline } from '@/hooks/app/useIsOnline';

interface DeleteDialogProps {
  visible: boolean;
  title: string;
  message: string;
  actionLabel: string;
  errorMessage?: string;
  isDeleting: boolean;
  onDelete: () => void;
  onClose: () => void;
}

/** Confirms the deletion of a saved card or place. */
export function DeleteDialog(props: DeleteDialogProps) {
  const { actionLabel, errorMessage, isDeleting, onDelete, ...dialogProps } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Dialog
      {...dialogProps}
      icon="trash-outline"
      tone="error"
      action={{
        variant: 'destructive',
        label: actionLabel,
        disabled: !isOnline,
        busy: isDeleting,
        onPress: onDelete,
      }}
    >
      {!isOnline && <Notice tone="neutral" message={t('common.offlineReason')} />}
      {isOnline && errorMessage && <Notice message={errorMessage} />}
    </Dialog>
  );
}
