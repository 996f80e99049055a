import type { ErrorCode } from '@burger/domain';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { http } from '../api/client';

export type Call = { route: string; body: unknown; params: unknown; headers: Record<string, unknown> };

/** Keyed like 'GET /menu'. An answer is a body, or a function of the call that returns or throws one. */
export type Answers = Record<string, object | ((call: Call) => unknown)>;

class Refusal {
  constructor(
    readonly status: number,
    readonly error: object,
  ) {}
}

export const refuse =
  (status: number, code: ErrorCode, details = {}) =>
  () => {
    throw new Refusal(status, { code, message: code, ...details });
  };

export const unreachable = () => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
};

export const timesOut = () => {
  throw new AxiosError('Timed out', AxiosError.ETIMEDOUT);
};

/** Answers the app's calls below axios's interceptors. A test may change `answers` as it goes. */
export function serve(answers: Answers) {
  const calls: Call[] = [];
  http.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const call = { route, body, params: config.params, headers: config.headers.toJSON() };
    calls.push(call);
    const respond = (status: number, data: unknown): AxiosResponse => ({
      status,
      data,
      config,
      headers: {},
      statusText: '',
    });
    const answer = answers[route] ?? refuse(404, 'not_found');
    try {
      return respond(200, typeof answer === 'function' ? await answer(call) : answer);
    } catch (thrown) {
      if (!(thrown instanceof Refusal)) throw thrown;
      const response = respond(thrown.status, { error: thrown.error });
      throw new AxiosError(route, AxiosError.ERR_BAD_REQUEST, config, undefined, response);
    }
  };
  return { answers, callsTo: (route: string) => calls.filter((call) => call.route === route) };
}
