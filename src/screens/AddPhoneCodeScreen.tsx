import { CodeForm } from '@/components/auth/CodeForm';
import { useAddPhoneCode } from '@/hooks/account/useAddPhoneCode';
import type { ScreenProps } from '@/navigation/types';

export function AddPhoneCodeScreen({ navigation, route }: ScreenProps<'AddPhoneCode'>) {
  return <CodeForm form={useAddPhoneCode(route.params, () => navigation.popToTop())} />;
}
