import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { getErrorMessage } from '@/features/errors/apiError';
import { useDisabledReason } from '@/hooks/app/useDisabledReason';
import type { DeletionBlockers } from '@/store/api/generated';
import { useDeleteAccountMutation, useGetDeletionBlockersQuery } from '@/store/api/profileApi';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/slices/session';

/** A provider can confirm a refund without any event reaching the app. */
const POLLING_INTERVAL_MS = 5_000;

function hasBlocker(blockers: DeletionBlockers): boolean {
  const { activeOrder, hasPendingPayment, balanceHalalas } = blockers;
  return activeOrder !== null || hasPendingPayment || balanceHalalas > 0;
}

export function useAccountDeletion() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useGetDeletionBlockersQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const [deleteAccount, { isLoading: isDeleting, error }] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isBlocked = query.data !== undefined && hasBlocker(query.data);

  async function confirmDeletion() {
    const result = await deleteAccount();
    setIsConfirming(false);
    if (result.error) return;
    toast.success(t('account.deletion.deleted'));
    dispatch(signedOut());
  }

  return {
    blockers: isBlocked ? query.data : undefined,
    // If the check fails, deleting stays possible: the server applies the same rules.
    isChecking: query.isLoading,
    disabledReason: useDisabledReason(isBlocked ? t('account.deletion.blockedReason') : undefined),
    isConfirming,
    setIsConfirming,
    confirmDeletion,
    isDeleting,
    errorMessage: error && !isBlocked ? getErrorMessage(error, t) : undefined,
  };
}
