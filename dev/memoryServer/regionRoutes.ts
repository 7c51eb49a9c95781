import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import sortBy from 'lodash-es/sortBy';
import {findDistrictByName} from '../../src/domain/catalog';
import type {LocalDate} from '../../src/domain/types';
import type {Schemas} from './apiTypes';
import {
  createRateLimitError,
  createValidationError,
  HttpError,
} from './HttpError';
import type {MemoryAccount} from './MemoryAccount';
import {
  parseInput,
  regionCheckSchema,
  regionQuerySchema,
} from './requestSchemas';
import type {Routes, SessionContext} from './Route';

const MANUAL_CHECK_INTERVAL_MS = millisecondsInMinute;

function isTodaySomewhere(date: LocalDate, now: Date): boolean {
  const getDateAtOffset = (hourCount: number): LocalDate =>
    new Date(now.getTime() + hourCount * millisecondsInHour)
      .toISOString()
      .slice(0, 10);
  return getDateAtOffset(-12) <= date && date <= getDateAtOffset(14);
}

function countManualCheck(account: MemoryAccount, now: Date): void {
  const elapsedMs =
    now.getTime() - (account.lastManualCheckAt?.getTime() ?? -Infinity);
  if (elapsedMs < MANUAL_CHECK_INTERVAL_MS) {
    throw createRateLimitError(MANUAL_CHECK_INTERVAL_MS - elapsedMs);
  }
  account.lastManualCheckAt = now;
}

function checkRegion({
  account,
  body,
  createUuid,
  now,
  query,
}: SessionContext): Schemas['RegionCheckResult'] {
  const {province, district, checkedOn} = parseInput(regionCheckSchema, body);
  const {source} = parseInput(regionQuerySchema, query);
  if (!findDistrictByName(province, district)) {
    throw new HttpError('unknown_district');
  }
  if (!isTodaySomewhere(checkedOn, now)) {
    throw createValidationError({checkedOn: 'not_today'});
  }
  if (source === 'manual') {
    countManualCheck(account, now);
  } else {
    account.settings.lastAutoCheckDate = checkedOn;
  }

  const storedVisit = account.visits.find(
    visit => visit.province === province && visit.district === district,
  );
  if (storedVisit) {
    return {visit: storedVisit, isNew: false, newUnlocks: []};
  }
  const visit = {
    id: createUuid(),
    province,
    district,
    firstVisitedOn: checkedOn,
    source,
  };
  account.visits.push(visit);
  const newUnlocks = account.evaluateRules(visit.id, {
    instant: now,
    today: checkedOn,
  });
  return {visit, isNew: true, newUnlocks};
}

export const regionRoutes: Routes<SessionContext> = {
  'POST /regions/check': context => ({status: 200, body: checkRegion(context)}),
  'GET /regions': ({account}) => ({
    status: 200,
    body: {visits: sortBy(account.visits, 'firstVisitedOn')},
  }),
};
