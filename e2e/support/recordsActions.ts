import type {Locator} from '@playwright/test';
import type {TFunction} from 'i18next';
import escapeRegExp from 'lodash-es/escapeRegExp';
import type {LaunchOptions, Phone} from './Phone';
import {
  fillRecordForm,
  saveRecord,
  type RecordInput,
} from './recordFormActions';

/** The row of the record titled `title`. Its accessible name goes on with the details and the marks. */
export function getRecordRow(phone: Phone, title: string): Locator {
  return phone.getButton(new RegExp(`^${escapeRegExp(title)}, `));
}

export async function openRecordMenu(
  phone: Phone,
  t: TFunction,
  title: string,
): Promise<void> {
  await phone.getButton(t('records.menu.open', {title})).first().click();
}

/** Deletes a record through its menu on the Records tab. */
export async function deleteRecordFromList(
  phone: Phone,
  t: TFunction,
  title: string,
): Promise<void> {
  await openRecordMenu(phone, t, title);
  await phone.getButton(t('common.delete')).click();
  await phone.getText(t('records.delete.title')).waitFor();
  await phone.getButton(t('common.delete')).click();
  await phone.getText(t('records.delete.done')).waitFor();
}

/** Swipes with touch events, because releasing a mouse over the row would also click it. */
export async function swipeRowLeft(phone: Phone, title: string): Promise<void> {
  const row = getRecordRow(phone, title).first();
  await row.waitFor();
  const {x, y, width, height} = (await row.boundingBox())!;
  const session = await phone.page.context().newCDPSession(phone.page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove', distance: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{x: x + width - 10 - distance, y: y + height / 2}],
    });
  await dispatchTouch('touchStart', 0);
  for (const distance of [20, 40, 80, 120, 160]) {
    await dispatchTouch('touchMove', distance);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

export async function openCalendar(phone: Phone, t: TFunction): Promise<void> {
  await phone.page
    .getByRole('tab', {name: t('records.views.calendar')})
    .click();
}

/** Opens the search and returns its text box. */
export async function openSearch(phone: Phone, t: TFunction): Promise<Locator> {
  await phone.getButton(t('records.search.open')).click();
  return phone.getTextbox(t('records.search.label'));
}

/** Follows the notice that the Records tab shows while `count` writes have failed. */
export async function openFailureNotice(
  phone: Phone,
  t: TFunction,
  count = 1,
): Promise<void> {
  await phone.getText(t('records.failure.title', {count})).click();
}

/** Launches the app on the Records tab and waits for the row titled `title`. */
export async function launchOnRecord(
  phone: Phone,
  credentials: LaunchOptions['credentials'],
  title: string,
): Promise<void> {
  await phone.launch({credentials});
  await phone.openTab('records');
  await getRecordRow(phone, title).first().waitFor();
}

export async function editRecordFromList(
  phone: Phone,
  t: TFunction,
  title: string,
  changes: RecordInput,
): Promise<void> {
  await getRecordRow(phone, title).click();
  await fillRecordForm(phone, t, changes);
  await saveRecord(phone, t);
}
