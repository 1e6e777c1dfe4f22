import { defineConfig } from '@playwright/test';
import {
  CHROMIUM_ARGUMENTS,
  findChromium,
  PHONE_CONTEXT,
} from './e2e/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4183);
const viteOptions = `--config dev/vite.config.mts --outDir ../build/preview-${port}`;
const yogaOptions = `--config e2e/yoga/vite.config.mts --outDir ../../build/preview-${port}`;

export default defineConfig({
  outputDir: `build/test-results-${port}`,
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: 'screenshots.capture.ts',
    },
  ],
  use: {
    baseURL: `http://localhost:${port}`,
    ...PHONE_CONTEXT,
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: CHROMIUM_ARGUMENTS,
    },
  },
  webServer: {
    command: `npx vite build ${viteOptions} --logLevel warn && npx vite build ${yogaOptions} --logLevel warn && npx vite preview ${viteOptions} --port ${port} --strictPort`,
    port,
    timeout: 300_000,
  },
});
