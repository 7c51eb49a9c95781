import type {District} from '../../src/domain/catalog';
import {createTestApp, openTab, type TestApp} from './renderApp';

export const jongno = {province: '서울특별시', district: '종로구'};

/** Location is granted. With any `districts`, today's automatic check is done and their unlocks are seen. */
export async function createLocatedApp(
  districts: readonly Pick<District, 'province' | 'district'>[] = [jongno],
) {
  const app = await createTestApp();
  app.adapters.location.permission = 'granted';
  await app.account.addVisits(
    districts.map(district => ({...district, firstVisitedOn: '2027-01-10'})),
  );
  if (districts.length > 0) {
    await app.account.markUnlocksSeen();
  }
  return app;
}

export async function launchOnRegionsTab(app: TestApp) {
  await app.launchSignedIn();
  await openTab('Regions');
}
