import type {AxiosInstance} from 'axios';
import {createUuid} from '../../dev/fakes/createUuid';
import {
  type ContractApi,
  createRecord,
  createRecordBody,
  createUpdateBody,
  deleteRecord,
  toError,
} from './ContractApi';

export function describeRecords(api: ContractApi) {
  describe('records', () => {
    let http: AxiosInstance;

    beforeEach(async () => {
      ({http} = await api.signUp());
    });

    const getPage = async (params = {}) =>
      (await http.get('/records', {params})).data;
    const updateRecord = (
      record: {id: string; revision: string},
      fields = {},
    ) =>
      http.put(
        `/records/${record.id}`,
        createUpdateBody(record.revision, fields),
      );

    describe('POST', () => {
      it('stores the record with defaults for absent fields', async () => {
        const body = createRecordBody();
        const {record} = (await http.post('/records', body)).data;
        expect(record).toEqual({
          ...body,
          note: null,
          distanceKm: null,
          qualificationCode: null,
          eventTypes: [],
          createdAt: expect.any(String),
          updatedAt: record.createdAt,
        });
        expect((await getPage()).records).toEqual([record]);
      });

      it('stores text and distance exactly', async () => {
        const fields = {
          categoryId: 'exercise',
          title: `${'가'.repeat(59)}🎉`,
          note: ' "quoted";\n두 줄 ',
          distanceKm: 9.999999,
          eventTypes: ['summit'],
        };
        await createRecord(http, fields);
        expect((await getPage()).records).toMatchObject([fields]);
      });

      it('dates the record by writtenAt', async () => {
        const writtenAt = '2027-01-03T08:00:00+09:00';
        const record = await createRecord(http, {
          date: '2027-01-03',
          writtenAt,
        });
        expect(Date.parse(record.createdAt)).toBe(Date.parse(writtenAt));
      });

      it('answers a replay with 200 and stores nothing', async () => {
        const body = createRecordBody();
        const {record} = (await http.post('/records', body)).data;
        expect(await http.post('/records', body)).toMatchObject({
          status: 200,
          data: {record},
        });
        expect((await getPage()).records).toEqual([record]);
      });

      it('keeps a later edit when the create is replayed', async () => {
        const body = createRecordBody();
        await http.post('/records', body);
        const {record} = (await updateRecord(body)).data;
        expect(await http.post('/records', body)).toMatchObject({
          status: 200,
          data: {record},
        });
      });

      it('does not restore a deleted record when the create is replayed', async () => {
        const body = createRecordBody();
        await http.post('/records', body);
        await deleteRecord(http, body);
        expect(await http.post('/records', body)).toMatchObject(
          toError(409, 'record_deleted'),
        );
      });

      it.each([
        ['title', 'too_long', {title: `${'가'.repeat(60)}🎉`}],
        ['title', 'invalid_character', {title: 'a\0b'}],
        ['note', 'too_long', {note: 'a'.repeat(501)}],
        ['date', 'in_future', {date: '2027-01-11'}],
        ['date', 'too_early', {date: '1899-12-31'}],
        ['date', 'invalid', {date: '2026-02-30'}],
        ['categoryId', 'invalid', {categoryId: 'region'}],
        ['distanceKm', 'too_small', {distanceKm: 0}],
        ['distanceKm', 'too_large', {distanceKm: 40_000.1}],
        ['qualificationCode', 'required', {categoryId: 'qualification'}],
        ['qualificationCode', 'not_allowed', {qualificationCode: '0011'}],
        ['eventTypes', 'unknown', {eventTypes: ['summit']}],
        ['revision', 'invalid', {revision: 'first'}],
        ['body', 'unknown_field', {latitude: 37.5}],
      ])('refuses %s with the field code %s', async (field, code, fields) => {
        const response = await http.post('/records', createRecordBody(fields));
        expect(response).toMatchObject(toError(422, 'validation_failed'));
        expect(response.data.fieldErrors).toEqual({[field]: code});
      });

      it('refuses an empty title', async () => {
        const {data} = await http.post(
          '/records',
          createRecordBody({title: ''}),
        );
        expect(data.fieldErrors).toHaveProperty('title');
      });

      it("accepts a date that is today at writtenAt's offset only", async () => {
        await api.setTime('2027-01-10T22:00:00+09:00');
        const fields = {
          date: '2027-01-11',
          writtenAt: '2027-01-11T02:00:00+13:00',
        };
        expect(
          (await http.post('/records', createRecordBody(fields))).status,
        ).toBe(201);
      });

      it('ignores a writtenAt that is more than 10 minutes ahead', async () => {
        const fields = {
          date: '2027-01-11',
          writtenAt: '2027-01-11T12:00:00+09:00',
        };
        expect(
          (await http.post('/records', createRecordBody(fields))).status,
        ).toBe(422);
      });

      it('refuses a body over 64 KB', async () => {
        const body = createRecordBody({note: 'a'.repeat(65_536)});
        expect((await http.post('/records', body)).status).toBe(413);
      });
    });

    describe('PUT', () => {
      it('replaces the fields and keeps createdAt', async () => {
        const {id, revision, createdAt} = await createRecord(http, {
          note: 'Old',
        });
        const response = await updateRecord({id, revision});
        expect(response).toMatchObject({
          status: 200,
          data: {record: {id, createdAt, title: 'B', note: null}},
        });
      });

      it('answers a replay with 200 and records no change', async () => {
        const {id, revision} = await createRecord(http);
        const body = createUpdateBody(revision);
        const {record} = (await http.put(`/records/${id}`, body)).data;
        const {cursor} = await getPage();
        expect(await http.put(`/records/${id}`, body)).toMatchObject({
          status: 200,
          data: {record},
        });
        expect((await getPage({cursor})).records).toEqual([]);
      });

      it('answers a stale baseRevision with the stored record', async () => {
        const staleRecord = await createRecord(http);
        const {record} = (await updateRecord(staleRecord)).data;
        expect(await updateRecord(staleRecord, {title: 'C'})).toMatchObject({
          status: 409,
          data: {code: 'revision_conflict', record},
        });
      });

      it('refuses an edit of a deleted record', async () => {
        const record = await createRecord(http);
        await deleteRecord(http, record);
        expect(await updateRecord(record)).toMatchObject(
          toError(409, 'record_deleted'),
        );
      });

      it("treats another account's record as unknown", async () => {
        const record = await createRecord((await api.signUp()).http);
        expect(await updateRecord(record)).toMatchObject(
          toError(404, 'record_not_found'),
        );
      });

      it('does not check an unchanged date again', async () => {
        const record = await createRecord(http);
        const writtenAt = '2027-01-09T17:00:00-10:00';
        expect((await updateRecord(record, {writtenAt})).status).toBe(200);
      });
    });

    describe('DELETE', () => {
      it('answers a replay with 204', async () => {
        const record = await createRecord(http);
        await deleteRecord(http, record);
        expect((await deleteRecord(http, record)).status).toBe(204);
      });

      it('answers an unknown ID with 204', async () => {
        const record = {id: createUuid(), revision: createUuid()};
        expect((await deleteRecord(http, record)).status).toBe(204);
      });

      it('keeps a record that was edited since baseRevision', async () => {
        const staleRecord = await createRecord(http);
        const {record} = (await updateRecord(staleRecord)).data;
        expect(await deleteRecord(http, staleRecord)).toMatchObject({
          status: 409,
          data: {code: 'revision_conflict', record},
        });
      });
    });

    describe('GET', () => {
      it('pages through the changes, oldest change first', async () => {
        const first = await createRecord(http);
        const second = await createRecord(http);
        const third = await createRecord(http);
        const edited = (await updateRecord(first)).data.record;
        const page = await getPage({limit: 2});
        expect(page).toMatchObject({records: [second, third], hasMore: true});
        expect(await getPage({limit: 2, cursor: page.cursor})).toMatchObject({
          records: [edited],
          hasMore: false,
        });
      });

      it('reports a deletion after the cursor', async () => {
        const record = await createRecord(http);
        const {cursor} = await getPage();
        await deleteRecord(http, record);
        expect(await getPage({cursor})).toMatchObject({
          records: [],
          deletedIds: [record.id],
        });
      });

      it("resumes from an empty account's cursor", async () => {
        const {cursor} = await getPage();
        const record = await createRecord(http);
        expect((await getPage({cursor})).records).toEqual([record]);
      });

      it('answers a malformed cursor with 410', async () => {
        expect(await http.get('/records?cursor=unknown')).toMatchObject(
          toError(410, 'cursor_invalid'),
        );
      });

      it("answers a cursor beyond the account's last change with 410", async () => {
        await createRecord(http);
        const params = {cursor: (await getPage()).cursor};
        const emptyAccount = await api.signUp();
        expect(await emptyAccount.http.get('/records', {params})).toMatchObject(
          toError(410, 'cursor_invalid'),
        );
      });

      it('refuses a limit over 1,000', async () => {
        expect(await http.get('/records?limit=1001')).toMatchObject(
          toError(422, 'validation_failed'),
        );
      });
    });
  });
}
