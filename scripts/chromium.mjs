import { existsSync } from 'node:fs';
import path from 'node:path';

/** In order of preference: the headless shell starts a page much faster. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns CHROMIUM_PATH, or the first Chromium executable on PATH. */
export function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('No Chromium executable on PATH. Install Chromium or set CHROMIUM_PATH.');
  return executablePath;
}
