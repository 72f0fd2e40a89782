import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

const REPOSITORY_ROOT = resolve(__dirname, '../..');
const PORT = 4273;
const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error';

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  try {
    return execFileSync(
      'sh',
      ['-c', 'command -v chromium || command -v chromium-browser'],
      { encoding: 'utf8' },
    ).trim();
  } catch {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
}

// PREVIEW_URL points the tests at a running `npm run dev` instead of a fresh build.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  outputDir: resolve(REPOSITORY_ROOT, 'test-results'),
  fullyParallel: true,
  workers: '75%',
  timeout: 90_000,
  reporter: 'dot',
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
        cwd: REPOSITORY_ROOT,
        port: PORT,
        timeout: 180_000,
      },
});
