import { useTranslation } from 'react-i18next';

import { PhoneForm } from '@/components/auth/PhoneForm';
import { usePhoneForm } from '@/hooks/auth/usePhoneForm';
import type { ScreenProps } from '@/navigation/types';

export function PhoneScreen({ navigation }: ScreenProps<'Phone'>) {
  const { t } = useTranslation();
  const form = usePhoneForm((pendingCode) => navigation.navigate('Code', pendingCode));
  return <PhoneForm title={t('auth.phone.title')} message={t('auth.phone.message')} form={form} />;
}
