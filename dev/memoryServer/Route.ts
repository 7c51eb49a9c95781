import type {AccountTable, Session} from './AccountTable';
import type {HttpRequest, HttpResponse} from './httpMessages';
import type {MemoryAccount} from './MemoryAccount';

export interface RequestContext extends HttpRequest {
  accounts: AccountTable;
  now: Date;
  maxRecordCount: number;
  createUuid(): string;
}

export interface SessionContext extends RequestContext {
  session: Session;
  account: MemoryAccount;
}

/** Handlers by "METHOD /path". `/records/{id}` stands for any record's path. */
export type Routes<Context> = Record<
  string,
  (context: Context) => HttpResponse
>;

export const NO_CONTENT: HttpResponse = {status: 204};
