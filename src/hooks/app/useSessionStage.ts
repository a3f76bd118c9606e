import { useState } from 'react';

import { getRefusal } from '@/features/errors/apiError';
import { useGetProfileQuery } from '@/store/api/profileApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { restoreSession } from '@/store/session';

type SessionStage =
  | { name: 'restoring' | 'loadingProfile' | 'signedOut' | 'profileSetup' | 'ready' }
  | { name: 'failed'; error: unknown; retryLaunch: () => void };

/** Decides which group of screens the navigator shows. */
export function useSessionStage(): SessionStage {
  const dispatch = useAppDispatch();
  const { restoration, token, ownerId } = useAppSelector((state) => state.session);
  const { currentData: profile, error, refetch } = useGetProfileQuery(undefined, { skip: !token });
  // Remembered, so that a refetch that fails does not close profile setup and lose the typed name.
  const [tokenWithoutProfile, setTokenWithoutProfile] = useState<string | null>(null);
  if (getRefusal(error)?.code === 'profile_required' && token !== tokenWithoutProfile) {
    setTokenWithoutProfile(token);
  }

  if (restoration === 'pending') return { name: 'restoring' };
  if (restoration === 'failed') {
    return { name: 'failed', error: null, retryLaunch: () => void dispatch(restoreSession()) };
  }
  if (!token) return { name: 'signedOut' };
  if (profile && profile.id === ownerId) return { name: 'ready' };
  if (token === tokenWithoutProfile) return { name: 'profileSetup' };
  return error ? { name: 'failed', error, retryLaunch: refetch } : { name: 'loadingProfile' };
}
