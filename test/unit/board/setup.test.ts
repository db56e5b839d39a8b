import {numbersOf} from 'domain/board/lanes';
import {allowedDistances, defaultDistance} from 'domain/distance';

import {ALL, aPool, laneOf, play, RELAY, swimsOf} from './boards';

const withAna = play([['assignStudent', {laneNumber: 1, studentId: 'ana'}]]);
const swum = play(
  [
    ['start', 1, 0],
    ['stop', 1, 30_000],
  ],
  withAna,
);

test('no student is in two lanes, or in two teams', () => {
  expect(
    play([['assignStudent', {laneNumber: 2, studentId: 'ana'}]], withAna),
  ).toBe('studentTaken');
  expect(
    play([['setEvent', {event: RELAY, teams: [[...'abcd'], [...'defg']]}]]),
  ).toBe('studentTaken');
});

describe('hiding', () => {
  test('frees an idle lane’s student', () => {
    expect(laneOf(play([['hideLane', 1]], withAna), 1)).toMatchObject({
      hidden: true,
      studentId: null,
    });
  });

  test('keeps a stopped lane’s time and student', () => {
    expect(swimsOf(play([['hideLane', 1]], swum))).toEqual(swimsOf(swum));
  });

  test('takes back only a Start that the swipe itself pressed', () => {
    const swipe = ['hideLane', {laneNumber: 1, wasIdle: true}];
    expect(play([['start', 1, 0], swipe])).toEqual(play([swipe]));
    expect(play([['generalStart', ALL, 0], swipe])).toBe('hideRunning');
    expect(
      play([
        ['start', 1, 0],
        ['hideLane', 1],
      ]),
    ).toBe('hideRunning');
  });
});

test('a lane moves among the visible ones', () => {
  const board = play([
    ['hideLane', 2],
    ['moveLane', {laneNumber: 1, toIndex: 1}],
  ]);
  expect(numbersOf(board.lanes)).toEqual([2, 3, 1, 4]);
});

test('another pool keeps the lanes that it has too, with distances that fit it', () => {
  const board = play(
    [
      ['setDiscipline', {laneNumbers: [1], style: 'backstroke', distanceM: 25}],
      ['moveLane', {laneNumber: 4, toIndex: 0}],
      ['setPool', aPool({lengthM: 50, laneCount: 2})],
      ['setPool', aPool({lengthM: 50, laneCount: 3})],
    ],
    withAna,
  );
  expect(board.lanes).toMatchObject([
    {laneNumber: 1, studentId: 'ana', style: 'backstroke', distanceM: 50},
    {laneNumber: 2, distanceM: 50},
    {laneNumber: 3, distanceM: 100},
  ]);
});

test.each([[swum], [play([['nextRepeat']], swum)]])(
  'unsaved times hold the pool and the session type',
  board => {
    expect(play([['setPool', aPool({lengthM: 50})]], board)).toBe(
      'unsavedTimes',
    );
    expect(play([['setEvent', {event: RELAY}]], board)).toBe('unsavedTimes');
  },
);

test.each([
  [10, 30, 30, 1500],
  [25, 50, 25, 1500],
  [33, 66, 33, 1485],
  [100, 200, 100, 1500],
])(
  'a %i m pool starts at %i m and allows %i to %i m',
  (lengthM, start, least, most) => {
    const allowed = allowedDistances(lengthM);
    expect([defaultDistance(lengthM), allowed[0], allowed.at(-1)]).toEqual([
      start,
      least,
      most,
    ]);
  },
);

test('a relay’s legs are whole lengths', () => {
  expect(allowedDistances(50, true)).toEqual([
    200, 400, 600, 800, 1000, 1200, 1400,
  ]);
});
