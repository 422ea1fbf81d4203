import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import type { ZodType } from 'zod';
import { ApiError } from './ApiError';
import { zErrorResponse } from './generated/zod.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
  /** Called when the server refuses the current token. */
  onUnauthorized(): void;
}

export class ApiClient {
  private readonly http: AxiosInstance;
  private token: string | null = null;

  constructor(private readonly options: ApiClientOptions) {
    this.http = axios.create({
      baseURL: options.baseUrl,
      adapter: options.adapter,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    });
  }

  setToken(token: string | null): void {
    this.token = token;
  }

  getUrl(path: string): string {
    return this.options.baseUrl + path;
  }

  getAuthHeaders(): Record<string, string> {
    return this.token ? { Authorization: `Bearer ${this.token}` } : {};
  }

  /** Returns the response body, validated by `responseSchema`. Rejects with `ApiError`. */
  async fetchJson<Body>(
    responseSchema: ZodType<Body>,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    return responseSchema.parse(await this.sendRequest(config));
  }

  /** Returns the unvalidated response body. Rejects with `ApiError`. */
  async sendRequest(config: AxiosRequestConfig): Promise<unknown> {
    const authHeaders = this.getAuthHeaders();
    const response = await this.http
      .request({ ...config, headers: { ...config.headers, ...authHeaders } })
      .catch(() => {
        throw new ApiError('server_unreachable');
      });
    if (response.status >= 300) {
      throw this.handleErrorResponse(
        response.status,
        response.data,
        authHeaders,
      );
    }
    return response.data;
  }

  /** Converts the error response to a request that was sent with `requestHeaders`. */
  handleErrorResponse(
    statusCode: number,
    body: unknown,
    requestHeaders: Record<string, string>,
  ): ApiError {
    // A body in another format comes from a proxy that could not reach the server.
    const code =
      zErrorResponse.safeParse(body).data?.code ?? 'server_unreachable';
    const hasCurrentToken =
      requestHeaders.Authorization === this.getAuthHeaders().Authorization;
    if (code === 'unauthorized' && hasCurrentToken) {
      this.options.onUnauthorized();
    }
    return new ApiError(code, statusCode);
  }
}
