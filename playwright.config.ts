import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { cameraFile } from './test/browser/support/camera';
import { findChromium } from './test/browser/support/chromium';

// Workers inherit this, so runs that share the folder keep out of each other's way.
const run = (process.env.BROWSER_RUN ??= String(process.pid));

const unwanted = [
  // Chromium would draw an unseen address bar for each page, at over a second each.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI,InitialWebUI',
  // With these, each load parses the app again, and starts a process or a compositor.
  'ScriptStreaming,BackgroundResourceFetch,SpareRendererForSitePerProcess,RenderDocument',
  // This list replaces Playwright's own.
  'MediaRouter,Translate,OptimizationHints,PaintHolding',
];

const launchWith = (...camera: string[]) => ({
  executablePath: findChromium(),
  args: [
    ...camera,
    '--use-fake-ui-for-media-stream',
    '--allow-loopback-in-peer-connection',
    `--disable-features=${unwanted.join()}`,
    // A handset keeps its bytecode from phone to phone. None lives long enough to repay optimising.
    '--js-flags=--no-flush-bytecode --no-turbofan --min-semi-space-size=32 --max-semi-space-size=64',
  ],
});

export default defineConfig({
  tsconfig: 'test/browser/tsconfig.json',
  globalSetup: './test/browser/support/prepareRun.ts',
  outputDir: `test-results/${run}`,
  fullyParallel: true,
  // Each worker runs a server with its own connections, and PostgreSQL allows 100 by default.
  workers: Math.min(availableParallelism(), 3),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: launchWith('--use-fake-device-for-media-stream=fps=10'),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'test/browser/journeys' },
    { name: 'services', testDir: 'test/services', testMatch: '*.spec.ts' },
    {
      name: 'screens',
      testDir: 'test/browser/screens',
      timeout: 300_000,
      use: {
        viewport: { width: Number(process.env.SCREENS_WIDTH || 390), height: 844 },
        deviceScaleFactor: 2,
        launchOptions: launchWith(
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraFile(run)}`,
        ),
      },
    },
  ],
});
