import type {Locator} from '@playwright/test';
import type {TFunction} from 'i18next';
import escapeRegExp from 'lodash-es/escapeRegExp';
import type {SampleAccount} from '../../dev/sampleData/SampleAccount';
import type {District} from '../../src/domain/catalog';
import {getToday} from './dates';
import type {Phone} from './Phone';

export function getCheckButton(phone: Phone, t: TFunction): Locator {
  return phone.getButton(t('regions.check.button'));
}

/** The card of a new district. A tap dismisses it. */
export function getCelebration(phone: Phone, t: TFunction): Locator {
  const titles = [
    t('regions.celebration.title'),
    t('regions.celebration.provinceComplete'),
  ];
  return phone.getButton(
    new RegExp(`^(${titles.map(escapeRegExp).join('|')})`),
  );
}

/** The row of a visited district on the Regions tab, by its name in the current language. */
export function getVisitRow(phone: Phone, districtName: string): Locator {
  return phone.page.getByRole('group', {
    name: new RegExp(`^${districtName}, `),
  });
}

/** The count of position fixes since the app was last started. */
export function countPositionRequests(phone: Phone): Promise<number> {
  return phone.page.evaluate(
    () => window.previewDevice.fakes.location.positionRequests.length,
  );
}

/** Registers `districts` today and marks their unlocks as seen. Today then counts as checked. */
export async function addSeenVisits(
  account: SampleAccount,
  districts: readonly Pick<District, 'province' | 'district'>[],
): Promise<void> {
  await account.addVisits(
    districts.map(district => ({...district, firstVisitedOn: getToday()})),
  );
  await account.markUnlocksSeen();
}
