import type { PendingCode } from '@/features/auth/code';
import { useSignInWithPhoneMutation } from '@/store/api/authApi';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/session';

import { useCodeForm } from './useCodeForm';

export function useSignInCode(pendingCode: PendingCode) {
  const dispatch = useAppDispatch();
  const [signInWithPhone] = useSignInWithPhoneMutation();
  return useCodeForm(pendingCode, async (phoneCodeRequest) => {
    const { accessToken } = await signInWithPhone({ phoneCodeRequest }).unwrap();
    await dispatch(startSession(accessToken));
  });
}
