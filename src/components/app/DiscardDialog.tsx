import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui';

interface DiscardDialogProps {
  visible: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({ onDiscard, ...dialogProps }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      icon="create-outline"
      tone="warning"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      closeLabel={t('common.discard.keep')}
      action={{ label: t('common.discard.action'), variant: 'destructive', onPress: onDiscard }}
    />
  );
}
