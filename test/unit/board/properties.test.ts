import fc from 'fast-check';

import {timerActions, timerSlice} from 'data/redux/slices/timer';
import {STEP_KINDS} from 'domain/board/model';
import {splitsOf, totalMs} from 'domain/splits';

import {laneOf, play, RELAY, swimsOf} from './boards';

const SEEDED = {seed: 2027, numRuns: 200};

const moves = fc.array(
  fc.record({
    kind: fc.constantFrom(
      ...STEP_KINDS,
      'lap',
      'lap',
      'undo',
      'redo',
      'assignStudent',
      'hideLane',
      'showAllLanes',
      'moveLane',
    ),
    laneNumber: fc.integer({min: 1, max: 4}),
    afterMs: fc.oneof(fc.nat(400), fc.nat(90_000)),
    studentId: fc.constantFrom('ana', 'ben', 'eva', null),
    toIndex: fc.nat(3),
    wasIdle: fc.boolean(),
  }),
  {minLength: 30, maxLength: 120},
);

/** Calls `check(before, after, kind)` with the timer's state around each random move. */
const forEveryMove = check =>
  fc.assert(
    fc.property(
      moves,
      fc.constantFrom(null, null, RELAY),
      (sequence, event) => {
        let state = {
          ...timerSlice.getInitialState(),
          board: play([['setEvent', {event}]]),
        };
        let atMs = 0;
        sequence.forEach(({kind, afterMs, ...payload}, index) => {
          atMs += afterMs;
          const lapEpochMs = laneOf(
            state.board,
            payload.laneNumber,
          ).run?.lapEpochMs.at(-payload.toIndex);
          const next = timerSlice.reducer(
            state,
            timerActions[kind]({
              ...payload,
              atMs,
              lapEpochMs,
              startId: `${index}`,
            }),
          );
          check(state, next, kind);
          state = next;
        });
      },
    ),
    SEEDED,
  );

test('laps are never negative and always add up to the total', () => {
  forEveryMove((_, {board}) => {
    const wrong = swimsOf(board).filter(swim => {
      const laps = splitsOf(swim, 25).map(split => split.lapMs);
      return (
        Math.min(...laps) < 0 ||
        laps.reduce((sum, ms) => sum + ms) !== totalMs(swim)
      );
    });
    expect(wrong).toEqual([]);
  });
});

test('no student is ever in two lanes, and no running lane is hidden', () => {
  forEveryMove((_, {board: {lanes}}) => {
    const students = lanes.flatMap(lane => lane.studentId ?? []);
    expect(new Set(students).size).toBe(students.length);
    expect(
      lanes.filter(lane => lane.hidden && lane.run?.stopEpochMs === null),
    ).toEqual([]);
  });
});

test('Undo restores the board after any action, and Redo brings the action back', () => {
  const undoneKinds = new Set();
  forEveryMove((before, after, kind) => {
    if (STEP_KINDS.includes(kind) && after.board !== before.board) {
      const undone = timerSlice.reducer(after, timerActions.undo());
      expect(undone.board).toEqual(before.board);
      expect(timerSlice.reducer(undone, timerActions.redo()).board).toEqual(
        after.board,
      );
      undoneKinds.add(kind);
    }
  });
  expect(undoneKinds).toEqual(new Set(STEP_KINDS));
});
