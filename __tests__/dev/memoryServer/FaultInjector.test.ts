import {create as createAxios} from 'axios';
import {FaultInjector} from '../../../dev/memoryServer/FaultInjector';
import {createAxiosAdapter} from '../../../dev/memoryServer/httpMessages';

function createConnection() {
  const handleRequest = jest.fn(() => ({status: 204}));
  const connection = new FaultInjector(createAxiosAdapter(handleRequest));
  return {
    connection,
    handleRequest,
    http: createAxios({adapter: connection.adapter}),
  };
}

describe('FaultInjector', () => {
  it.each([
    [{kind: 'lostRequest'}, 0],
    [{kind: 'lostResponse'}, 1],
    [{kind: 'status', status: 503}, 0],
  ] as const)(
    'fails a request with %j after %i server calls',
    async (fault, callCount) => {
      const {connection, handleRequest, http} = createConnection();
      connection.addFault(fault);
      await expect(http.get('/book')).rejects.toThrow();
      expect(handleRequest).toHaveBeenCalledTimes(callCount);
    },
  );

  it('applies a fault to `count` requests of `route`', async () => {
    const {connection, http} = createConnection();
    connection.addFault(
      {kind: 'lostRequest'},
      {route: 'POST /records', count: 2},
    );
    await Promise.allSettled([
      http.get('/records'),
      ...[1, 2, 3].map(() => http.post('/records')),
    ]);
    expect(connection.requests.map(({status}) => status)).toEqual([
      204,
      null,
      null,
      204,
    ]);
  });

  it('holds a request until it is released', async () => {
    const {connection, handleRequest, http} = createConnection();
    const {arrival, release} = connection.holdNext();
    const response = http.get('/book');
    await arrival;
    expect(handleRequest).not.toHaveBeenCalled();
    release();
    expect((await response).status).toBe(204);
  });

  it('rejects a held request when the caller aborts', async () => {
    const {connection, http} = createConnection();
    const controller = new AbortController();
    const {arrival} = connection.holdNext();
    const response = http.get('/book', {signal: controller.signal});
    await arrival;
    controller.abort();
    await expect(response).rejects.toMatchObject({code: 'ERR_CANCELED'});
  });
});
