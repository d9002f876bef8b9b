import type { Account, Tokens } from '@throughline/domain/accounts';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { jwtDecode } from 'jwt-decode';
import { TOKEN_REFRESH_MARGIN_MS } from '../config';
import { ConnectionError, hasErrorCode, sendHttpRequest } from './http';
import { createSingleFlight } from './singleFlight';

interface ApiClientOptions {
  http: AxiosInstance;
  tokens: Tokens;
  /** Aborts every request of this client. */
  signal: AbortSignal;
  getServerTime(): number;
  saveTokens(tokens: Tokens): Promise<void>;
  onReachabilityChange(isReachable: boolean): void;
  onRefreshRefused(): void;
}

export function decodeAccessToken(tokens: Tokens): { sub: string; sid: string; exp: number } {
  return jwtDecode(tokens.access_token);
}

/** Sends the requests of one sign-in, and keeps its access token current. */
export class ApiClient {
  private readonly options: ApiClientOptions;
  private tokens: Tokens;

  constructor(options: ApiClientOptions) {
    this.options = options;
    this.tokens = options.tokens;
  }

  readonly fetchAccount = createSingleFlight(() => this.fetchJson<Account>('/me'));

  async getAccessToken(): Promise<string> {
    const remainingMs = decodeAccessToken(this.tokens).exp * 1000 - this.options.getServerTime();
    if (remainingMs < TOKEN_REFRESH_MARGIN_MS) await this.refreshTokens();
    return this.tokens.access_token;
  }

  /** Reads with one retry. */
  fetchJson<Body>(url: string, params?: object): Promise<Body> {
    const fetchOnce = async (): Promise<Body> => (await this.sendRequest<Body>({ url, params })).data;
    return fetchOnce().catch((error: unknown) => {
      if (error instanceof ConnectionError || hasErrorCode(error, 'service_unavailable')) return fetchOnce();
      throw error;
    });
  }

  /** After a 401 it refreshes the tokens once and repeats the request. */
  async sendRequest<Body>(request: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const sendWithToken = (token: string): Promise<AxiosResponse<Body>> =>
      this.sendTrackedRequest({
        ...request,
        headers: { ...request.headers, Authorization: `Bearer ${token}` },
      });
    const accessToken = await this.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      if (accessToken === this.tokens.access_token) await this.refreshTokens();
      return sendWithToken(this.tokens.access_token);
    }
  }

  private readonly refreshTokens = createSingleFlight(async () => {
    const request = {
      method: 'POST',
      url: '/auth/refresh',
      data: { refresh_token: this.tokens.refresh_token },
    };
    const response = await this.sendTrackedRequest<Tokens>(request).catch((error: unknown) => {
      if (hasErrorCode(error, 'invalid_token')) this.options.onRefreshRefused();
      throw error;
    });
    if (!this.options.signal.aborted) await this.options.saveTokens(response.data);
    this.tokens = response.data;
  });

  private async sendTrackedRequest<Body>(request: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const { http, signal, onReachabilityChange } = this.options;
    try {
      const response = await sendHttpRequest<Body>(http, { ...request, signal });
      onReachabilityChange(true);
      return response;
    } catch (error) {
      onReachabilityChange(
        !(error instanceof ConnectionError) && !hasErrorCode(error, 'service_unavailable'),
      );
      throw error;
    }
  }
}
