import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { applyCodeInput, CODE_LENGTH, type PendingCode } from '@/features/auth/code';
import { getErrorMessage, getRefusal } from '@/features/errors/apiError';
import { useSecondsUntil } from '@/hooks/app/useSecondsUntil';
import { useServices } from '@/services/context';
import type { PhoneCodeRequest } from '@/store/api/generated';

import { useSendCode } from './useSendCode';

/** `verifyCode` rejects with the API's error. */
export function useCodeForm(
  pendingCode: PendingCode,
  verifyCode: (request: PhoneCodeRequest) => Promise<void>,
) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { phone } = pendingCode;
  const { sendCode, isSending, sendError, clearSendError } = useSendCode();
  const [resendTime, setResendTime] = useState(pendingCode.resendTime);
  const resendSeconds = useSecondsUntil(resendTime);
  const [code, setCode] = useState('');
  const [isVerifying, setIsVerifying] = useState(false);
  const [verifyError, setVerifyError] = useState<unknown>(null);

  async function submitCode(completeCode: string) {
    setIsVerifying(true);
    setVerifyError(null);
    try {
      await verifyCode({ phone, code: completeCode });
      haptics.play('success');
    } catch (error) {
      haptics.play('error');
      setVerifyError(error);
      if (!isRetryable(error)) setCode('');
    }
    setIsVerifying(false);
  }

  function changeText(text: string) {
    const newCode = applyCodeInput(code, text);
    if (isVerifying || newCode === code) return;
    setCode(newCode);
    setVerifyError(null);
    clearSendError();
    if (newCode.length === CODE_LENGTH) void submitCode(newCode);
  }

  async function resendCode() {
    setVerifyError(null);
    const newPendingCode = await sendCode(phone);
    if (!newPendingCode) return;
    setResendTime(newPendingCode.resendTime);
    setCode('');
  }

  const error = verifyError ?? sendError;
  return {
    phone,
    code,
    changeText,
    isVerifying,
    isRefused: verifyError !== null && !isRetryable(verifyError),
    errorMessage: error ? getErrorMessage(error, t) : undefined,
    retryVerification:
      verifyError && isRetryable(verifyError) ? () => void submitCode(code) : undefined,
    resendCode,
    resendSeconds,
    isSending,
  };
}

/** The server has not judged the code, so the same one can be sent again. */
function isRetryable(error: unknown): boolean {
  const status = getRefusal(error)?.status;
  return status !== 409 && status !== 422;
}
