import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import {Client, escapeIdentifier} from 'pg';

const DEFAULT_DATABASE_URL = 'postgresql:///dotory';
const SOCKET_DIRECTORIES = ['/run/postgresql', '/tmp'];

/** Gives a URL without host or user the defaults of libpq and asyncpg, which node-postgres does not share. */
function toConnectionString(databaseUrl: URL): string {
  const url = new URL(databaseUrl);
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.${process.env.PGPORT ?? 5432}`),
  );
  if (
    !url.host &&
    !url.searchParams.has('host') &&
    !process.env.PGHOST &&
    socketDirectory
  ) {
    url.searchParams.set('host', socketDirectory);
  }
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username);
  }
  return url.href;
}

/** A uniquely named database on the server of `DATABASE_URL`. The API's dev entry creates it. */
export class TemporaryDatabase {
  readonly name: string;
  readonly url: string;

  constructor() {
    const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
    const baseName = url.pathname.slice(1) || 'dotory';
    this.name = `${baseName}_test_${randomBytes(4).toString('hex')}`;
    url.pathname = `/${this.name}`;
    this.url = url.href;
  }

  /** Terminates every connection to this database and returns their count. */
  async terminateConnections(): Promise<number> {
    return this.runAdminQuery(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
      [this.name],
    );
  }

  async drop(): Promise<void> {
    await this.runAdminQuery(
      `DROP DATABASE IF EXISTS ${escapeIdentifier(this.name)} WITH (FORCE)`,
    );
  }

  /** Runs `sql` in the maintenance database and returns the row count. */
  private async runAdminQuery(
    sql: string,
    values: string[] = [],
  ): Promise<number> {
    const url = new URL(this.url);
    url.pathname = '/postgres';
    const client = new Client({connectionString: toConnectionString(url)});
    await client.connect();
    try {
      return (await client.query(sql, values)).rowCount ?? 0;
    } finally {
      await client.end();
    }
  }
}
