import type {Browser} from 'playwright-core';

import {launchChromium} from '../../dev/chromium';

/** One browser for all the tests of a file. */
export function sharedChromium() {
  let browser: Browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser?.close());
  return () => browser;
}
