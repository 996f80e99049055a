import { SECOND, type ErrorBody } from '@burger/domain';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { store } from '../store';
import { signedOut } from '../store/session';
import { ApiError } from './errors';
import { apiUrl } from './urls';

/** What a proxy answers when the server behind it is down. */
const gatewayStatuses = [502, 503, 504];

export const http = axios.create({
  baseURL: apiUrl,
  timeout: 15 * SECOND,
  transitional: { clarifyTimeoutError: true },
});

function bearer(): string | undefined {
  const { token } = store.getState().session;
  return token ? `Bearer ${token}` : undefined;
}

function toApiError({ code, response }: AxiosError<Partial<ErrorBody> | undefined>): ApiError {
  const refusal = response?.data?.error;
  if (refusal?.code) return new ApiError(refusal.code, refusal, response?.status);
  if (code === 'ETIMEDOUT') return new ApiError('timeout');
  if (!response || gatewayStatuses.includes(response.status)) return new ApiError('offline');
  return new ApiError('server_error', {}, response.status);
}

http.interceptors.request.use((request) => {
  request.headers.Authorization ??= bearer();
  return request;
});

http.interceptors.response.use(
  (response) => {
    onlineManager.setOnline(true);
    return response;
  },
  (failure: AxiosError<Partial<ErrorBody>>) => {
    if (failure.code === 'ERR_CANCELED') throw failure;
    const error = toApiError(failure);
    if (error.code === 'offline') onlineManager.setOnline(false);
    // A late refusal of an earlier sign-in must not end the current one.
    const sentWith = failure.config?.headers.Authorization;
    if (error.status === 401 && sentWith && sentWith === bearer()) store.dispatch(signedOut());
    throw error;
  },
);

const send = async <Answer>(request: AxiosRequestConfig): Promise<Answer> =>
  (await http<Answer>(request)).data;

const withoutBody =
  (method: string) =>
  <Answer>(url: string, config?: AxiosRequestConfig): Promise<Answer> =>
    send({ method, url, ...config });

const withBody =
  (method: string) =>
  <Answer>(url: string, data: unknown = {}, config?: AxiosRequestConfig): Promise<Answer> =>
    send({ method, url, data, ...config });

/** Each call answers with the body, or throws an ApiError. */
export const api = {
  get: withoutBody('get'),
  delete: withoutBody('delete'),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
};

/** A call that is repeated under the same key takes effect once. */
export const once = (key: string): AxiosRequestConfig => ({ headers: { 'Idempotency-Key': key } });
