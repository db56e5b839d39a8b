import {launchChromium} from '../../../dev/chromium';
import {openPhone} from './phone';

/** One Chromium for a test file. Any uncaught error in a page fails its test. */
export function phones() {
  let browser;
  let opened = [];
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(async () => {
    const used = opened;
    opened = [];
    await Promise.all(used.map(phone => phone.close()));
    expect(used.flatMap(phone => phone.errors)).toEqual([]);
  });
  afterAll(() => browser?.close());

  return async function open(address, options) {
    const phone = await openPhone(browser, address, options);
    opened.push(phone);
    return phone;
  };
}

/** Repeats an assertion until the page has caught up with it. */
export async function eventually(assertion, triesLeft = 200) {
  try {
    await assertion();
  } catch (error) {
    if (triesLeft === 0) {
      throw error;
    }
    await new Promise(resolve => setTimeout(resolve, 50));
    await eventually(assertion, triesLeft - 1);
  }
}

export const expectTexts = (locator, expected) =>
  eventually(async () =>
    expect(await locator.allInnerTexts()).toEqual(expected),
  );
