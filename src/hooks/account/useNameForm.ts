import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@/constants/textLimits';
import { getErrorMessage } from '@/features/errors/apiError';
import { isTooLong } from '@/features/text/length';
import { useLanguage } from '@/i18n/useLanguage';
import { useSaveProfileMutation } from '@/store/api/profileApi';

/** Saves the name with the app's current language. The first save creates the profile. */
export function useNameForm(initialName: string, onSaved?: () => void) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const [saveProfile, { isLoading: isSaving, error }] = useSaveProfileMutation();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const fullName = name.trim();
  const isBlank = !/[\p{L}\p{N}]/u.test(name);

  async function submitName() {
    setHasSubmitted(true);
    if (isBlank || isTooLong(name, MAX_NAME_LENGTH) || isSaving) return;
    const { data } = await saveProfile({ profileRequest: { fullName, language } });
    if (data) onSaved?.();
  }

  return {
    name,
    setName,
    submitName,
    isSaving,
    fieldError: hasSubmitted && isBlank ? t('account.name.required') : undefined,
    errorMessage: error && getErrorMessage(error, t),
  };
}
