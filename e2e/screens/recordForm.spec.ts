import {
  addRemoteRecords,
  deleteRemoteRecord,
  editRemoteRecord,
} from '../../dev/sampleData/remoteWrites';
import {getBookCounter} from '../support/bookActions';
import {
  fillRecordForm,
  getSelectField,
  openNewRecord,
  saveRecord,
  searchPicker,
} from '../support/recordFormActions';
import {getRecordRow, openRecordMenu} from '../support/recordsActions';
import {expect, test} from '../support/test';

const titles = {en: 'Han River run', ko: '한강 달리기'};

test.beforeEach(async ({account, credentials, language, phone, t}) => {
  await addRemoteRecords(account, [
    {
      categoryId: 'exercise',
      title: titles[language],
      date: '2024-10-27',
      distanceKm: 4.2,
    },
  ]);
  await phone.launch({credentials});
  await expect(getBookCounter(phone, t, 2)).toBeVisible();
});

test('new record', async ({captureScreen, language, page, phone, t}) => {
  await openNewRecord(phone, t);
  await captureScreen('record-new');

  await fillRecordForm(phone, t, {
    categoryId: 'everyday',
    distanceKm: '42,195',
  });
  await phone.getButton(t('recordForm.save')).click();
  await captureScreen('record-errors');

  await fillRecordForm(phone, t, {
    categoryId: 'exercise',
    eventTypes: ['summit'],
    title: titles[language],
    distanceKm: '10.4',
  });
  await captureScreen('record-preview');

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await phone.getButton(t('recordForm.save')).click();
  await expect(phone.getText(t('errors.storage'))).toBeVisible();
  await captureScreen('record-storage-error');

  await phone.getButton(t('common.back')).click();
  await captureScreen('record-discard');
});

test('chosen qualification', async ({captureScreen, phone, t}) => {
  await openNewRecord(phone, t);
  await fillRecordForm(phone, t, {
    categoryId: 'qualification',
    qualification: '정보처리기사',
  });
  await captureScreen('record-qualification');

  await searchPicker(phone, t, '정보처리');
  await captureScreen('qualification-results');
});

test('qualification picker', async ({captureScreen, page, phone, t}) => {
  await openNewRecord(phone, t);
  await fillRecordForm(phone, t, {categoryId: 'qualification'});
  await getSelectField(phone, t, 'qualificationCode').click();
  await expect(page.getByRole('radio').nth(10)).toBeAttached();
  await captureScreen('qualification-list');

  await phone.getTextbox(t('recordForm.picker.search')).fill('TOEIC');
  await expect(phone.getText(t('recordForm.picker.noMatch'))).toBeVisible();
  await captureScreen('qualification-no-match');
});

test('date sheet', async ({captureScreen, phone, t}) => {
  await openNewRecord(phone, t);
  await getSelectField(phone, t, 'date').click();
  await captureScreen('record-date');

  await phone
    .getButton(new RegExp(t('recordForm.calendar.chooseMonth', {month: ''})))
    .click();
  await captureScreen('record-date-years');
});

test('edit record', async ({account, captureScreen, language, phone, t}) => {
  const note = {en: 'Cold, but clear.', ko: '추웠지만 하늘이 맑았다.'}[
    language
  ];
  await phone.openTab('records');
  await getRecordRow(phone, titles[language]).click();
  await fillRecordForm(phone, t, {note});
  await captureScreen('record-edit');

  await phone.getButton(t('recordForm.deleteRecord')).click();
  await captureScreen('record-delete');
  await phone.getButton(t('common.cancel')).click();

  await editRemoteRecord(account, titles[language], {distanceKm: 4.5});
  await phone.emitForeground();
  await expect(phone.getText(t('recordForm.notice.changed'))).toBeVisible();
  await captureScreen('record-changed-elsewhere');

  await saveRecord(phone, t);
  await openRecordMenu(phone, t, titles[language]);
  await phone.getButton(t('common.edit')).click();
  await expect(phone.getText(t('recordForm.notice.conflict'))).toBeVisible();
  await captureScreen('record-failed');
});

test('record deleted elsewhere', async ({
  account,
  captureScreen,
  language,
  phone,
  t,
}) => {
  await phone.openTab('records');
  await getRecordRow(phone, titles[language]).click();
  await deleteRemoteRecord(account, titles[language]);
  await phone.emitForeground();
  await expect(phone.getText(t('recordForm.notice.deleted'))).toBeVisible();
  await captureScreen('record-deleted-elsewhere');
});
