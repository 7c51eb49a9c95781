import {
  AxiosHeaders,
  create as createAxios,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import * as v from 'valibot';
import type {Scheduler} from '../Scheduler';
import {recordSchema} from '../schemas';
import {ApiError} from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

const errorBodySchema = v.fallback(
  v.object({
    code: v.string(),
    fieldErrors: v.nullish(v.record(v.string(), v.string())),
    record: v.nullish(recordSchema),
  }),
  {code: 'unexpected_response'},
);

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  params?: Record<string, string | number | undefined>;
  data?: object;
  token?: string;
}

function createApiError({status, headers, data}: AxiosResponse): ApiError {
  const body = v.parse(errorBodySchema, data);
  const retryAfterSeconds = Number(
    AxiosHeaders.from(headers as AxiosHeaders).get('Retry-After'),
  );
  return new ApiError(body.code, {
    status,
    fieldErrors: body.fieldErrors ?? undefined,
    record: body.record ?? undefined,
    retryAfterSeconds: retryAfterSeconds > 0 ? retryAfterSeconds : undefined,
  });
}

/** Sends requests with a timeout, validates responses, and rejects only with `ApiError`. */
export class HttpClient {
  private readonly axios: AxiosInstance;
  private readonly activeRequests = new Set<() => void>();

  constructor(
    baseURL: string,
    private readonly scheduler: Scheduler,
    adapter?: AxiosAdapter,
  ) {
    this.axios = createAxios({baseURL, adapter, validateStatus: null});
  }

  async requestJson<Body>(
    request: HttpRequest,
    schema: v.GenericSchema<unknown, Body>,
  ): Promise<Body> {
    const response = await this.send(request);
    const result = v.safeParse(schema, response.data);
    if (response.status >= 300 || !result.success) {
      throw createApiError(response);
    }
    return result.output;
  }

  /** Accepts 204 alone, because a captive portal answers every request with 200. */
  async requestNoContent(request: HttpRequest): Promise<void> {
    const response = await this.send(request);
    if (response.status !== 204) {
      throw createApiError(response);
    }
  }

  abortActiveRequests(): void {
    this.activeRequests.forEach(abort => abort());
  }

  private async send({token, ...request}: HttpRequest): Promise<AxiosResponse> {
    // React Native's Android HTTP client has no timeout of its own.
    const controller = new AbortController();
    const abort = (): void => {
      cancelTimeout();
      controller.abort();
    };
    const cancelTimeout = this.scheduler.schedule(abort, REQUEST_TIMEOUT_MS);
    const config: AxiosRequestConfig = {
      ...request,
      headers: token ? {Authorization: `Bearer ${token}`} : {},
      signal: controller.signal,
    };
    this.activeRequests.add(abort);
    try {
      return await this.axios.request(config);
    } catch {
      // The axios error is dropped because it holds the token and the request body.
      throw new ApiError('unreachable');
    } finally {
      cancelTimeout();
      this.activeRequests.delete(abort);
    }
  }
}
