import {millisecondsInWeek} from 'date-fns/constants';
import {setServerClockOffset} from '../../dev/realServer/devRoutes';
import {
  addRemoteRecords,
  deleteRemoteRecord,
  editRemoteRecord,
} from '../../dev/sampleData/remoteWrites';
import {logRecord} from '../support/recordFormActions';
import {
  deleteRecordFromList,
  editRecordFromList,
  launchOnRecord,
  openFailureNotice,
} from '../support/recordsActions';
import {expect, test} from '../support/test';

const textsByLanguage = {
  en: {
    titles: ['Picnic by the river', 'Baked bread', 'New glasses'],
    newTitle: 'Watered the plants',
    myNote: 'Went with Mum and stayed until sunset.',
    theirNote: 'Went with the whole family and stayed until sunset.',
  },
  ko: {
    titles: ['한강 나들이', '식빵 굽기', '새 안경'],
    newTitle: '화분에 물 주기',
    myNote: '오랜만에 엄마랑 해 질 때까지 있었다.',
    theirNote: '오랜만에 온 가족이 해 질 때까지 있었다.',
  },
} as const;

test('sync queue with each kind of conflict', async ({
  account,
  captureScreen,
  credentials,
  language,
  phone,
  t,
}) => {
  const {titles, myNote, theirNote} = textsByLanguage[language];
  const [editedTitle, deletedHereTitle, deletedElsewhereTitle] = titles;
  await addRemoteRecords(
    account,
    titles.map(title => ({title})),
  );
  await launchOnRecord(phone, credentials, editedTitle);
  await phone.setDeviceState({isOnline: false});
  await editRecordFromList(phone, t, editedTitle, {note: myNote});
  await deleteRecordFromList(phone, t, deletedHereTitle);
  await editRecordFromList(phone, t, deletedElsewhereTitle, {note: myNote});
  await editRemoteRecord(account, editedTitle, {note: theirNote});
  await editRemoteRecord(account, deletedHereTitle, {note: theirNote});
  await deleteRemoteRecord(account, deletedElsewhereTitle);
  await captureScreen('records-pending');

  await phone.setDeviceState({isOnline: true});
  await expect(
    phone.getText(t('records.failure.title', {count: 3})),
  ).toBeVisible();
  await captureScreen('records-failed');

  await openFailureNotice(phone, t, 3);
  await captureScreen('sync-edit-conflict');
  await phone.getButton(t('sync.editConflict.keep.mine')).click();
  await captureScreen('sync-keep-confirmation');
  await phone.getButton(t('sync.editConflict.confirm')).click();

  await expect(phone.getText(t('sync.editConflict.title'))).toBeHidden();
  await captureScreen('sync-delete-conflict');
  await phone.getButton(t('sync.deleteConflict.keep')).click();

  await expect(phone.getText(t('sync.deleteConflict.title'))).toBeHidden();
  await captureScreen('sync-deleted-elsewhere');
  await phone.getButton(t('sync.deletedElsewhere.saveAsNew')).click();

  await expect(phone.getText(t('sync.status.synced'))).toBeVisible();
  await captureScreen('sync-done');
});

test('sync queue with a refused, a pending and an unreadable write', async ({
  account,
  captureScreen,
  credentials,
  language,
  page,
  phone,
  server,
  t,
}) => {
  const {
    titles: [title],
    newTitle,
    myNote,
  } = textsByLanguage[language];
  await addRemoteRecords(account, [{title}]);
  await launchOnRecord(phone, credentials, title);
  // The server refuses a record from a phone whose clock is a week ahead of its own.
  await setServerClockOffset(server.url, -millisecondsInWeek);
  await logRecord(phone, t, {title: newTitle});
  await openFailureNotice(phone, t);
  await captureScreen('sync-refused');

  await phone.getButton(t('common.back')).click();
  await phone.setDeviceState({isOnline: false});
  await editRecordFromList(phone, t, title, {note: myNote});
  await page.evaluate(
    key => window.previewDevice.adapters.storage.setMany({[key]: 'damaged'}),
    `account/${account.session.user.id}/outbox/999`,
  );
  await phone.restart();
  await phone.openTab('records');
  await openFailureNotice(phone, t);
  await phone.getButton(t('sync.discard.label')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: t('sync.discard.label')})
    .click();
  await expect(phone.getText(t('sync.refused.title'))).toBeHidden();
  await captureScreen('sync-offline');
});
