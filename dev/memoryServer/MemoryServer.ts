import type {AxiosAdapter} from 'axios';
import type {BannerCreative} from '../../src/platform/ads/AdBanner';
import type {Clock} from '../../src/platform/clock/Clock';
import {createUuid} from '../fakes/createUuid';
import {FakeClock} from '../fakes/FakeClock';
import {accountRoutes} from './accountRoutes';
import {AccountTable} from './AccountTable';
import {createAuthRoutes} from './authRoutes';
import {HttpError} from './HttpError';
import {
  createAxiosAdapter,
  type HttpRequest,
  type HttpResponse,
} from './httpMessages';
import type {MemoryAccount} from './MemoryAccount';
import {recordRoutes} from './recordRoutes';
import {RecordTable} from './RecordTable';
import {regionRoutes} from './regionRoutes';
import type {RequestContext, Routes} from './Route';

const MAX_BODY_BYTES = 64 * 1024;

const sessionRoutes = {...accountRoutes, ...recordRoutes, ...regionRoutes};
const textEncoder = new TextEncoder();

export interface MemoryServerOptions {
  /** Pass a device's `FakeClock` to move both together. Defaults to the system time. */
  clock?: Pick<Clock, 'getNow'>;
  createUuid?: () => string;
  createRecordTable?: () => RecordTable;
}

/** The API's routes over in-memory state. Each request is handled synchronously, so it is atomic. */
export class MemoryServer {
  banner: BannerCreative | null = null;
  maxRecordCount = 100_000;
  readonly accounts: AccountTable;
  readonly adapter: AxiosAdapter = createAxiosAdapter(request =>
    this.handleRequest(request),
  );
  private readonly clock: Pick<Clock, 'getNow'>;
  private readonly createUuid: () => string;
  private readonly publicRoutes: Routes<RequestContext> = {
    ...createAuthRoutes(),
    'GET /banner': () => ({status: 200, body: {banner: this.banner}}),
    'GET /health': () => ({status: 200, body: {status: 'ok'}}),
  };

  constructor(options: MemoryServerOptions = {}) {
    this.clock = options.clock ?? new FakeClock();
    this.createUuid = options.createUuid ?? createUuid;
    this.accounts = new AccountTable({
      getNow: () => this.clock.getNow(),
      createUuid: this.createUuid,
      createRecordTable: options.createRecordTable ?? (() => new RecordTable()),
    });
  }

  /** Returns the stored state of the password account `loginId`, for inspection. */
  getAccount(loginId: string): MemoryAccount {
    const account = this.accounts.findAccount('password', loginId);
    if (!account) {
      throw new Error(`No account has the loginId "${loginId}"`);
    }
    return account;
  }

  /** Makes every token of `loginId` give 401 `session_expired`. */
  revokeSessions(loginId: string): void {
    this.accounts.revokeSessions(this.getAccount(loginId));
  }

  handleRequest(request: HttpRequest): HttpResponse {
    try {
      return this.routeRequest(request);
    } catch (error) {
      if (error instanceof HttpError) {
        return error.response;
      }
      throw error;
    }
  }

  private routeRequest(request: HttpRequest): HttpResponse {
    if (
      textEncoder.encode(JSON.stringify(request.body)).length > MAX_BODY_BYTES
    ) {
      throw new HttpError('body_too_large');
    }
    const pathTemplate = request.path.replace(
      /^\/records\/.+/,
      '/records/{id}',
    );
    const routeKey = `${request.method} ${pathTemplate}`;
    const context: RequestContext = {
      ...request,
      accounts: this.accounts,
      now: this.clock.getNow(),
      maxRecordCount: this.maxRecordCount,
      createUuid: this.createUuid,
    };
    const handlePublicRequest = this.publicRoutes[routeKey];
    if (handlePublicRequest) {
      return handlePublicRequest(context);
    }
    const handleSessionRequest = sessionRoutes[routeKey];
    if (!handleSessionRequest) {
      throw new HttpError('not_found');
    }
    const session = this.accounts.requireSession(request.bearerToken);
    return handleSessionRequest({
      ...context,
      session,
      account: session.account,
    });
  }
}
