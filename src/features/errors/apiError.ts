import type { TFunction } from 'i18next';

import type { ErrorResponse } from '@/store/api/generated';

/** The server answered with its error format. For a `status` of 500 or more, retrying may help. */
export interface Refusal extends ErrorResponse {
  kind: 'refusal';
  status: number;
}

/** After any kind but `refusal`, a write may or may not have reached the server. */
export type ApiError = Refusal | { kind: 'timeout' | 'unreachable' | 'unexpected' };

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'kind' in error;
}

export function getRefusal(error: unknown): Refusal | undefined {
  return isApiError(error) && error.kind === 'refusal' ? error : undefined;
}

export function getErrorMessage(error: unknown, t: TFunction): string {
  if (!isApiError(error)) return t('common.errors.unexpected');
  return error.kind === 'refusal' ? error.message : t(`common.errors.${error.kind}`);
}
