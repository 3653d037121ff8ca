import { defineConfig } from '@playwright/test';
import { getChromiumOptions, PHONE_CONTEXT } from './scripts/chromium';

const port = Number(process.env.E2E_PORT ?? 4719);
const viteConfig = '--config test/app/vite.config.ts';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/e2e-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 15_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: getChromiumOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `vite build ${viteConfig} && vite preview ${viteConfig} --port ${port} --strictPort`,
    url: `http://127.0.0.1:${port}/dev/`,
    timeout: 180_000,
  },
});
