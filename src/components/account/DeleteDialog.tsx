import { WriteNotice } from '@/components/app/WriteNotice';
import { Dialog } from '@/components/ui';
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
      <WriteNotice errorMessage={errorMessage} />
    </Dialog>
  );
}
