import {
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import { REQUEST_TIMEOUT_MS } from '@/constants/network';
import type { ApiError } from '@/features/errors/apiError';

import { connectivityChanged } from '../slices/network';
import { type SessionState, tokenRefused } from '../slices/session';
import type { SettingsState } from '../slices/settings';
import type { ThunkExtra } from '../thunkExtra';
import type { ErrorResponse } from './generated';

// RootState would be a circular type here, since it contains the API's own state.
type RequestState = {
  network: { isOnline: boolean };
  session: SessionState;
  settings: SettingsState;
};

type BaseQuery = BaseQueryFn<FetchArgs, unknown, ApiError, Pick<FetchBaseQueryArgs, 'fetchFn'>>;

export const baseQuery: BaseQuery = async (args, api, options) => {
  const getState = api.getState as () => RequestState;
  const { network, session, settings } = getState();
  const sendRequest = fetchBaseQuery({
    baseUrl: (api.extra as ThunkExtra).services.config.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    fetchFn: options?.fetchFn,
    prepareHeaders(headers) {
      headers.set('Accept-Language', settings.language);
      if (session.token) headers.set('Authorization', `Bearer ${session.token}`);
    },
  });

  const result = await sendRequest(args, api, options);
  // A reply that outlives its sign-in must not reach the next user.
  if (api.signal.aborted || getState().session.token !== session.token) {
    return { error: { kind: 'unexpected' } };
  }
  const error = result.error && convertError(result.error, result.meta?.request);
  if (error?.kind === 'unreachable') api.dispatch(connectivityChanged(false));
  // A reply to a request from before the connection dropped does not show that it is back.
  else if (error?.kind !== 'timeout' && !network.isOnline) api.dispatch(connectivityChanged(true));
  if (session.token && result.error?.status === 401) api.dispatch(tokenRefused());
  return error ? { error } : { data: result.data };
};

function convertError({ status, data }: FetchBaseQueryError, request?: Request): ApiError {
  // React Native's AbortSignal has no reason, so RTK Query reports a timeout as FETCH_ERROR.
  if (request?.signal.aborted) return { kind: 'timeout' };
  if (status === 'FETCH_ERROR') return { kind: 'unreachable' };
  if (typeof status === 'number' && isErrorResponse(data)) {
    return { ...data, kind: 'refusal', status };
  }
  return { kind: 'unexpected' };
}

function isErrorResponse(data: unknown): data is ErrorResponse {
  return typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
}
