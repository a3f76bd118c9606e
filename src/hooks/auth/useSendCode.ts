import { useState } from 'react';

import type { PendingCode } from '@/features/auth/code';
import { getRefusal } from '@/features/errors/apiError';
import { useSendPhoneCodeMutation } from '@/store/api/authApi';

const addSeconds = (seconds: number) => Date.now() + seconds * 1000;

export function useSendCode() {
  const [sendPhoneCode, { isLoading: isSending }] = useSendPhoneCodeMutation();
  const [sendError, setSendError] = useState<unknown>(null);

  /** Resolves to null after a failure, which `sendError` then holds. */
  async function sendCode(phone: string): Promise<PendingCode | null> {
    setSendError(null);
    const { data, error } = await sendPhoneCode({ phoneRequest: { phone } });
    if (data) return { phone, resendTime: addSeconds(data.resendAfterSeconds) };
    const refusal = getRefusal(error);
    // The code that was sent within the last minute is still valid.
    if (refusal?.code === 'resend_too_soon') {
      return { phone, resendTime: addSeconds(Number(refusal.details?.retryAfterSeconds)) };
    }
    setSendError(error);
    return null;
  }

  return { sendCode, isSending, sendError, clearSendError: () => setSendError(null) };
}
