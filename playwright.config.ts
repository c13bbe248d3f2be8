import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = Number(process.env.PREVIEW_PORT ?? 8089);
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ?? BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error(`none of ${BROWSER_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);

export default defineConfig({
  testDir: 'e2e',
  timeout: 420_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testMatch: 'screenshots/*.spec.ts' },
  ],
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 1000, height: 876 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath,
      // The chart needs WebGL, which a machine without a GPU renders in software.
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    env: { BROWSER: 'none' },
    url: `http://localhost:${PORT}`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
