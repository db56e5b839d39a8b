import {sessionPdf} from 'features/export/pdf';

import {DOCUMENTS} from '../fixtures/documents';
import {NO_FONTS} from '../fixtures/exportSources';
import {NUNITO} from './nunito';
import {sharedChromium} from './sharedChromium';

const browser = sharedChromium();
let tab;

beforeAll(async () => {
  tab = await browser().newPage();
});

const PX_PER_PT = 4 / 3;
const TOLERANCE_PX = 0.6;

/** Runs in the page: where each text and drawing is, and every box that should hold it. */
function measure(pages: Element[]) {
  const measured = pages.map(page => ({
    heightPx: page.scrollHeight,
    items: Array.from(page.querySelectorAll('p:not(:empty), svg')).map(item => {
      const ink = item.getBoundingClientRect().toJSON();
      if (item.matches('p')) {
        const range = document.createRange();
        range.selectNodeContents(item);
        const text = range.getBoundingClientRect();
        const middle = (text.top + text.bottom) / 2;
        const halfCapital = 0.36 * parseFloat(getComputedStyle(item).fontSize);
        ink.left = text.left;
        ink.right = text.right;
        ink.top = middle - halfCapital;
        ink.bottom = middle + halfCapital;
      }
      const holders = [];
      for (
        let box = item.parentElement;
        box !== document.body;
        box = box.parentElement
      ) {
        holders.push(box.getBoundingClientRect().toJSON());
      }
      return {name: item.textContent.trim() || 'a drawing', ink, holders};
    }),
  }));
  // One string leaves the browser much faster than thousands of objects.
  return JSON.stringify(measured);
}

const sticksOut = (ink, box) =>
  Math.max(
    box.left - ink.left,
    ink.right - box.right,
    box.top - ink.top,
    ink.bottom - box.bottom,
  ) > TOLERANCE_PX;

const overlap = (a, b) =>
  Math.min(
    a.right - b.left,
    b.right - a.left,
    a.bottom - b.top,
    b.bottom - a.top,
  ) > TOLERANCE_PX;

async function flawsOf({html, paper}, extraCss = '') {
  await tab.setContent(html.replace('</style>', `${extraCss}</style>`));
  const pages = JSON.parse(await tab.$$eval('.page', measure));

  expect(pages.length).toBeGreaterThan(0);
  return pages.flatMap(({heightPx, items}) => [
    ...(heightPx > paper.heightPt * PX_PER_PT
      ? ['a page is taller than its paper']
      : []),
    ...items
      .filter(({ink, holders}) => holders.some(box => sticksOut(ink, box)))
      .map(({name}) => `${name} leaves its box`),
    ...items.flatMap((item, index) =>
      items
        .slice(index + 1)
        .filter(other => overlap(item.ink, other.ink))
        .map(other => `${item.name} covers ${other.name}`),
    ),
  ]);
}

describe.each([
  ['Nunito', NUNITO, ''],
  ["the system's fallback", NO_FONTS, ''],
  [
    'the widest usual fallback',
    NO_FONTS,
    'body { font-family: "DejaVu Sans", sans-serif }',
  ],
])('in %s', (_, fontData, extraCss) => {
  test.each(Object.keys(DOCUMENTS))(
    'nothing overflows or collides in %s',
    async name => {
      expect(
        await flawsOf(sessionPdf(DOCUMENTS[name], fontData), extraCss),
      ).toEqual([]);
    },
  );
});

test('the measuring notices text that is too wide', async () => {
  const flaws = await flawsOf(
    sessionPdf(DOCUMENTS.oneSwim, NUNITO),
    'p { letter-spacing: 4pt }',
  );
  expect(flaws).toContain('Freestyle leaves its box');
  expect(flaws).toContainEqual(expect.stringContaining('covers'));
});
