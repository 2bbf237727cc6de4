import fs from 'node:fs';
import path from 'node:path';

// The headless shell opens a page faster than the full browser.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromiumPath() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap(directoryPath =>
    EXECUTABLE_NAMES.map(name => path.join(directoryPath, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(fs.existsSync);
  if (chromiumPath === undefined) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}
