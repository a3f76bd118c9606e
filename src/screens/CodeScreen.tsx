import { CodeForm } from '@/components/auth/CodeForm';
import { useSignInCode } from '@/hooks/auth/useSignInCode';
import type { ScreenProps } from '@/navigation/types';

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  return <CodeForm form={useSignInCode(route.params)} />;
}
