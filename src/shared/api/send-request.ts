import axios, { AxiosError, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import { getDevice } from '../device';
import { getSession, removeSession } from '../session';
import {
  createOfflineError,
  createResponseError,
  createTimeoutError,
  type ApiError,
} from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

/** The error type of the generated hooks. */
export type ErrorType<Body> = ApiError & Body;

function convertToApiError({ response, code }: AxiosError, hasTimeoutElapsed: boolean): ApiError {
  if (response && response.status >= 400)
    return createResponseError(response.status, response.data);
  // On Android, React Native reports an elapsed timeout as a network error.
  return code === AxiosError.ETIMEDOUT || hasTimeoutElapsed
    ? createTimeoutError()
    : createOfflineError();
}

/** For requests that do not go through `sendRequest`, such as images and streamed uploads. */
export function getAuthorizationHeaders(): Record<string, string> {
  const session = getSession();
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

/** Sends every generated API call. Resolves to the response body, or throws an `ApiError`. */
export async function sendRequest<Result>(
  request: AxiosRequestConfig,
  overrides?: AxiosRequestConfig,
): Promise<Result> {
  const headers: AxiosRequestConfig['headers'] = {
    ...getAuthorizationHeaders(),
    ...request.headers,
    ...overrides?.headers,
  };
  const startedAtMs = Date.now();
  try {
    const response = await axios.request<Result>({
      baseURL: getDevice().apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      ...request,
      ...overrides,
      headers,
    });
    return response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;

    const timeoutMs = error.config?.timeout || Infinity;
    const apiError = convertToApiError(error, Date.now() - startedAtMs >= timeoutMs);
    const isCurrentSession = headers.Authorization === getAuthorizationHeaders().Authorization;
    if (apiError.code === 'not_signed_in' && isCurrentSession) await removeSession();
    throw apiError;
  }
}
