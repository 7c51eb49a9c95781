import type {LifeRecord} from '../../domain/types';

interface ApiErrorDetails {
  status?: number;
  fieldErrors?: Record<string, string>;
  retryAfterSeconds?: number;
  record?: LifeRecord;
}

/**
 * A failed request. `code` is the server's error code, or one of the client's:
 * - `unreachable`: a network error or the timeout.
 * - `unexpected_response`: a body that the API does not define, as from a proxy or a captive portal.
 */
export class ApiError extends Error {
  /** Null when no response arrived. */
  readonly status: number | null;
  /** An error code for each refused field of the request body. */
  readonly fieldErrors: Record<string, string>;
  readonly retryAfterSeconds: number | null;
  /** The stored record, on `revision_conflict`. */
  readonly record: LifeRecord | null;

  constructor(
    readonly code: string,
    details: ApiErrorDetails = {},
  ) {
    super(`Request failed with ${code} (status ${details.status ?? 'none'})`);
    this.name = 'ApiError';
    this.status = details.status ?? null;
    this.fieldErrors = details.fieldErrors ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
    this.record = details.record ?? null;
  }

  /** True when the server refused the request's content, so that repeating it cannot succeed. */
  get isRefusal(): boolean {
    const {status} = this;
    return (
      status !== null &&
      status >= 400 &&
      status < 500 &&
      ![401, 408, 429].includes(status)
    );
  }
}
