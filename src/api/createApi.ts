import axios, {
  HttpStatusCode,
  isAxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';

import {rotateTokens} from './auth/authService';
import {convertRequestError} from './requestErrors';
import {Session, type SessionOptions} from './session';

declare module 'axios' {
  interface AxiosRequestConfig {
    accessToken?: string;
    /** Set on the retry of a request that got a 401. */
    rejectedToken?: string;
  }
}

const REQUEST_TIMEOUT_MS = 20_000;
const PUBLIC_PATH_PREFIX = '/auth/';

export interface Api {
  /** Authenticates requests, retries once after a 401, and rejects with an AppError. */
  http: AxiosInstance;
  session: Session;
}

export function createApi(
  apiUrl: string,
  options: Pick<SessionOptions, 'tokenStorage' | 'onRefusal'>,
): Api {
  const http = axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS});
  const session = new Session({
    ...options,
    rotateTokens: refreshToken => rotateTokens(http, {refreshToken}),
  });
  http.interceptors.request.use(config => authorizeRequest(session, config));
  http.interceptors.response.use(undefined, (error: unknown) =>
    handleRequestError({http, session}, error),
  );
  return {http, session};
}

async function authorizeRequest(
  session: Session,
  config: InternalAxiosRequestConfig,
): Promise<InternalAxiosRequestConfig> {
  if (!config.url?.startsWith(PUBLIC_PATH_PREFIX)) {
    // A retry keeps its first signal, so it is never sent with another user's token.
    config.signal ??= session.getSignal();
    config.accessToken = await session.getValidAccessToken(
      config.rejectedToken,
    );
    config.headers.setAuthorization(`Bearer ${config.accessToken}`);
  }
  return config;
}

async function handleRequestError(
  {http, session}: Api,
  error: unknown,
): Promise<unknown> {
  const appError = convertRequestError(error);
  if (
    isAxiosError(error) &&
    error.response?.status === HttpStatusCode.Unauthorized &&
    error.config?.accessToken
  ) {
    const {accessToken, rejectedToken} = error.config;
    if (!rejectedToken) {
      return http.request({...error.config, rejectedToken: accessToken});
    }
    await session.reportRefusal(appError);
  }
  throw appError;
}
