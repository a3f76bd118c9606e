import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import type { PendingCode } from '@/features/auth/code';
import { useCodeForm } from '@/hooks/auth/useCodeForm';
import { useAddPhoneMutation } from '@/store/api/profileApi';

export function useAddPhoneCode(pendingCode: PendingCode, onAdded: () => void) {
  const { t } = useTranslation();
  const [addPhone] = useAddPhoneMutation();
  return useCodeForm(pendingCode, async (phoneCodeRequest) => {
    await addPhone({ phoneCodeRequest }).unwrap();
    toast.success(t('account.addPhone.added'));
    onAdded();
  });
}
