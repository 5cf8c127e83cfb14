import { existsSync } from 'node:fs';
import path from 'node:path';

const PREVIEW_PORT = 8417;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const SERVE_PREVIEW_ARGUMENTS = ['serve', 'dev/dist', '--port', String(PREVIEW_PORT)];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    )
    .find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export const LAUNCH_OPTIONS = { executablePath: process.env.CHROMIUM_PATH ?? findChromium() };

export const PHONE_CONTEXT_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  timezoneId: 'America/New_York',
  permissions: ['clipboard-read', 'clipboard-write'],
};
