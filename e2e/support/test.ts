import {test as baseTest, expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import {randomBytes} from 'node:crypto';
import {setServerClockOffset} from '../../dev/realServer/devRoutes';
import {
  startRealServer,
  type RealServer,
} from '../../dev/realServer/startRealServer';
import {
  SampleAccount,
  type Credentials,
} from '../../dev/sampleData/SampleAccount';
import type {Language} from '../../src/domain/types';
import {createI18n} from '../../src/i18n/createI18n';
import {checkAccessibility, saveScreenshots} from './captureScreen';
import {Phone} from './Phone';

export {expect};

export interface TestOptions {
  /** When set, `captureScreen` saves pictures there instead of running axe. */
  screenshotDirectory: string | null;
}

interface TestFixtures {
  language: Language;
  t: TFunction;
  /** An unused ID and a valid password. */
  credentials: Credentials;
  /** An empty account with `credentials`, and an API client to fill and inspect it. */
  account: SampleAccount;
  phone: Phone;
  secondPhone: Phone;
  /** Checks or captures the current state of `phone` under a kebab-case `name`. */
  captureScreen(name: string): Promise<void>;
}

/** Fails the test if the app throws an uncaught error while `run` is in progress. */
async function expectNoPageErrors(
  page: Page,
  run: () => Promise<void>,
): Promise<void> {
  const pageErrors: Error[] = [];
  page.on('pageerror', error => pageErrors.push(error));
  await run();
  expect(pageErrors).toEqual([]);
}

/** Each worker has its own API process and database, so a test may move the server's clock. */
export const test = baseTest.extend<
  TestOptions & TestFixtures,
  {server: RealServer}
>({
  screenshotDirectory: [null, {option: true}],
  server: [
    async ({}, provide) => {
      const server = await startRealServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 120_000},
  ],
  language: ({locale}, provide) => provide(locale === 'ko-KR' ? 'ko' : 'en'),
  t: ({language}, provide) => provide(createI18n(language).t),
  credentials: ({}, provide) =>
    provide({
      loginId: `walker_${randomBytes(3).toString('hex')}`,
      password: 'maple4lantern',
    }),
  account: async ({server, credentials}, provide) =>
    provide(await SampleAccount.signUp(server.url, credentials)),
  async phone({page, server, t}, provide) {
    await expectNoPageErrors(page, () =>
      provide(new Phone(page, server.url, t)),
    );
    await setServerClockOffset(server.url, 0);
  },
  async secondPhone({browser, server, t}, provide) {
    const page = await browser.newPage();
    await expectNoPageErrors(page, () =>
      provide(new Phone(page, server.url, t)),
    );
    await page.close();
  },
  captureScreen: ({page, language, screenshotDirectory}, provide) =>
    provide(name =>
      screenshotDirectory === null
        ? checkAccessibility(page, name)
        : saveScreenshots(page, `${screenshotDirectory}/${name}/${language}`),
    ),
});
