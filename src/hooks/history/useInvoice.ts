import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { toast } from 'sonner-native';

import { useServices } from '@/services/context';
import { useGetInvoiceQuery } from '@/store/api/historyApi';
import { getLoadError } from '@/store/api/queryResult';

export function useInvoice(orderId: string, documentRef: RefObject<View | null>) {
  const { t } = useTranslation();
  const { imageSharing } = useServices();
  const query = useGetInvoiceQuery({ orderId });
  const [isSharing, setIsSharing] = useState(false);

  async function shareInvoice() {
    setIsSharing(true);
    await imageSharing
      .shareView(documentRef, t('invoice.title'))
      .catch(() => toast.error(t('invoice.shareFailed')));
    setIsSharing(false);
  }

  return {
    invoice: query.data,
    error: getLoadError(query),
    reloadInvoice: query.refetch,
    isSharing,
    shareInvoice,
  };
}
