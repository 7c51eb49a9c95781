import {
  type AxiosAdapter,
  AxiosError,
  AxiosHeaders,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export interface HttpRequest {
  /** In upper case. */
  method: string;
  path: string;
  query: Record<string, string>;
  bearerToken: string | null;
  /** The parsed JSON body, if there is one. */
  body: unknown;
}

export interface HttpResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export function toHttpRequest(config: InternalAxiosRequestConfig): HttpRequest {
  const url = new URL(config.url ?? '', 'http://localhost');
  const query = Object.fromEntries(url.searchParams);
  for (const [name, value] of Object.entries(config.params ?? {})) {
    if (value !== null && value !== undefined) {
      query[name] = String(value);
    }
  }
  const authorization = String(config.headers.get('Authorization'));
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    query,
    bearerToken: /^Bearer (.+)$/.exec(authorization)?.[1] ?? null,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
  };
}

/** Returns the response, or throws it as an `AxiosError` if `config.validateStatus` rejects it. */
export function toAxiosResponse(
  config: InternalAxiosRequestConfig,
  {status, body, headers}: HttpResponse,
): AxiosResponse {
  const response: AxiosResponse = {
    status,
    statusText: '',
    // Serialised, so that the caller shares no object with the server.
    data: body === undefined ? '' : JSON.stringify(body),
    headers: new AxiosHeaders(headers),
    config,
  };
  if (config.validateStatus && !config.validateStatus(status)) {
    throw new AxiosError(
      `Request failed with status code ${status}`,
      status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
      config,
      undefined,
      response,
    );
  }
  return response;
}

export function createAxiosAdapter(
  handleRequest: (request: HttpRequest) => HttpResponse,
): AxiosAdapter {
  return async config =>
    toAxiosResponse(config, handleRequest(toHttpRequest(config)));
}
