import type {AxiosInstance} from 'axios';
import {type ContractApi, listIds, TODAY, toError} from './ContractApi';

export function describeRegions(api: ContractApi) {
  describe('region checks', () => {
    let http: AxiosInstance;

    beforeEach(async () => {
      ({http} = await api.signUp());
    });

    const checkRegion = (source: string, fields = {}) =>
      http.post(`/regions/check?source=${source}`, {
        province: '서울특별시',
        district: '종로구',
        checkedOn: TODAY,
        ...fields,
      });
    const getLastAutoCheckDate = async () =>
      (await http.get('/settings')).data.lastAutoCheckDate;

    it('stores a first visit with its unlock', async () => {
      const {data} = await checkRegion('manual');
      expect(data).toMatchObject({
        isNew: true,
        visit: {district: '종로구', firstVisitedOn: TODAY, source: 'manual'},
      });
      expect(listIds(data.newUnlocks)).toEqual(['districts_1']);
      expect((await http.get('/regions')).data).toEqual({visits: [data.visit]});
    });

    it('keeps the first visit of a district', async () => {
      const {visit} = (await checkRegion('manual')).data;
      await api.setTime('2027-01-11T12:00:00+09:00');
      const {data} = await checkRegion('auto', {checkedOn: '2027-01-11'});
      expect(data).toEqual({visit, isNew: false, newUnlocks: []});
    });

    it('sets lastAutoCheckDate on automatic checks only', async () => {
      await checkRegion('manual');
      expect(await getLastAutoCheckDate()).toBeNull();
      await checkRegion('auto');
      expect(await getLastAutoCheckDate()).toBe(TODAY);
    });

    it('refuses a second manual check within 60 s', async () => {
      await checkRegion('manual');
      const response = await checkRegion('manual');
      expect(response).toMatchObject(toError(429, 'rate_limited'));
      expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
    });

    it('accepts a second manual check after 60 s', async () => {
      await checkRegion('manual');
      await api.setTime('2027-01-10T12:02:00+09:00');
      expect((await checkRegion('manual')).status).toBe(200);
    });

    it('refuses a district of another province', async () => {
      expect(await checkRegion('auto', {district: '해운대구'})).toMatchObject(
        toError(422, 'unknown_district'),
      );
    });

    it('refuses coordinates', async () => {
      expect(
        await checkRegion('auto', {latitude: 37.5, longitude: 127}),
      ).toMatchObject(toError(422, 'validation_failed'));
    });

    it.each([
      ['2027-01-09', 200],
      ['2027-01-08', 422],
      ['2027-01-11', 422],
    ])('answers checkedOn %s with %i', async (checkedOn, status) => {
      expect((await checkRegion('auto', {checkedOn})).status).toBe(status);
    });
  });
}
