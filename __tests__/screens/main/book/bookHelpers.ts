import {fireEvent, screen} from '@testing-library/react-native';
import {getRecordFields} from '../../../../src/services/records/getRecordFields';
import {buildRecord, listDatesEndingAt} from '../../../domain/builders';
import {createTestApp, flushPromises} from '../../../support/renderApp';

export function buildFields(overrides = {}) {
  return getRecordFields(buildRecord(overrides));
}

export function buildStreak(lastDate: string, dayCount: number) {
  return listDatesEndingAt(lastDate, dayCount)
    .reverse()
    .map(date => buildFields({date}));
}

/** An account whose unlocks are already seen, so that no overlay plays. */
export async function createAppWithRecords(
  records: ReturnType<typeof buildFields>[],
  options: Parameters<typeof createTestApp>[0] = {},
) {
  const app = await createTestApp(options);
  await app.account.uploadRecords(records);
  await app.account.markUnlocksSeen();
  return app;
}

export async function selectCategory(name: string) {
  fireEvent.press(await screen.findByRole('button', {name}));
  await flushPromises();
}
