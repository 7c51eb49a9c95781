import {expect, type Locator} from '@playwright/test';
import type {TFunction} from 'i18next';
import {findEventType} from '../../src/domain/catalog';
import type {RecordCategoryId} from '../../src/domain/types';
import type {RecordDraft} from '../../src/domain/validation';
import type {Phone} from './Phone';

/** Text is typed as given. A field that is left out keeps its value. */
export interface RecordInput {
  categoryId?: RecordCategoryId;
  /** A search query, whose first result is picked. */
  qualification?: string;
  eventTypes?: string[];
  title?: string;
  distanceKm?: string;
  note?: string;
}

/** A text input of the form, or its category picker. */
export function getFormInput(
  phone: Phone,
  t: TFunction,
  name: keyof RecordDraft,
): Locator {
  return phone.page
    .getByRole(name === 'categoryId' ? 'combobox' : 'textbox')
    .and(phone.getTextbox(t(`recordForm.labels.${name}`)));
}

/** The field that opens a sheet. Its accessible name ends with its value. */
export function getSelectField(
  phone: Phone,
  t: TFunction,
  name: 'date' | 'qualificationCode',
): Locator {
  return phone.getButton(new RegExp(`^${t(`recordForm.labels.${name}`)}: `));
}

/** Starts on any tab. */
export async function openNewRecord(phone: Phone, t: TFunction): Promise<void> {
  await phone.openTab('records');
  await phone.getButton(t('records.add')).click();
  await expect(getFormInput(phone, t, 'title')).toBeVisible();
}

/** Opens the picker and waits for the results of `query`, which must not match everything. */
export async function searchPicker(
  phone: Phone,
  t: TFunction,
  query: string,
): Promise<void> {
  const fullCount = phone.getText(t('recordForm.picker.count', {count: 613}));
  await getSelectField(phone, t, 'qualificationCode').click();
  await expect(fullCount).toBeVisible();
  await phone.getTextbox(t('recordForm.picker.search')).fill(query);
  await expect(fullCount).toBeHidden();
}

export async function fillRecordForm(
  phone: Phone,
  t: TFunction,
  input: RecordInput,
): Promise<void> {
  const {page} = phone;
  if (input.categoryId) {
    await getFormInput(phone, t, 'categoryId').selectOption(input.categoryId);
  }
  if (input.qualification) {
    await searchPicker(phone, t, input.qualification);
    await page.getByRole('radio').first().click();
  }
  for (const eventType of input.eventTypes ?? []) {
    const {en, ko} = findEventType(eventType)!.name;
    const name = new RegExp(`^(${en}|${ko})$`);
    await page.getByRole('checkbox', {name}).click();
  }
  for (const name of ['title', 'distanceKm', 'note'] as const) {
    const text = input[name];
    if (text !== undefined) {
      await getFormInput(phone, t, name).fill(text);
    }
  }
}

/** Taps Save and waits for the form to close. An unlock overlay may then be open. */
export async function saveRecord(phone: Phone, t: TFunction): Promise<void> {
  await phone.getButton(t('recordForm.save')).click();
  await expect(phone.getTextbox(t('recordForm.labels.note'))).toHaveCount(0);
}

/** Logs a record for today. Starts on any tab and ends on Records. */
export async function logRecord(
  phone: Phone,
  t: TFunction,
  input: RecordInput,
): Promise<void> {
  await openNewRecord(phone, t);
  await fillRecordForm(phone, t, {categoryId: 'everyday', ...input});
  await saveRecord(phone, t);
}
