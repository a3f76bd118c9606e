import { useTranslation } from 'react-i18next';

import { PhoneForm } from '@/components/auth/PhoneForm';
import { usePhoneForm } from '@/hooks/auth/usePhoneForm';
import type { ScreenProps } from '@/navigation/types';

export function AddPhoneScreen({ navigation }: ScreenProps<'AddPhone'>) {
  const { t } = useTranslation();
  const form = usePhoneForm((pendingCode) => navigation.navigate('AddPhoneCode', pendingCode));
  return (
    <PhoneForm
      title={t('account.addPhone.title')}
      message={t('account.addPhone.message')}
      form={form}
    />
  );
}
