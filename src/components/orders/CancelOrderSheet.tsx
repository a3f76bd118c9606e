import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Sheet } from '@/components/ui';
import { isOrderActive } from '@/features/orders/status';
import type { OrderDetail } from '@/store/api/generated';

import { CancellationForm } from './CancellationForm';

interface CancelOrderSheetProps {
  order: OrderDetail;
  visible: boolean;
  onClose: () => void;
}

/** Closes by itself when the order ends. The screen below follows the order's new status. */
export function CancelOrderSheet({ order, visible, onClose }: CancelOrderSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActive = isOrderActive(order.status);
  const needsSupport = isActive && !order.cancellation;

  function openHelp() {
    onClose();
    navigation.navigate('Help', { orderId: order.id });
  }

  return (
    <Sheet
      visible={visible && isActive}
      title={needsSupport ? undefined : t('cancellation.title')}
      onClose={onClose}
    >
      {order.cancellation && <CancellationForm order={order} terms={order.cancellation} />}
      {needsSupport && (
        <>
          <EmptyState
            icon="headset-outline"
            title={t('cancellation.supportTitle')}
            message={t('cancellation.supportMessage')}
          />
          <Button label={t('help.contactSupport')} onPress={openHelp} />
        </>
      )}
      <Button variant="secondary" label={t('cancellation.keepOrder')} onPress={onClose} />
    </Sheet>
  );
}
