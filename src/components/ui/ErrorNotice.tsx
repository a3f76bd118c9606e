import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/features/errors/apiError';

import { Notice } from './Notice';

/** Reports a failed request beside content that stays. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice
      message={getErrorMessage(error, t)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
