import { defineConfig } from '@playwright/test';
import {
  LAUNCH_OPTIONS,
  PHONE_CONTEXT_OPTIONS,
  PREVIEW_URL,
  SERVE_PREVIEW_ARGUMENTS,
} from './e2e/support/browser';

const SCREENSHOT_VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

const screenshotProjects = Object.entries(SCREENSHOT_VIEWPORTS).flatMap(([sizeName, viewport]) =>
  ['light', 'dark'].map((colorScheme) => ({
    name: `screenshots-${sizeName}-${colorScheme}`,
    testMatch: 'screenshots.js',
    use: { viewport, colorScheme, deviceScaleFactor: 2, reducedMotion: 'reduce' },
  })),
);

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'output/e2e',
  fullyParallel: true,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'dot',
  use: { ...PHONE_CONTEXT_OPTIONS, launchOptions: LAUNCH_OPTIONS },
  webServer: { command: `npx expo ${SERVE_PREVIEW_ARGUMENTS.join(' ')}`, url: PREVIEW_URL },
  projects: [{ name: 'e2e', testMatch: '*.spec.js' }, ...screenshotProjects],
});
