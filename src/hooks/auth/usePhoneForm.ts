import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PendingCode } from '@/features/auth/code';
import { formatPhoneInput, parsePhoneNumber } from '@/features/auth/phoneNumber';
import { getErrorMessage } from '@/features/errors/apiError';

import { useSendCode } from './useSendCode';

export function usePhoneForm(onCodeSent: (pendingCode: PendingCode) => void) {
  const { t } = useTranslation();
  const { sendCode, isSending, sendError, clearSendError } = useSendCode();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(newText: string) {
    setText(formatPhoneInput(newText));
    setIsInvalid(false);
    clearSendError();
  }

  async function submitPhone() {
    const phone = parsePhoneNumber(text);
    setIsInvalid(phone === null);
    if (phone === null || isSending) return;
    const pendingCode = await sendCode(phone);
    if (pendingCode) onCodeSent(pendingCode);
  }

  return {
    text,
    changeText,
    submitPhone,
    isSending,
    fieldError: isInvalid ? t('auth.phone.invalid') : undefined,
    errorMessage: sendError ? getErrorMessage(sendError, t) : undefined,
  };
}
