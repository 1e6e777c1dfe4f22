import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const port = Number(process.env.PREVIEW_PORT ?? 4183);
const viteOptions = `--config dev/vite.config.mts --outDir ../build/preview-${port}`;

function findChromium(): string {
  try {
    return execFileSync(
      'sh',
      [
        '-c',
        'command -v chromium || command -v chromium-browser || command -v google-chrome',
      ],
      { encoding: 'utf8' },
    ).trim();
  } catch {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
}

export default defineConfig({
  outputDir: `build/test-results-${port}`,
  fullyParallel: true,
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
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  webServer: {
    command: `npx vite build ${viteOptions} --logLevel warn && npx vite preview ${viteOptions} --port ${port} --strictPort`,
    port,
    timeout: 300_000,
  },
});
