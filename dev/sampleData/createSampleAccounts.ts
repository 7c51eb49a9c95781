import {isAxiosError} from 'axios';
import {addCalendarDays, toLocalDate} from '../../src/domain/dates';
import type {Language, LocalDate} from '../../src/domain/types';
import {FakeClock} from '../fakes/FakeClock';
import {setServerClockOffset} from '../realServer/devRoutes';
import {generateHistory, generateVisits} from './generateHistory';
import {
  type Credentials,
  SampleAccount,
  type SampleVisit,
} from './SampleAccount';
import {testLogins} from './testLogins';
import {yearOfVisits} from './yearOfVisits';

export type SampleAccountName = keyof typeof testLogins;

export interface SampleHistory {
  recordCount: number;
  /** Defaults to Korean. */
  language?: Language;
  /** Defaults to generated visits over the span of the records. */
  getVisits?(today: LocalDate): SampleVisit[];
}

const SEED = 1;

export const sampleHistories: Record<SampleAccountName, SampleHistory> = {
  newAccount: {recordCount: 0},
  yearOfUse: {
    recordCount: 250,
    getVisits: today =>
      yearOfVisits.map(([ageDayCount, province, district]) => ({
        province,
        district,
        firstVisitedOn: addCalendarDays(today, -ageDayCount),
      })),
  },
  largeAccount: {recordCount: 10_000},
};

function hasStatus(error: unknown, status: number): boolean {
  return isAxiosError(error) && error.response?.status === status;
}

/** Runs `action` with the server's clock at 13:00 in Seoul on a past `date`, then resets the clock. */
async function runOnDate(
  apiUrl: string,
  date: LocalDate,
  action: () => Promise<unknown>,
): Promise<void> {
  const offsetMs = Date.parse(`${date}T13:00:00+09:00`) - Date.now();
  await setServerClockOffset(apiUrl, Math.min(offsetMs, 0));
  try {
    await action();
  } finally {
    await setServerClockOffset(apiUrl, 0);
  }
}

/** Adds visits on their own dates, which moves the dev server's clock for all of its clients meanwhile. */
export async function addPastVisits(
  apiUrl: string,
  account: SampleAccount,
  visits: readonly SampleVisit[],
): Promise<void> {
  for (const visit of visits) {
    await runOnDate(apiUrl, visit.firstVisitedOn, () =>
      account.addVisits([visit]),
    );
  }
}

/** Uploads the part of `history` that `account` lacks, and marks its unlocks seen. */
export async function fillAccount(
  apiUrl: string,
  account: SampleAccount,
  {recordCount, language, getVisits}: SampleHistory,
  onClockRestored?: () => void,
): Promise<void> {
  const today = toLocalDate(new FakeClock().getNow());
  const options = {recordCount, language, today, seed: SEED};

  const visits = getVisits?.(today) ?? generateVisits(options);
  const storedVisitCount = (await account.listVisits()).length;
  await addPastVisits(apiUrl, account, visits.slice(storedVisitCount));
  onClockRestored?.();

  // Fixed IDs make a repeated upload harmless when the stored count has changed since.
  const records = generateHistory(options).map((fields, index) => ({
    ...fields,
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
  }));
  const book = await account.getBook();
  await account.uploadRecords(records.slice(book.recordCount));
  await account.markUnlocksSeen();
}

/** Returns null when the login exists with another password. */
async function signInOrSignUp(
  apiUrl: string,
  credentials: Credentials,
): Promise<SampleAccount | null> {
  try {
    return await SampleAccount.signUp(apiUrl, credentials);
  } catch (error) {
    if (!hasStatus(error, 409)) {
      throw error;
    }
  }
  return SampleAccount.signIn(apiUrl, credentials).catch((error: unknown) => {
    if (hasStatus(error, 401)) {
      return null;
    }
    throw error;
  });
}

/**
 * Creates the test logins through the API of a dev server, in order. A second
 * call resumes an interrupted one. An account whose password was changed is skipped.
 * `onClockRestored` is called for each account once its visits no longer move the server's clock.
 */
export async function createSampleAccounts(
  apiUrl: string,
  names = Object.keys(testLogins) as SampleAccountName[],
  onClockRestored?: () => void,
): Promise<void> {
  for (const name of names) {
    const account = await signInOrSignUp(apiUrl, testLogins[name]);
    if (account && sampleHistories[name].recordCount > 0) {
      await fillAccount(
        apiUrl,
        account,
        sampleHistories[name],
        onClockRestored,
      );
    }
  }
}
