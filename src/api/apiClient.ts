import axios, {
  CanceledError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type {Services} from '../services';
import {convertToApiError} from './apiError';
import {TokenStore} from './tokenStore';
import type {TokenPair} from './types.generated';

export const REQUEST_TIMEOUT_MS = 10_000;

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Marks the repeat that follows a token refresh. */
    isRetry?: boolean;
  }
}

export interface ApiClientEvents {
  /** The server no longer accepts the patient's tokens. */
  onSessionExpired(): void;
}

const createBearerHeader = (token: string) => ({
  Authorization: `Bearer ${token}`,
});

const isUnauthorized = (error: unknown) =>
  convertToApiError(error).errorCode === 'unauthorized';

/** Sends API requests, and owns the patient's tokens and their renewal. */
export class ApiClient {
  private readonly tokenStore: TokenStore;
  private readonly plainHttp: AxiosInstance;
  private readonly patientHttp: AxiosInstance;
  private pendingRefresh: Promise<void> | null = null;
  /** Counts ended sessions, so that a late response never reaches the next one. */
  private sessionNumber = 0;

  constructor(
    services: Pick<Services, 'apiUrl' | 'httpAdapter' | 'secureStorage'>,
    private readonly events: ApiClientEvents,
  ) {
    const defaults = {
      baseURL: services.apiUrl,
      adapter: services.httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: {clarifyTimeoutError: true},
      validateStatus: (status: number) => status < 300 || status === 304,
    };
    this.tokenStore = new TokenStore(services.secureStorage);
    this.plainHttp = axios.create(defaults);
    this.patientHttp = axios.create(defaults);
    this.patientHttp.interceptors.request.use(config => {
      const accessToken = this.getAccessToken();
      if (accessToken) {
        config.headers.set(createBearerHeader(accessToken));
      }
      return config;
    });
    this.patientHttp.interceptors.response.use(undefined, error =>
      this.retryAfterRefresh(error),
    );
  }

  /** Sends a request with the patient's access token, if there is one. */
  async sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const {sessionNumber} = this;
    const response = await this.patientHttp.request(config);
    this.assertSameSession(sessionNumber);
    return response;
  }

  sendGuestRequest(
    config: AxiosRequestConfig,
    guestToken: string,
  ): Promise<AxiosResponse> {
    return this.plainHttp.request({
      ...config,
      headers: {...config.headers, ...createBearerHeader(guestToken)},
    });
  }

  getAccessToken(): string | undefined {
    return this.tokenStore.getTokens()?.accessToken;
  }

  /** Rotates the tokens. Concurrent callers share one request. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.rotateTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  restoreSession(): Promise<void> {
    return this.tokenStore.loadTokens();
  }

  startSession(tokens: TokenPair): Promise<void> {
    return this.tokenStore.saveTokens(tokens);
  }

  /** Forgets the tokens and discards the responses that are still in flight. */
  endSession(): Promise<void> {
    this.sessionNumber += 1;
    return this.tokenStore.clearTokens();
  }

  /** Revokes the session on the server. It keeps its own copy of the tokens, so `endSession` need not wait. */
  async revokeSession(): Promise<void> {
    const tokens = this.tokenStore.getTokens();
    if (!tokens) {
      return;
    }
    const sendSignOut = ({accessToken}: TokenPair) =>
      this.plainHttp.post('/auth/sign-out', undefined, {
        headers: createBearerHeader(accessToken),
      });
    try {
      await sendSignOut(tokens);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      await sendSignOut(await this.requestTokens(tokens));
    }
  }

  private async retryAfterRefresh(error: unknown): Promise<AxiosResponse> {
    const config = axios.isAxiosError(error) ? error.config : undefined;
    const accessToken = this.getAccessToken();
    if (!config || !accessToken || !isUnauthorized(error)) {
      throw error;
    }
    if (config.isRetry) {
      this.events.onSessionExpired();
      throw error;
    }
    // A parallel request may have replaced the rejected token already.
    if (config.headers.Authorization === `Bearer ${accessToken}`) {
      await this.refreshTokens();
    }
    return this.patientHttp.request({...config, isRetry: true});
  }

  private async rotateTokens(): Promise<void> {
    const {sessionNumber} = this;
    const tokens = this.tokenStore.getTokens();
    if (!tokens) {
      throw new CanceledError('There is no session to refresh');
    }
    try {
      const newTokens = await this.requestTokens(tokens);
      this.assertSameSession(sessionNumber);
      await this.tokenStore.saveTokens(newTokens);
    } catch (error) {
      // Only the server's refusal ends the session; a network error never does.
      if (isUnauthorized(error) && sessionNumber === this.sessionNumber) {
        this.events.onSessionExpired();
      }
      throw error;
    }
  }

  private async requestTokens({refreshToken}: TokenPair): Promise<TokenPair> {
    const response = await this.plainHttp.post('/auth/refresh', {refreshToken});
    return response.data;
  }

  private assertSameSession(sessionNumber: number): void {
    if (sessionNumber !== this.sessionNumber) {
      throw new CanceledError('The session ended during the request');
    }
  }
}
