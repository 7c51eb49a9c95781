import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/findChromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/startPreview.ts',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic'],
    },
  },
});
