import {type ContractApi, createRecord, PASSWORD, toError} from './ContractApi';

const NEW_PASSWORD = 'oak7woodland';
const passwordChange = {currentPassword: PASSWORD, newPassword: NEW_PASSWORD};

export function describeAccount(api: ContractApi) {
  async function signUpWithRecoveryCode() {
    const {http, loginId} = await api.signUp();
    const {data} = await http.post('/account/recovery-code', {
      currentPassword: PASSWORD,
    });
    const body = {
      loginId,
      recoveryCode: data.recoveryCode,
      newPassword: NEW_PASSWORD,
    };
    return {http, recover: () => api.post('/auth/recover', body)};
  }

  describe('settings', () => {
    it('starts with the defaults and the time zone of the sign-up', async () => {
      const {http} = await api.signUp({timezone: 'America/New_York'});
      expect((await http.get('/settings')).data).toEqual({
        autoLocation: true,
        notifications: true,
        timezone: 'America/New_York',
        lastAutoCheckDate: null,
      });
    });

    it('changes only the given keys', async () => {
      const {http} = await api.signUp();
      await http.put('/settings', {autoLocation: false});
      const {data} = await http.put('/settings', {timezone: 'Asia/Tokyo'});
      expect(data).toMatchObject({
        autoLocation: false,
        notifications: true,
        timezone: 'Asia/Tokyo',
      });
    });

    it('refuses an unknown time zone', async () => {
      const {http} = await api.signUp();
      expect(
        await http.put('/settings', {timezone: 'Mars/Olympus'}),
      ).toMatchObject(toError(422, 'validation_failed'));
    });
  });

  describe('password change', () => {
    it('makes the new password valid', async () => {
      const {http, loginId} = await api.signUp();
      expect((await http.put('/account/password', passwordChange)).status).toBe(
        204,
      );
      expect(
        (await api.post('/auth/password', {loginId, password: NEW_PASSWORD}))
          .status,
      ).toBe(200);
    });

    it('ends every session but its own', async () => {
      const {http, loginId} = await api.signUp();
      const otherDevice = await api.signIn(loginId);
      await http.put('/account/password', passwordChange);
      expect((await http.get('/book')).status).toBe(200);
      expect(await otherDevice.get('/book')).toMatchObject(
        toError(401, 'session_expired'),
      );
    });

    it('refuses a wrong current password with 403', async () => {
      const {http} = await api.signUp();
      const body = {...passwordChange, currentPassword: 'wrong2password'};
      expect(await http.put('/account/password', body)).toMatchObject(
        toError(403, 'wrong_password'),
      );
    });

    it('refuses a provider account', async () => {
      const {data} = await api.post(
        '/auth/google',
        await api.createProviderBody('google'),
      );
      expect(
        await api
          .createClient(data.token)
          .put('/account/password', passwordChange),
      ).toMatchObject(toError(403, 'password_not_set'));
    });

    it('invalidates the recovery code', async () => {
      const {http, recover} = await signUpWithRecoveryCode();
      await http.put('/account/password', passwordChange);
      expect(await recover()).toMatchObject(
        toError(401, 'invalid_recovery_code'),
      );
    });
  });

  describe('recovery', () => {
    it('replaces the old sessions with a new one', async () => {
      const {http, recover} = await signUpWithRecoveryCode();
      const {token} = (await recover()).data;
      expect((await api.createClient(token).get('/book')).status).toBe(200);
      expect(await http.get('/book')).toMatchObject(
        toError(401, 'session_expired'),
      );
    });

    it('accepts a code once', async () => {
      const {recover} = await signUpWithRecoveryCode();
      await recover();
      expect(await recover()).toMatchObject(
        toError(401, 'invalid_recovery_code'),
      );
    });
  });

  describe('account deletion', () => {
    it('tells another device that the account is deleted', async () => {
      const {http, loginId} = await api.signUp();
      const otherDevice = await api.signIn(loginId);
      expect((await http.delete('/account')).status).toBe(204);
      expect(await otherDevice.get('/book')).toMatchObject(
        toError(401, 'account_deleted'),
      );
    });

    it('leaves nothing to a new account with the same login ID', async () => {
      const {http, loginId} = await api.signUp();
      await createRecord(http);
      await http.delete('/account');
      const newAccount = await api.signUp({loginId});
      expect((await newAccount.http.get('/book')).data).toEqual({
        unlocks: [],
        streakDayCount: 0,
        recordCount: 0,
      });
    });
  });
}
