/** Fault injection below the store's axios interceptors. */
import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type {AppStore} from '../../src/store/types';

export type Request = InternalAxiosRequestConfig;
export type RequestHandler = (request: Request) => Promise<AxiosResponse>;

export const sendRequest: RequestHandler = axios.getAdapter('http');

/** Routes all later requests of `store` to `handler`. Returns the live list of their routes. */
export function interceptRequests(
  store: AppStore,
  handler: RequestHandler,
): string[] {
  const routes: string[] = [];
  store.dispatch((_dispatch, _getState, {http}) => {
    http.defaults.adapter = request => {
      routes.push(getRoute(request));
      return handler(request);
    };
  });
  return routes;
}

/** Routes the next request for `route` to `handler`, and all others to the server. */
export function interceptNextRequest(
  store: AppStore,
  route: string,
  handler: RequestHandler,
): string[] {
  let isHandled = false;
  return interceptRequests(store, request => {
    if (isHandled || getRoute(request) !== route) {
      return sendRequest(request);
    }
    isHandled = true;
    return handler(request);
  });
}

/** For example `POST /sync`. */
export function getRoute({method, url}: Request): string {
  return `${method?.toUpperCase()} ${url}`;
}

export function buildResponse(
  request: Request,
  data: unknown,
  status = 200,
): AxiosResponse {
  return {config: request, data, status, statusText: '', headers: {}};
}

export async function rejectWithStatus(
  request: Request,
  status: number,
  code?: string,
): Promise<never> {
  const response = buildResponse(request, code ? {error: {code}} : '', status);
  throw new AxiosError(`Status ${status}`, undefined, request, {}, response);
}

export async function dropRequest(request: Request): Promise<never> {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
}

export async function dropResponse(request: Request): Promise<never> {
  await sendRequest(request);
  return dropRequest(request);
}

export async function sendRequestTwice(
  request: Request,
): Promise<AxiosResponse> {
  await sendRequest(request);
  return sendRequest(request);
}
