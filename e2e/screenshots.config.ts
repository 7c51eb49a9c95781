import {defineConfig} from '@playwright/test';
import testConfig from '../playwright.config';
import type {TestOptions} from './support/test';

// `npm test` runs the same files for their accessibility checks, without pictures.
export default defineConfig<TestOptions>({
  ...testConfig,
  testDir: 'screens',
  globalSetup: './support/startPreview.ts',
  outputDir: '../build/test-results',
  timeout: 300_000,
  use: {
    ...testConfig.use,
    deviceScaleFactor: 2,
    screenshotDirectory: 'build/screenshots',
  },
  projects: [
    {name: 'en', use: {locale: 'en-GB'}},
    {name: 'ko', use: {locale: 'ko-KR'}},
  ],
});
