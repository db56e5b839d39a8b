import fc from 'fast-check';
import unescape from 'lodash/unescape';

import {sessionPdf} from 'features/export/pdf';

import {aStudent, aSwim} from '../../fixtures/builders';
import {DOCUMENTS} from '../../fixtures/documents';
import {
  aPacedSwim,
  aSource,
  NO_FONTS,
  raceOf,
} from '../../fixtures/exportSources';
import {HEATS} from '../../fixtures/heats';

const htmlOf = source => sessionPdf(source, NO_FONTS).html;

/** The printed lines in reading order, with a bar between them. */
const textOf = source =>
  [...htmlOf(source).matchAll(/<p [^>]*>([^<]+)/g)]
    .map(([, line]) => unescape(line))
    .join('|');

const timed = (ms, overrides = {}) =>
  aSwim({studentId: 's1', cumulativeMs: [ms], ...overrides});

const {event} = raceOf(HEATS.free50);

describe('results', () => {
  test('give lane, student, style, distance, time, pace and status', () => {
    expect(textOf(aSource({swims: [timed(38_009)]}))).toContain(
      '1|Lucía Navarro|Freestyle|50 m|00:38.00|1:16.00|Finished',
    );
  });

  test('mark a time that beat an earlier best, and by how much', () => {
    const after = earlierMs =>
      textOf(aSource({swims: [timed(38_000)]}, {earlier: [timed(earlierMs)]}));
    expect(after(38_420)).toContain('00:38.00|1:16.00|PB −0.42');
    expect(after(38_000)).not.toContain('PB');
  });

  test('put a tie on one step and skip the next place', () => {
    const text = textOf(DOCUMENTS.podiumTie);
    expect(text).toContain(
      'Amara Okafor|Mateo Muñoz|1|00:26.80|Tom Whitfield|3|00:27.31',
    );
    expect(text).toContain(
      '1|4|Mateo Muñoz|00:26.80|53.60|Finished|3|2|Tom Whitfield|00:27.31|+0.51',
    );
  });

  test('list DNF and DQ last, unplaced and explained', () => {
    const swims = [
      timed(20_000, {status: 'dq', studentId: null}),
      timed(10_000, {laneNumber: 2, status: 'dnf', studentId: 'gone'}),
      timed(30_000, {laneNumber: 3}),
    ];
    expect(textOf(aSource({event, swims}))).toContain(
      'Finished|2|Deleted student|00:10.00|DNF|1|Unassigned|00:20.00|DQ|DNF|Did not finish|DQ|Disqualified',
    );
  });

  test('name the only swimmer of a relay that stopped after one leg', () => {
    const race = raceOf(HEATS.medleyRelay);
    const swims = [
      aSwim({...race.swims[0], status: 'dnf', cumulativeMs: [53_940]}),
    ];
    expect(textOf(aSource({...race, swims}))).toContain(
      '1 · Backstroke|Lucía Navarro|00:53.94',
    );
  });
});

describe('splits', () => {
  test('are numbered when a tap was missed', () => {
    const swims = [
      aSwim({distanceM: 100, cumulativeMs: [18_000, 56_000, 75_000]}),
    ];
    expect(textOf(aSource({swims}))).toContain(
      '1|00:18.00|18.00|2|00:56.00|38.00|3|01:15.00|19.00',
    );
  });

  test('mark only the fastest lap', () => {
    const html = htmlOf(
      aSource({swims: [aSwim({cumulativeMs: [21_000, 40_500]})]}),
    );
    expect(html.match(/(?<=<\/svg><p [^>]*>)[\d.]+/g)).toEqual(['19.50']);
  });

  test.each([
    [3, false],
    [4, true],
  ])('numbering %i have a chart: %s', (lengths, charted) => {
    expect(
      htmlOf(aSource({swims: [aPacedSwim(1, lengths)]})).includes(
        'class="pace"',
      ),
    ).toBe(charted);
  });

  test('chart equal laps as a level line', () => {
    const html = htmlOf(
      aSource({swims: [aSwim({cumulativeMs: [1000, 2000, 3000, 4000]})]}),
    );
    expect(html).toMatch(/class="pace" d="M[\d.]+ ([\d.]+)(L[\d.]+ \1){3}"/);
  });
});

describe('a set', () => {
  test('has every repeat, with the best and average of the finished ones', () => {
    const swims = [
      timed(40_000),
      timed(38_000, {repeat: 2}),
      timed(9000, {repeat: 3, status: 'dnf'}),
    ];
    const text = textOf(aSource({swims}, {earlier: [timed(39_000)]}));
    expect(text).toContain(
      'Lucía Navarro|Freestyle|3 × 50 m|00:38.00|00:39.00|1:18.00|1|00:40.00|2|00:38.00|PB −1.00|3|00:09.00|DNF',
    );
    expect(text).not.toContain('Splits');
  });

  test('keeps both first repeats of a student who changed lanes', () => {
    const swims = [
      timed(40_000),
      timed(41_000, {laneNumber: 5}),
      timed(42_000, {repeat: 2}),
    ];
    expect(textOf(aSource({swims}))).toContain(
      '1 (L1)|00:40.00|1 (L5)|00:41.00|2 (L1)|00:42.00',
    );
  });

  test('has the splits of every repeat', () => {
    expect(
      textOf(DOCUMENTS.twentyFifties).match(
        /Rep \d+\|[^|]+\|25 m\|[^|]+\|[^|]+\|50 m/g,
      ),
    ).toHaveLength(160);
  });
});

test.each([
  ['a race', {event}, 1],
  ['a set', {}, 2],
])(
  'an approximate time is marked wherever %s shows it',
  (_, session, repeat) => {
    const text = textOf(
      aSource({...session, swims: [aSwim({repeat, approximate: true})]}),
    );
    expect(new Set(text.match(/.00:40\.00/g))).toEqual(new Set(['≈00:40.00']));
    expect(text).toContain('≈ Approximate');
  },
);

test('a title that is only the date is not printed above the date', () => {
  expect(textOf(DOCUMENTS.oneSwim)).toContain(
    '|Training|Date|7 January 2027|Start|07:30|Pool|Main pool · 25 m',
  );
});

test('a run of line breaks in the notes adds no page', () => {
  expect(textOf(aSource({notes: `a${'\n'.repeat(1998)}b`}))).toMatch(
    /Notes\|a\|b\|.*Page 1 of 1$/,
  );
});

test('no text of a user becomes markup', () => {
  const unit = fc.constantFrom(
    '<b>',
    '</title>',
    '<!--',
    '&lt;',
    '&',
    '"',
    "'",
    '$&',
    '%{page}',
  );
  fc.assert(
    fc.property(fc.string({unit, minLength: 1, maxLength: 2}), typed => {
      const source = aSource(
        {
          title: typed,
          notes: typed,
          pool: {id: 'p', name: typed, lengthM: 25},
          event: {...event, name: `${typed}!`},
          swims: [timed(30_000)],
        },
        {students: [aStudent({id: 's1', firstName: typed})]},
      );
      expect(htmlOf(source).match(/<b>|<!--|<\/title>/g)).toEqual(['</title>']);
      // The title, pool, event, notes, podium and result.
      expect(textOf(source).split(`|${typed}`).length - 1).toBe(6);
    }),
    {seed: 7, numRuns: 50},
  );
});
