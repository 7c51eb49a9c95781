import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';
import {REQUEST_TIMEOUT_MS} from '../../src/services/api/HttpClient';
import type {Scheduler} from '../../src/services/Scheduler';
import {
  type HttpResponse,
  toAxiosResponse,
  toHttpRequest,
} from '../memoryServer/httpMessages';
import type {FaultName, World} from './World';

const MAX_OUTAGE_MS = 60_000;

const requestFaults = [
  'lostRequest',
  'lostResponse',
  'lateRequest',
  'errorStatus',
  'errorAfterCommit',
] satisfies FaultName[];

/** Answers from a proxy, a captive portal or an overloaded API, which store nothing. */
const errorResponses: [number, HttpResponse][] = [
  [4, {status: 503, body: {code: 'service_unavailable'}}],
  [2, {status: 500, body: 'Internal Server Error'}],
  [1, {status: 408}],
  [
    1,
    {status: 429, body: {code: 'rate_limited'}, headers: {'retry-after': '20'}},
  ],
  [1, {status: 200, body: '<html>Accept the terms to use this network</html>'}],
  [1, {status: 401, body: {code: 'session_expired'}}],
];

export interface Connection extends Scheduler {
  deviceName: string;
  isOnline(): boolean;
}

function isRecordPull({method, url}: InternalAxiosRequestConfig): boolean {
  return method === 'get' && url === '/records';
}

function getTitle({data}: InternalAxiosRequestConfig): string {
  return JSON.parse(data ?? '{}').title ?? '';
}

function describeRequest(config: InternalAxiosRequestConfig): string {
  const {method, path} = toHttpRequest(config);
  return `${method} ${path} ${getTitle(config)}`.trimEnd();
}

/** Returns an adapter whose requests and responses travel as events, with latency and faults. */
export function createNetworkAdapter(
  world: World,
  connection: Connection,
): AxiosAdapter {
  const {queue, random, server} = world;
  const pageSize = random.pickElement([2, 5, 1000]);
  let outageEndsAtMs = 0;
  const getLatencyMs = (): number =>
    random.getInteger(10, random.getBoolean(0.9) ? 150 : 3000);

  async function deliverRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    await server.setTime(world.getEpochMs());
    // The app's own page size would fit every account of a run in one page.
    const params = isRecordPull(config)
      ? {...config.params, limit: pageSize}
      : config.params;
    // A request that has left the device is handled even if the device has aborted it.
    const response = await server.adapter({
      ...config,
      params,
      signal: undefined,
    });
    const description = `${describeRequest(config)} -> ${response.status}`;
    world.logEvent(connection.deviceName, 'request', description);
    world.checkInvariant(
      'noServerError',
      response.status < 500,
      () => description,
    );
    world.serverObserver.observeResponse(connection.deviceName, response);
    return response;
  }

  return config =>
    new Promise((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () =>
        reject(new CanceledError()),
      );
      const fail = (): void =>
        reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
      const respond = (response: AxiosResponse): void => {
        connection.schedule(
          () => (connection.isOnline() ? resolve(response) : fail()),
          getLatencyMs(),
        );
      };
      // A lost packet shows as a reset, or as silence until the app's timeout.
      const dropConnection = (): void => {
        if (random.getBoolean(0.7)) {
          connection.schedule(fail, getLatencyMs());
        }
      };

      if (!connection.isOnline()) {
        return fail();
      }
      if (queue.elapsedMs < outageEndsAtMs) {
        return dropConnection();
      }
      if (isRecordPull(config) && world.drawFault('invalidCursor')) {
        world.logEvent(connection.deviceName, 'invalidCursor');
        return respond(
          toAxiosResponse(config, {
            status: 410,
            body: {code: 'cursor_invalid'},
          }),
        );
      }
      const fault = requestFaults.find(name => world.drawFault(name));
      if (fault) {
        world.logEvent(connection.deviceName, fault, describeRequest(config));
      }
      if (fault === 'lostRequest') {
        return dropConnection();
      }
      if (fault === 'errorStatus') {
        return respond(
          toAxiosResponse(config, random.pickWeighted(errorResponses)),
        );
      }
      const delayMs =
        fault === 'lateRequest'
          ? REQUEST_TIMEOUT_MS + random.getInteger(0, 60_000)
          : getLatencyMs();
      // Scheduled on the world's queue, so that it arrives even if the app is killed meanwhile.
      queue.schedule(async () => {
        const response = await deliverRequest(config);
        if (fault === 'lateRequest' && response.status < 300) {
          world.lateTitles.add(getTitle(config));
        }
        if (fault === 'lostResponse') {
          // An outage gives other devices time to change the record before the replay.
          if (config.url?.startsWith('/records') && config.method !== 'get') {
            outageEndsAtMs =
              queue.elapsedMs + random.getInteger(0, MAX_OUTAGE_MS);
          }
          dropConnection();
        } else {
          respond(
            fault === 'errorAfterCommit'
              ? toAxiosResponse(config, {status: 502})
              : response,
          );
        }
      }, delayMs);
    });
}
