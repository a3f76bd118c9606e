import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { InvoiceDocument } from '@/components/history/InvoiceDocument';
import { InvoiceSkeleton } from '@/components/skeletons/InvoiceSkeleton';
import { Button, ErrorState, Screen } from '@/components/ui';
import { useInvoice } from '@/hooks/history/useInvoice';
import type { ScreenProps } from '@/navigation/types';

export function InvoiceScreen({ route }: ScreenProps<'Invoice'>) {
  const { t } = useTranslation();
  const documentRef = useRef<View>(null);
  const { invoice, error, reloadInvoice, isSharing, shareInvoice } = useInvoice(
    route.params.orderId,
    documentRef,
  );
  const shareButton = (
    <Button
      icon="share-outline"
      label={t('invoice.share')}
      busy={isSharing}
      onPress={shareInvoice}
    />
  );
  return (
    <Screen title={t('invoice.title')} footer={invoice && shareButton}>
      {invoice && <InvoiceDocument ref={documentRef} invoice={invoice} />}
      {!invoice &&
        (error ? <ErrorState error={error} onRetry={reloadInvoice} /> : <InvoiceSkeleton />)}
    </Screen>
  );
}
