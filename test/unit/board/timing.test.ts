import {canSave, statusOf} from 'domain/board/lanes';
import {pendingSwims} from 'domain/board/results';

import {ALL, laneOf, play, RELAY, swimsOf, timesOf} from './boards';

const started = play([['generalStart', ALL, 0]]);

test('General Start starts only the idle lanes in view', () => {
  const board = play([
    ['start', 1, 100],
    ['hideLane', 4],
    ['generalStart', ALL, 900],
  ]);
  expect(board.lanes.map(lane => lane.run?.startEpochMs)).toEqual([
    100,
    900,
    900,
    undefined,
  ]);
});

test('General Stop leaves finished lanes alone, and marks those it ended together', () => {
  const board = play(
    [
      ['stop', 2, 28_000],
      ['generalStop', ALL, 31_000],
    ],
    started,
  );
  expect(timesOf(board)).toEqual([[31_000], [28_000], [31_000], [31_000]]);
  expect(pendingSwims(board).map(({run}) => run.stoppedTogether)).toEqual([
    true,
    false,
    true,
    true,
  ]);
});

test('a Lap within 300 ms of its own lane’s last tap is a bounce, and a Stop never is', () => {
  const board = play(
    [
      ['lap', 1, 299],
      ['lap', 1, 300],
      ['lap', 2, 301],
      ['lap', 1, 599],
      ['stop', 1, 310],
      ['stop', 2, 5000],
    ],
    started,
  );
  expect(timesOf(board)).toEqual([
    [300, 310],
    [301, 5000],
  ]);
});

test.each(['start', 'lap', 'stop', 'reset'])(
  '%s straight after Stop changes nothing',
  rule => {
    const stopped = play([['stop', 1, 30_000]], started);
    expect(play([[rule, 1, 30_500]], stopped)).toBe(stopped);
  },
);

test('saving waits until every started lane has stopped', () => {
  const oneStopped = play([
    ['start', 1, 0],
    ['start', 2, 0],
    ['stop', 1, 900],
  ]);
  expect(
    [play([]), oneStopped, play([['stop', 2, 950]], oneStopped)].map(canSave),
  ).toEqual([false, false, true]);
});

test('the 200th split is kept for Stop', () => {
  const full = play(
    Array.from({length: 199}, (_, index) => ['lap', 1, 1000 * (index + 1)]),
    started,
  );
  expect(play([['lap', 1, 300_000]], full)).toBe('splitLimit');
  expect(timesOf(play([['stop', 1, 300_000]], full))[0]).toHaveLength(200);
});

describe('mending laps', () => {
  const lapped = play(
    [
      ['lap', 1, 15_000],
      ['lap', 1, 16_000],
      ['lap', 1, 31_000],
    ],
    started,
  );

  test('a stray split goes, once however often it is tapped', () => {
    const board = play(
      [
        ['removeSplit', 1, 16_000],
        ['removeSplit', 1, 16_000],
        ['stop', 1, 47_000],
      ],
      lapped,
    );
    expect(timesOf(board)).toEqual([[15_000, 31_000, 47_000]]);
  });

  test.each([[[]], [[['generalStop', ALL, 60_000]]]])(
    'a swim can end at a lap, after %j',
    later => {
      const [{swim, run}] = pendingSwims(
        play([...later, ['endAtLap', 1, 16_000]], lapped),
      );
      expect([swim.cumulativeMs, run.stoppedTogether]).toEqual([
        [15_000, 16_000],
        false,
      ]);
    },
  );
});

describe('Next repeat', () => {
  test('readies the stopped lanes as they were, while a slower lane counts its own', () => {
    const board = play([
      ['assignStudent', {laneNumber: 1, studentId: 'ana'}],
      ['setDiscipline', {laneNumbers: [1], style: 'butterfly', distanceM: 100}],
      ['start', 1, 0],
      ['start', 2, 0],
      ['stop', 1, 70_000],
      ['nextRepeat'],
      ['start', 1, 90_000],
      ['stop', 2, 95_000],
      ['stop', 1, 161_000],
    ]);
    const ana = {
      laneNumber: 1,
      studentId: 'ana',
      style: 'butterfly',
      distanceM: 100,
    };
    expect(swimsOf(board)).toMatchObject([
      {...ana, repeat: 1, cumulativeMs: [70_000]},
      {laneNumber: 2, repeat: 1, cumulativeMs: [95_000]},
      {...ana, repeat: 2, cumulativeMs: [71_000]},
    ]);
  });

  test('is refused after the 200th', () => {
    const repeats = Array.from({length: 200}, (_, index) => [
      ['nextRepeat'],
      ['start', 1, index * 1000],
      ['stop', 1, index * 1000 + 900],
    ]);
    const full = play(repeats.flat());
    expect(swimsOf(full)).toHaveLength(200);
    expect(play([['nextRepeat']], full)).toBe('repeatLimit');
  });
});

describe('a relay', () => {
  const threeLegs = play([
    ['setEvent', {event: RELAY}],
    ['start', 1, 0],
    ['lap', 1, 1000],
    ['lap', 1, 2000],
    ['lap', 1, 3000],
  ]);

  test.each(['lap', 'stop'])(
    'is closed by a fourth %s, and later taps add nothing',
    rule => {
      expect(
        swimsOf(
          play(
            [
              [rule, 1, 4000],
              ['lap', 1, 5000],
            ],
            threeLegs,
          ),
        ),
      ).toMatchObject([
        {
          status: 'finished',
          style: 'medley',
          distanceM: 200,
          cumulativeMs: [1000, 2000, 3000, 4000],
        },
      ]);
    },
  );

  test('stopped with fewer legs is DNF', () => {
    expect(
      swimsOf(play([['undo'], ['stop', 1, 4000]], threeLegs))[0].status,
    ).toBe('dnf');
  });
});

describe('Undo', () => {
  test('of a Stop runs on from the original start, even if the lane was hidden since', () => {
    const board = play(
      [['stop', 3, 20_000], ['hideLane', 3], ['undo']],
      started,
    );
    expect(laneOf(board, 3).hidden).toBe(false);
    expect(timesOf(play([['stop', 3, 61_000]], board))).toEqual([[61_000]]);
  });

  test('of a false start leaves a lane that was already running', () => {
    const board = play([['start', 1, 0], ['generalStart', ALL, 500], ['undo']]);
    expect(board.lanes.map(statusOf)).toEqual([
      'running',
      'idle',
      'idle',
      'idle',
    ]);
  });

  test.each(['reset', 'nextRepeat'])(
    'of %s gives the time back to its swimmer, who has changed lanes',
    rule => {
      const board = play([
        ['assignStudent', {laneNumber: 1, studentId: 'ana'}],
        ['start', 1, 0],
        ['stop', 1, 30_000],
        [rule, 1, 40_000],
        ['assignStudent', {laneNumber: 1, studentId: 'ben'}],
        ['assignStudent', {laneNumber: 2, studentId: 'ana'}],
        ['undo'],
      ]);
      expect(board.lanes.map(lane => lane.studentId)).toEqual([
        'ana',
        null,
        null,
        null,
      ]);
      expect(timesOf(board)).toEqual([[30_000]]);
    },
  );
});
