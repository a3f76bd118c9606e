import { useTranslation } from 'react-i18next';

import { WriteNotice } from '@/components/app/WriteNotice';
import { Button, ListRow, Notice, RowGroup, Sheet, type SheetProps } from '@/components/ui';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useShareMove } from '@/hooks/tracking/useShareMove';

type ShareSheetProps = Pick<SheetProps, 'visible' | 'onClose'> & { orderId: string };

export function ShareSheet({ orderId, visible, onClose }: ShareSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const share = useShareMove(orderId);
  return (
    <Sheet visible={visible} onClose={onClose} title={t('sharing.title')}>
      <RowGroup>
        <ListRow
          icon="eye-outline"
          tone="primary"
          title={t('sharing.shownTitle')}
          subtitle={t('sharing.shown')}
        />

        <ListRow
          icon="lock-closed-outline"
          title={t('sharing.hiddenTitle')}
          subtitle={t('sharing.hidden')}
        />
      </RowGroup>
      {share.isShared && <Notice tone="success" icon="link" message={t('sharing.active')} />}
      <WriteNotice errorMessage={share.errorMessage} />
      <Button
        icon="share-outline"
        label={t('sharing.share')}
        busy={share.isCreating}
        disabled={!isOnline}
        onPress={share.shareLink}
      />
      {share.isShared && (
        <Button
          variant="destructive"
          label={t('sharing.stop')}
          busy={share.isRevoking}
          disabled={!isOnline}
          onPress={share.stopSharing}
        />
      )}
    </Sheet>
  );
}
