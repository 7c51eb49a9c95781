import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
  isAxiosError,
} from 'axios';
import {type HttpRequest, toAxiosResponse, toHttpRequest} from './httpMessages';

export type Fault =
  /** The server never sees the request. */
  | {kind: 'lostRequest'}
  /** The server handles the request, and the caller gets a network error. */
  | {kind: 'lostResponse'}
  /** The server never sees the request, and the caller gets this response. */
  | {
      kind: 'status';
      status: number;
      body?: unknown;
      headers?: Record<string, string>;
    }
  /** The request, or its response, is delayed until `waitForRelease` resolves. */
  | {kind: 'heldRequest' | 'heldResponse'; waitForRelease: () => Promise<void>};

export interface FaultOptions {
  /** A prefix of "METHOD /path", such as "POST /records" or "GET". Defaults to every request. */
  route?: string;
  /** The number of requests to affect; 1 by default, and may be Infinity. */
  count?: number;
}

export interface LoggedRequest extends HttpRequest {
  fault: Fault['kind'] | null;
  /** The response status, also of a lost response. Null while there is none. */
  status: number | null;
}

export interface HeldRequest {
  /** Resolves when a matching request is being held. */
  arrival: Promise<void>;
  release(): void;
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Waits for `release`, but rejects like a real adapter when the caller aborts first. */
function waitUnlessAborted(
  release: Promise<void>,
  {signal}: InternalAxiosRequestConfig,
): Promise<void> {
  return new Promise((resolve, reject) => {
    signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    release.then(resolve, reject);
  });
}

/** One device's connection: wraps an axios adapter, logs its requests and injects faults. */
export class FaultInjector {
  readonly requests: LoggedRequest[] = [];
  /** While set, every request is lost. */
  isOffline = false;
  private rules: {fault: Fault; route: string; count: number}[] = [];

  constructor(private readonly innerAdapter: AxiosAdapter) {}

  readonly adapter: AxiosAdapter = async config => {
    const request = toHttpRequest(config);
    const fault = this.takeFault(request);
    const entry: LoggedRequest = {
      ...request,
      fault: fault?.kind ?? null,
      status: null,
    };
    this.requests.push(entry);

    switch (fault?.kind) {
      case undefined:
        return this.forwardRequest(config, entry);
      case 'lostRequest':
        throw createNetworkError(config);
      case 'lostResponse':
        await this.forwardRequest(config, entry).catch(() => undefined);
        throw createNetworkError(config);
      case 'status':
        entry.status = fault.status;
        return toAxiosResponse(config, fault);
      case 'heldRequest':
        await waitUnlessAborted(fault.waitForRelease(), config);
        return this.forwardRequest(config, entry);
      case 'heldResponse':
        return this.forwardRequest(config, entry).finally(() =>
          waitUnlessAborted(fault.waitForRelease(), config),
        );
    }
  };

  addFault(fault: Fault, {route = '', count = 1}: FaultOptions = {}): void {
    this.rules.push({fault, route, count});
  }

  /** Holds the next request that matches `route`, before or after the server handles it. */
  holdNext(
    route = '',
    kind: 'heldRequest' | 'heldResponse' = 'heldRequest',
  ): HeldRequest {
    let release!: () => void;
    const released = new Promise<void>(resolve => (release = resolve));
    const arrival = new Promise<void>(resolve => {
      const waitForRelease = (): Promise<void> => {
        resolve();
        return released;
      };
      this.addFault({kind, waitForRelease}, {route});
    });
    return {arrival, release};
  }

  clearFaults(): void {
    this.rules = [];
  }

  /** Returns the logged requests that match `route`, a prefix of "METHOD /path". */
  findRequests(route: string): LoggedRequest[] {
    return this.requests.filter(request => matchesRoute(request, route));
  }

  private takeFault(request: HttpRequest): Fault | undefined {
    if (this.isOffline) {
      return {kind: 'lostRequest'};
    }
    const rule = this.rules.find(
      ({route, count}) => count > 0 && matchesRoute(request, route),
    );
    if (rule) {
      rule.count -= 1;
    }
    return rule?.fault;
  }

  private async forwardRequest(
    config: InternalAxiosRequestConfig,
    entry: LoggedRequest,
  ): Promise<AxiosResponse> {
    try {
      const response = await this.innerAdapter(config);
      entry.status = response.status;
      return response;
    } catch (error) {
      entry.status = isAxiosError(error)
        ? (error.response?.status ?? null)
        : null;
      throw error;
    }
  }
}

function matchesRoute({method, path}: HttpRequest, route: string): boolean {
  return `${method} ${path}`.startsWith(route);
}
