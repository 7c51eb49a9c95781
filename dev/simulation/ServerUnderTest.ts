import {type AxiosAdapter, getAdapter} from 'axios';
import {FakeClock} from '../fakes/FakeClock';
import {
  type IdTokenIssuer,
  issueUnsignedIdToken,
} from '../fakes/FakeIdentityProvider';
import {
  MemoryServer,
  type MemoryServerOptions,
} from '../memoryServer/MemoryServer';
import {
  createDevIdTokenIssuer,
  setServerClockOffset,
} from '../realServer/devRoutes';

/** What the contract suite and the simulation need of either server. */
export interface ServerUnderTest {
  url: string;
  adapter: AxiosAdapter;
  issueIdToken: IdTokenIssuer;
  setTime(epochMs: number): Promise<void>;
}

export function createMemoryServerUnderTest(
  options: Omit<MemoryServerOptions, 'clock'> = {},
): ServerUnderTest {
  const clock = new FakeClock();
  return {
    url: 'http://localhost',
    adapter: new MemoryServer({...options, clock}).adapter,
    issueIdToken: issueUnsignedIdToken,
    setTime: async epochMs => clock.setNow(new Date(epochMs)),
  };
}

/** Sends requests to `urls` in turn, as a load balancer does. Their clocks keep running after `setTime`. */
export function createRealServerUnderTest(
  urls: [string, ...string[]],
): ServerUnderTest {
  const httpAdapter = getAdapter('http');
  let requestCount = 0;
  return {
    url: urls[0],
    adapter: config =>
      httpAdapter({...config, baseURL: urls[requestCount++ % urls.length]}),
    issueIdToken: createDevIdTokenIssuer(urls[0]),
    async setTime(epochMs) {
      const offsetMs = epochMs - Date.now();
      await Promise.all(urls.map(url => setServerClockOffset(url, offsetMs)));
    },
  };
}
