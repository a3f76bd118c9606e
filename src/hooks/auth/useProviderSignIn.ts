import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { authorizeWithProvider } from '@/features/auth/authorization';
import { getErrorMessage } from '@/features/errors/apiError';
import { useServices } from '@/services/context';
import {
  useLazyGetProviderClientQuery,
  useSignInWithAppleMutation,
  useSignInWithGoogleMutation,
} from '@/store/api/authApi';
import type { Provider } from '@/store/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/session';

export function useProviderSignIn() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { signInBrowser } = useServices();
  const [getProviderClient] = useLazyGetProviderClientQuery();
  const [signInWithApple] = useSignInWithAppleMutation();
  const [signInWithGoogle] = useSignInWithGoogleMutation();
  const [busyProvider, setBusyProvider] = useState<Provider | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function completeSignIn(provider: Provider) {
    const client = await getProviderClient({ provider }).unwrap();
    const credentials = await authorizeWithProvider(provider, client, signInBrowser);
    if (!credentials) return;
    const request =
      provider === 'apple'
        ? signInWithApple({ appleIdTokenRequest: credentials })
        : signInWithGoogle({ idTokenRequest: credentials });
    await dispatch(startSession((await request.unwrap()).accessToken));
  }

  async function signIn(provider: Provider) {
    if (busyProvider) return;
    setError(null);
    setBusyProvider(provider);
    await completeSignIn(provider).catch(setError);
    setBusyProvider(null);
  }

  return { signIn, busyProvider, errorMessage: error ? getErrorMessage(error, t) : undefined };
}
