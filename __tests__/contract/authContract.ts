import {createUuid} from '../../dev/fakes/createUuid';
import {
  type ContractApi,
  createLoginId,
  PASSWORD,
  toError,
} from './ContractApi';

export function describeAuth(api: ContractApi) {
  describe('sign-up', () => {
    it('returns a token and the user', async () => {
      const loginId = createLoginId();
      const response = await api.post('/auth/signup', {
        loginId,
        password: PASSWORD,
      });
      expect(response.status).toBe(201);
      expect(response.data).toEqual({
        token: expect.any(String),
        user: {
          id: expect.any(String),
          authProvider: 'password',
          loginId,
          createdAt: expect.any(String),
          timezone: 'Asia/Seoul',
        },
      });
    });

    it('refuses a login ID that differs only in case', async () => {
      const {loginId} = await api.signUp();
      const body = {loginId: loginId.toUpperCase(), password: PASSWORD};
      expect(await api.post('/auth/signup', body)).toMatchObject(
        toError(409, 'login_id_taken'),
      );
    });

    it.each([
      ['loginId', 'abc', 'too_short'],
      ['loginId', '도토리아이디', 'invalid_character'],
      ['password', 'onlyletters', 'letter_and_digit_required'],
      ['password', 'short1', 'too_short'],
    ])('refuses the %s %j as %s', async (field, value, code) => {
      const body = {
        loginId: createLoginId(),
        password: PASSWORD,
        [field]: value,
      };
      const response = await api.post('/auth/signup', body);
      expect(response).toMatchObject(toError(422, 'validation_failed'));
      expect(response.data.fieldErrors).toEqual({[field]: code});
    });

    it('refuses a common password', async () => {
      const body = {loginId: createLoginId(), password: 'password1'};
      expect(await api.post('/auth/signup', body)).toMatchObject(
        toError(422, 'password_too_common'),
      );
    });
  });

  describe('password sign-in', () => {
    it('accepts the login ID in another case', async () => {
      const {loginId} = await api.signUp();
      const body = {loginId: loginId.toUpperCase(), password: PASSWORD};
      expect(await api.post('/auth/password', body)).toMatchObject({
        status: 200,
        data: {user: {loginId}},
      });
    });

    it('accepts the password in another Unicode form', async () => {
      const password = '도토리를모으자123';
      const {loginId} = await api.signUp({password});
      const body = {loginId, password: password.normalize('NFD')};
      expect((await api.post('/auth/password', body)).status).toBe(200);
    });

    it('answers a wrong password and an unknown ID alike', async () => {
      const password = 'wrong2password';
      for (const loginId of [(await api.signUp()).loginId, createLoginId()]) {
        expect(
          await api.post('/auth/password', {loginId, password}),
        ).toMatchObject(toError(401, 'invalid_credentials'));
      }
    });
  });

  describe('provider sign-in', () => {
    it.each(['kakao', 'google', 'apple'] as const)(
      'returns one account for one %s subject',
      async provider => {
        const subject = createUuid();
        const signIn = async () =>
          api.post(
            `/auth/${provider}`,
            await api.createProviderBody(provider, subject),
          );
        const {user} = (await signIn()).data;
        expect(user).toMatchObject({authProvider: provider, loginId: null});
        expect((await signIn()).data.user.id).toBe(user.id);
      },
    );

    it('accepts a nonce once', async () => {
      const body = await api.createProviderBody('kakao');
      await api.post('/auth/kakao', body);
      expect(await api.post('/auth/kakao', body)).toMatchObject(
        toError(401, 'invalid_id_token'),
      );
    });

    it("refuses another provider's token", async () => {
      const body = await api.createProviderBody('kakao');
      expect(await api.post('/auth/google', body)).toMatchObject(
        toError(401, 'invalid_id_token'),
      );
    });
  });

  describe('sessions', () => {
    it.each([undefined, 'not-a-token'])('refuses the token %j', async token => {
      expect(await api.createClient(token).get('/book')).toMatchObject(
        toError(401, 'session_expired'),
      );
    });

    it('keeps both tokens valid after a refresh', async () => {
      const {http} = await api.signUp();
      const {token} = (await http.post('/auth/refresh')).data;
      expect((await http.get('/book')).status).toBe(200);
      expect((await api.createClient(token).get('/book')).status).toBe(200);
    });

    it('expires a token after 90 days', async () => {
      const {http} = await api.signUp();
      await api.setTime('2027-04-11T12:00:00+09:00');
      expect(await http.get('/book')).toMatchObject(
        toError(401, 'session_expired'),
      );
    });

    it('ends only the session that signs out', async () => {
      const {http, loginId} = await api.signUp();
      const otherDevice = await api.signIn(loginId);
      expect((await http.post('/auth/signout')).status).toBe(204);
      expect(await http.get('/book')).toMatchObject(
        toError(401, 'session_expired'),
      );
      expect((await otherDevice.get('/book')).status).toBe(200);
    });

    it.each([
      ['/health', {status: 'ok'}],
      ['/banner', {}],
    ])('serves %s without a token', async (path, data) => {
      expect(await api.createClient().get(path)).toMatchObject({
        status: 200,
        data,
      });
    });
  });
}
