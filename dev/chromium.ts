import path from 'node:path';

import {chromium, type Browser} from 'playwright-core';
import which from 'which';

const USUAL_PLACES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ...['LOCALAPPDATA', 'PROGRAMFILES', 'PROGRAMFILES(X86)']
    .flatMap(variable => process.env[variable] ?? [])
    .flatMap(folder => [
      path.join(folder, 'Chromium/Application/chrome.exe'),
      path.join(folder, 'Google/Chrome/Application/chrome.exe'),
    ]),
];

function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  for (const place of chosen ? [chosen] : USUAL_PLACES) {
    const found = which.sync(place, {nothrow: true});
    if (found) {
      return found;
    }
  }
  throw new Error(
    `Chromium was not found${chosen ? ` at ${chosen}` : ''}. ` +
      'Install Chromium or Google Chrome, or set CHROMIUM_PATH to its executable.',
  );
}

/** Headless. Playwright itself turns off background networking, sync and updates. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
