import { existsSync } from 'node:fs';
import path from 'node:path';

// In order of preference: the headless shell opens a page with the least CPU.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = EXECUTABLE_NAMES.flatMap(name =>
    PATH.split(path.delimiter).map(directory => path.join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}
