import {jwtDecode} from 'jwt-decode';

import type {SessionTokens, TokenStorage} from '../types/adapters';
import {MS_PER_SECOND} from '../utils/dates';
import {AppError, getErrorCode, throwStorageError} from '../utils/errors';
import {createMutex} from '../utils/mutex';

const EXPIRY_MARGIN_MS = 30_000;

interface AccessTokenClaims {
  iat: number;
  exp: number;
}

export type SessionRefusal = 'accountDeleted' | 'sessionExpired';

export interface SessionOptions {
  tokenStorage: TokenStorage;
  rotateTokens(refreshToken: string): Promise<SessionTokens>;
  onRefusal(refusal: SessionRefusal): Promise<void>;
}

/** Throws if the session that issued `signal` has ended. */
export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new AppError('sessionExpired', 'The session has ended');
  }
}

/** Holds the signed-in user's tokens and refreshes them. */
export class Session {
  private readonly options: SessionOptions;
  private readonly tokenStorageMutex = createMutex();
  private controller = new AbortController();
  private tokens: SessionTokens | null = null;
  /** On the device's clock. */
  private expiresAtMs = 0;
  private pendingRefresh: Promise<string> | null = null;

  constructor(options: SessionOptions) {
    this.options = options;
  }

  /** Returns whether the token storage held a session. */
  async restoreTokens(): Promise<boolean> {
    this.tokens = await this.options.tokenStorage.readTokens();
    if (this.tokens) {
      const {exp} = jwtDecode<AccessTokenClaims>(this.tokens.accessToken);
      this.expiresAtMs = exp * MS_PER_SECOND;
    }
    return this.tokens !== null;
  }

  /** Persists before use: using a refresh token invalidates its stored predecessor. */
  async storeTokens(tokens: SessionTokens): Promise<void> {
    const signal = this.getSignal();
    await this.tokenStorageMutex
      .runExclusive(() => this.options.tokenStorage.writeTokens(tokens))
      .catch(throwStorageError);
    assertNotAborted(signal);
    // The lifetime instead of `exp`, so that a fast clock does not refresh on every request.
    const {iat, exp} = jwtDecode<AccessTokenClaims>(tokens.accessToken);
    this.expiresAtMs = Date.now() + (exp - iat) * MS_PER_SECOND;
    this.tokens = tokens;
  }

  /** Aborts the session's requests synchronously, then empties the token storage. */
  clearTokens(): Promise<void> {
    this.abortRequests();
    this.tokens = null;
    return this.tokenStorageMutex
      .runExclusive(() => this.options.tokenStorage.clearTokens())
      .catch(throwStorageError);
  }

  getTokens(): SessionTokens | null {
    return this.tokens;
  }

  /** Take the signal before a request, and check it before persisting the response. */
  getSignal(): AbortSignal {
    return this.controller.signal;
  }

  abortRequests(): void {
    this.controller.abort();
    this.controller = new AbortController();
    this.pendingRefresh = null;
  }

  /** Refreshes first if the access token is about to expire or equals `rejectedToken`. */
  async getValidAccessToken(rejectedToken?: string): Promise<string> {
    if (!this.tokens) {
      throw new AppError('sessionExpired', 'No user is signed in');
    }
    const {accessToken, refreshToken} = this.tokens;
    const isExpiring = Date.now() >= this.expiresAtMs - EXPIRY_MARGIN_MS;
    if (isExpiring || accessToken === rejectedToken) {
      this.pendingRefresh ??= this.refreshTokens(refreshToken);
    }
    return this.pendingRefresh ?? accessToken;
  }

  /** Calls `onRefusal` if `error` is the server's refusal of the session. */
  async reportRefusal(error: unknown): Promise<void> {
    const code = getErrorCode(error);
    if (code === 'sessionExpired' || code === 'accountDeleted') {
      await this.options.onRefusal(code);
    }
  }

  private async refreshTokens(refreshToken: string): Promise<string> {
    const signal = this.getSignal();
    try {
      const tokens = await this.options.rotateTokens(refreshToken);
      assertNotAborted(signal);
      await this.storeTokens(tokens);
      return tokens.accessToken;
    } catch (error) {
      assertNotAborted(signal);
      await this.reportRefusal(error);
      throw error;
    } finally {
      if (!signal.aborted) {
        this.pendingRefresh = null;
      }
    }
  }
}
