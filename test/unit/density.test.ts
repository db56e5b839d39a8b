import fc from 'fast-check';

import {densityFor} from 'scenes/timer/density';

const room = fc.record({
  width: fc.integer({min: 304, max: 1400}),
  height: fc.integer({min: 150, max: 1400}),
});

test('in any room, rows stay tappable, fit unless they scroll, and never grow with more lanes', () => {
  fc.assert(
    fc.property(
      room,
      fc.integer({min: 2, max: 12}),
      fc.constantFrom(1, 1.3, 2),
      (size, lanes, textScale) => {
        const density = densityFor(size, lanes, textScale);
        expect(
          Math.min(density.rowHeight, density.stopWidth),
        ).toBeGreaterThanOrEqual(44);
        expect(
          1.2 * (density.nameSize + 2 * density.detailSize),
        ).toBeLessThanOrEqual(density.rowHeight);
        expect(density.digitSize).toBeGreaterThanOrEqual(17);
        expect(density.pitch * lanes > size.height).toBe(density.scrolls);
        expect(
          density.scrolls ||
            density.pitch <= densityFor(size, lanes - 1, textScale).pitch,
        ).toBe(true);
      },
    ),
    {seed: 2027, numRuns: 500},
  );
});

test('a small phone’s six lanes have larger digits than its eight', () => {
  const digits = lanes =>
    densityFor({width: 344, height: 420}, lanes, 1).digitSize;
  expect(digits(6)).toBeGreaterThan(digits(8));
});

test('names follow the system’s text size where a row has room', () => {
  const names = lanes =>
    [1, 1.3].map(
      scale => densityFor({width: 374, height: 610}, lanes, scale).nameSize,
    );
  expect([names(6), names(12)]).toEqual([
    [16, 21],
    [14, 14],
  ]);
});
