import {readFileSync} from 'node:fs';
import {ZonedDate} from '../../../dev/fakes/ZonedDate';
import {createAccountJson} from '../../../src/domain/export';
import {buildRecord, buildUnlock, buildVisit} from '../../support/builders';

const now = new ZonedDate(Date.parse('2027-01-10T03:00:00Z'), 'Asia/Seoul');

const snapshot = {
  user: {
    id: 'user-1',
    authProvider: 'password',
    loginId: 'acorn',
    createdAt: '2027-01-01T00:00:00Z',
  },
  settings: {autoLocation: true, notifications: true, timezone: 'Asia/Seoul'},
  records: [
    buildRecord({
      categoryId: 'qualification',
      title: '최종 합격',
      qualificationCode: '1320',
      syncState: 'pending',
    }),
  ],
  visits: [buildVisit()],
  unlocks: [buildUnlock({isProvisional: true})],
};

function exportDocument(overrides) {
  return JSON.parse(
    createAccountJson({...snapshot, ...overrides}, now).content,
  );
}

describe('createAccountJson', () => {
  it('names the file after the local date', () => {
    expect(createAccountJson(snapshot, now)).toMatchObject({
      name: 'dotory-account-2027-01-10.json',
      mimeType: 'application/json',
    });
  });

  it('writes the example in the documentation', () => {
    const [, example] = /```json\n(.*?)```/s.exec(
      readFileSync('docs/export.md', 'utf8'),
    );

    expect(exportDocument({})).toEqual(JSON.parse(example));
  });

  it('keeps text exactly as stored', () => {
    const note = '=1+1\n"한글" 🎉';

    expect(
      exportDocument({records: [buildRecord({note})]}).records[0].note,
    ).toBe(note);
  });

  it('omits keys that the format does not name', () => {
    const user = {...snapshot.user, token: 'secret'};

    expect(exportDocument({user}).user).toEqual(snapshot.user);
  });

  it('keeps an unlock that the catalog lacks', () => {
    const unlocks = [buildUnlock({achievementId: 'added_later'})];

    expect(exportDocument({unlocks}).unlocks).toMatchObject([
      {achievementId: 'added_later', title: null},
    ]);
  });
});
