import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { getErrorMessage } from '@/features/errors/apiError';
import { useServices } from '@/services/context';
import {
  useCreateShareLinkMutation,
  useGetShareLinkQuery,
  useRevokeShareLinkMutation,
} from '@/store/api/trackingApi';

export function useShareMove(orderId: string) {
  const { t } = useTranslation();
  const { textSharing } = useServices();
  const { data: link } = useGetShareLinkQuery({ orderId });
  const [createLink, { isLoading: isCreating }] = useCreateShareLinkMutation();
  const [revokeLink, { isLoading: isRevoking }] = useRevokeShareLinkMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: () => Promise<void>) {
    setErrorMessage(null);
    await action().catch((error: unknown) => setErrorMessage(getErrorMessage(error, t)));
  }

  async function shareLink() {
    const { url } = await createLink({ orderId }).unwrap();
    await textSharing.shareText(t('sharing.message', { url }));
  }

  async function stopSharing() {
    await revokeLink({ orderId }).unwrap();
    toast.success(t('sharing.stopped'));
  }

  return {
    isShared: Boolean(link?.url),
    isCreating,
    isRevoking,
    errorMessage,
    shareLink: () => void runAction(shareLink),
    stopSharing: () => void runAction(stopSharing),
  };
}
