import {
  bestImprovements,
  personalBests,
  progressionOf,
  swimsOfStudent,
} from 'domain/bests';
import {podiumOf, rankSwims} from 'domain/ranking';
import {correctSwim} from 'domain/session';
import {setRowsOf} from 'domain/sets';
import {splitsOf} from 'domain/splits';
import {formatShortTime, formatTime} from 'domain/time';

import {aSession, aSwim} from '../fixtures/builders';

const timed = (ms, overrides) => aSwim({cumulativeMs: [ms], ...overrides});

test.each([
  [0, '00:00.00', '0.00'],
  [38_009, '00:38.00', '38.00'],
  [59_999, '00:59.99', '59.99'],
  [62_300, '01:02.30', '1:02.30'],
  [3_599_999, '59:59.99', '59:59.99'],
  [3_600_000, '1:00:00.00', '1:00:00.00'],
])('%i ms reads %s, or %s', (ms, long, short) => {
  expect([formatTime(ms), formatShortTime(ms)]).toEqual([long, short]);
});

test('times are truncated before they are subtracted', () => {
  const splits = splitsOf(aSwim({cumulativeMs: [10_009, 20_011]}), 25);
  expect(splits.map(split => split.lapMs)).toEqual([10_000, 10_010]);
});

test.each([
  ['every length', {cumulativeMs: [15e3, 31e3, 47e3, 63e3]}, [25, 50, 75, 100]],
  ['every other length', {cumulativeMs: [31e3, 63e3]}, [50, 100]],
  ['a missed tap', {cumulativeMs: [15e3, 47e3, 63e3]}, [null, null, null]],
  ['two missed taps', {cumulativeMs: [15e3, 63e3]}, [null, null]],
  [
    'a lap of exactly 1.8 times the shortest',
    {cumulativeMs: [10e3, 28e3]},
    [null, null],
  ],
  [
    'a swim given up half way',
    {cumulativeMs: [15e3, 31e3], status: 'dnf'},
    [null, null],
  ],
])('split distances for %s', (_, swim, distances) => {
  expect(
    splitsOf(aSwim({distanceM: 100, ...swim}), 25).map(
      split => split.distanceM,
    ),
  ).toEqual(distances);
});

test('times that look equal tie, the next place is skipped, and DNF and DQ come last', () => {
  const ranked = rankSwims([
    timed(20_000, {laneNumber: 1, status: 'dq'}),
    timed(27_310, {laneNumber: 2}),
    timed(26_809, {laneNumber: 3}),
    timed(26_801, {laneNumber: 4}),
    timed(9000, {laneNumber: 5, status: 'dnf'}),
  ]);
  expect(
    ranked.map(({swim, place, gapMs}) => [swim.laneNumber, place, gapMs]),
  ).toEqual([
    [3, 1, 0],
    [4, 1, 0],
    [2, 3, 510],
    [5, null, null],
    [1, null, null],
  ]);
  expect(
    podiumOf(ranked).map(({place, swims}) => [place, swims.length]),
  ).toEqual([
    [1, 2],
    [3, 1],
  ]);
});

test('a set averages only a student’s finished swims of one stroke and distance', () => {
  const ana = (ms, more) => timed(ms, {studentId: 'ana', ...more});
  const rows = setRowsOf([
    ana(40_000),
    timed(50_000),
    ana(41_010),
    ana(9000, {status: 'dnf'}),
    ana(90_000, {distanceM: 100}),
  ]);
  expect(
    rows.map(({swims, bestMs, averageMs}) => [swims.length, bestMs, averageMs]),
  ).toEqual([
    [3, 40_000, 40_500],
    [1, 90_000, 90_000],
    [1, 50_000, 50_000],
  ]);
});

test('correcting the distance changes one swim in training, and all in a competition', () => {
  const swims = [timed(1000), timed(2000)];
  const corrected = event =>
    correctSwim(aSession({swims, event}), swims[0].id, {
      ...swims[0],
      distanceM: 100,
      status: 'dq',
    }).swims.map(({distanceM, status}) => `${distanceM} ${status}`);
  expect(corrected(null)).toEqual(['100 dq', '50 finished']);
  expect(
    corrected({
      name: 'Final',
      style: 'freestyle',
      distanceM: 50,
      isRelay: false,
    }),
  ).toEqual(['100 dq', '100 finished']);
});

describe('personal bests', () => {
  const day = (date, times, {swim, ...session} = {}) =>
    aSession({
      startedAt: `2027-01-0${date}T10:00:00.000Z`,
      swims: times.map((ms, index) =>
        timed(ms, {studentId: 'ana', repeat: index + 1, ...swim}),
      ),
      ...session,
    });
  const history = [
    day(6, [39_000, 39_500, 38_000]),
    day(5, [20_000], {swim: {status: 'dq'}}),
    day(4, [21_000], {
      swim: {studentId: null, team: ['ana', 'b', 'c', 'd']},
      event: {isRelay: true},
    }),
    day(3, [37_000], {pool: {id: 'long', name: 'Long', lengthM: 50}}),
    day(2, [41_000, 40_000]),
  ];
  const swims = swimsOfStudent(history, 'ana');
  const timesOf = past => past.map(({swim}) => swim.cumulativeMs[0]);

  test('leave out relays and unfinished swims, and keep pool lengths apart', () => {
    expect(swims).toHaveLength(8);
    expect(timesOf(personalBests(swims))).toEqual([38_000, 37_000]);
  });

  test('are charted in the order they were swum', () => {
    expect(timesOf(progressionOf(swims, personalBests(swims)[0]))).toEqual([
      41_000, 40_000, 39_000, 39_500, 38_000,
    ]);
  });

  test('are improved on only against earlier sessions', () => {
    const [first, , third] = history[0].swims;
    expect([...bestImprovements(history[0], history)]).toEqual([
      [first.id, 1000],
      [third.id, 1000],
    ]);
    expect(bestImprovements(history[4], history).size).toBe(0);
  });
});
