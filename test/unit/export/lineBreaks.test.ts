import fc from 'fast-check';

import {
  balancedWidthPt,
  breakLines,
  widestPt,
} from 'features/export/pdf/lineBreaks';

test('loses no character and overfills no line', () => {
  const texts = fc.string({
    unit: fc.constantFrom(...'ai Wm×ñЖ水<', '🏊‍♀️'),
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(texts, fc.integer({min: 40, max: 520}), (text, widthPt) => {
      const lines = breakLines(text, 'name', widthPt);
      expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
      expect(
        Math.max(...lines.map(line => widestPt(line, 'name'))),
      ).toBeLessThan(widthPt + 0.001);
    }),
    {seed: 7},
  );
});

test.each([
  ['a word that fits', 'Ana Fernández Ruiz', ['Ana', 'Fernández', 'Ruiz']],
  ['a distance', 'Final 4 × 100 m free', ['Final', '4 × 100 m', 'free']],
  ['an emoji', '🏊‍♀️🏊‍♀️🏊‍♀️', ['🏊‍♀️🏊‍♀️', '🏊‍♀️']],
])('never breaks inside %s', (_, text, lines) => {
  expect(breakLines(text, 'name', 70)).toEqual(lines);
});

test('balancing leaves no lone word on the last line', () => {
  const text = 'one two six ten one two six ten';
  expect(breakLines(text, 'name', 165).at(-1)).toBe('ten');
  expect(breakLines(text, 'name', balancedWidthPt(text, 'name', 165))).toEqual([
    'one two six ten',
    'one two six ten',
  ]);
});
