import {
  type ContractApi,
  createRecord,
  createRecordBody,
  createUpdateBody,
  deleteRecord,
  listIds,
  NOW,
} from './ContractApi';

export function describeUnlocks(api: ContractApi) {
  describe('unlocks', () => {
    it('returns an unlock with the write that earns it', async () => {
      const {http} = await api.signUp();
      const body = createRecordBody({writtenAt: NOW});
      const {newUnlocks} = (await http.post('/records', body)).data;
      expect(newUnlocks).toEqual([
        {
          achievementId: 'first_record',
          unlockedAt: expect.stringMatching(/^2027-01-10T03:00:00(\.0+)?Z$/),
          triggerType: 'record',
          triggerId: body.id,
          seen: false,
        },
      ]);
      expect((await http.get('/book')).data).toEqual({
        unlocks: newUnlocks,
        streakDayCount: 1,
        recordCount: 1,
      });
    });

    it('evaluates the rules after an edit', async () => {
      const {http} = await api.signUp();
      const fields = {categoryId: 'exercise', distanceKm: 9.9};
      const {id, revision} = await createRecord(http, fields);
      const body = createUpdateBody(revision, {...fields, distanceKm: 10});
      const {data} = await http.put(`/records/${id}`, body);
      expect(listIds(data.newUnlocks)).toEqual(['exercise_10km']);
    });

    it('keeps an unlock when its record is deleted', async () => {
      const {http} = await api.signUp();
      await deleteRecord(http, await createRecord(http));
      expect((await http.get('/book')).data).toMatchObject({
        unlocks: [{achievementId: 'first_record'}],
        recordCount: 0,
      });
    });

    it('confirms a streak that is uploaded late, on the day it was completed', async () => {
      const {http} = await api.signUp();
      for (let day = 1; day <= 7; day += 1) {
        const date = `2027-01-0${day}`;
        await createRecord(http, {date, writtenAt: `${date}T21:00:00+09:00`});
      }
      const {unlocks, streakDayCount} = (await http.get('/book')).data;
      expect(streakDayCount).toBe(0);
      expect(unlocks).toContainEqual(
        expect.objectContaining({
          achievementId: 'streak_7',
          unlockedAt: expect.stringMatching(/^2027-01-07T12:00/),
        }),
      );
    });

    it('gives each unlock once to 50 concurrent writes', async () => {
      const {http} = await api.signUp();
      const responses = await Promise.all(
        Array.from({length: 50}, () =>
          http.post('/records', createRecordBody()),
        ),
      );
      const unlockedIds = responses.flatMap(({data}) =>
        listIds(data.newUnlocks),
      );
      expect(unlockedIds.sort()).toEqual([
        'first_record',
        'records_10',
        'records_50',
      ]);
    });

    it('marks an unlock seen and ignores a locked ID', async () => {
      const {http} = await api.signUp();
      await createRecord(http);
      const achievementIds = ['first_record', 'exercise_1'];
      expect((await http.post('/unlocks/seen', {achievementIds})).status).toBe(
        204,
      );
      await createRecord(http, {categoryId: 'exercise'});
      const {unlocks} = (await http.get('/book')).data;
      expect(unlocks).toMatchObject([
        {achievementId: 'first_record', seen: true},
        {achievementId: 'exercise_1', seen: false},
      ]);
    });
  });
}
