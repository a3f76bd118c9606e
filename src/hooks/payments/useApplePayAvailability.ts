import { useEffect, useState } from 'react';

import { useServices } from '@/services/context';
import { useGetPaymentConfigQuery } from '@/store/api/paymentsApi';

/** Tells whether the server and the device support Apple Pay; undefined until that is known. */
export function useApplePayAvailability(): boolean | undefined {
  const { applePay } = useServices();
  const { data: config, isLoading } = useGetPaymentConfigQuery();
  const [isSupported, setIsSupported] = useState<boolean>();
  const merchantId = config?.applePayMerchantId;

  useEffect(() => {
    if (merchantId)
      applePay.isAvailable(merchantId).then(setIsSupported, () => setIsSupported(false));
  }, [applePay, merchantId]);

  if (isLoading) return undefined;
  return merchantId ? isSupported : false;
}
