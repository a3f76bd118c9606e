import { useTranslation } from 'react-i18next';

import { getErrorMessage, getRefusal } from '@/features/errors/apiError';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that could not load. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={getRefusal(error) ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone="neutral"
      title={t('common.errors.title')}
      message={getErrorMessage(error, t)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
