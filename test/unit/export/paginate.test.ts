import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import {
  blocksUnder,
  keptTogether,
  paginate,
} from 'features/export/pdf/paginate';

const room = {firstPt: 260, laterPt: 300};

const box = (html, heightPt) => ({html, heightPt});

const heading = name => ({
  opening: box(name, 20),
  continued: box(`${name} again`, 25),
});

/** Sections of groups of blocks, each block short enough for a page. */
const documents = fc
  .array(
    fc.array(fc.array(fc.integer({min: 1, max: 200}), {minLength: 1}), {
      minLength: 1,
      maxLength: 3,
    }),
    {minLength: 1, maxLength: 3},
  )
  .map(sections =>
    sections.flatMap(groups => {
      const section = heading('section');
      return groups.flatMap(heights =>
        blocksUnder(
          [section, heading('group')],
          heights.map(heightPt => box('block', heightPt)),
        ),
      );
    }),
  );

const forAnyDocument = check =>
  fc.assert(
    fc.property(documents, blocks => check(paginate(blocks, room), blocks)),
    {seed: 7},
  );

test('every block is printed once, in order', () => {
  forAnyDocument((pages, blocks) => {
    expect(pages.flat().filter(({html}) => html === 'block')).toEqual(
      blocks.map(block => block.box),
    );
  });
});

test('no page is overfull, blank, or ends with a heading', () => {
  forAnyDocument(pages =>
    pages.forEach((page, index) => {
      expect(sumBy(page, 'heightPt')).toBeLessThanOrEqual(
        index === 0 ? room.firstPt : room.laterPt,
      );
      expect(page.at(-1)?.html).toBe('block');
    }),
  );
});

test('a block has all its headings above it on its own page', () => {
  forAnyDocument((pages, blocks) =>
    blocks.forEach(block => {
      const page = pages.find(boxes => boxes.includes(block.box));
      const above = page.slice(0, page.indexOf(block.box));
      const missing = block.headings.filter(
        ({opening, continued}) =>
          !above.includes(opening) && !above.includes(continued),
      );
      expect(missing).toEqual([]);
    }),
  );
});

test('fills a page exactly, and says "continued" only of what has begun', () => {
  const blocks = [
    ...blocksUnder(
      [heading('results')],
      [box('a', 120), box('b', 120), box('c', 240)],
    ),
    ...blocksUnder([heading('splits')], [box('d', 30)]),
  ];
  expect(
    paginate(blocks, room).map(page => page.map(({html}) => html)),
  ).toEqual([
    ['results', 'a', 'b'],
    ['results again', 'c'],
    ['splits', 'd'],
  ]);
});

test('a short table is kept together and a long one may break', () => {
  expect(keptTogether([box('a', 40), box('b', 40)], room)).toMatchObject([
    {heightPt: 80},
  ]);
  expect(keptTogether([box('a', 100), box('b', 100)], room)).toHaveLength(2);
  expect(keptTogether([], room)).toEqual([]);
});
