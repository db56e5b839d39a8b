import {newBoard} from 'domain/board/model';
import {pendingSwims} from 'domain/board/results';
import * as setup from 'domain/board/setup';
import * as timing from 'domain/board/timing';
import {undo} from 'domain/board/undo';

const RULES = {...timing, ...setup, undo};

export const aPool = (overrides = {}) => ({
  id: 'pool',
  name: 'Pool',
  lengthM: 25,
  laneCount: 4,
  createdAt: '',
  ...overrides,
});

export const RELAY = {
  name: 'Relay',
  style: 'medley',
  distanceM: 200,
  isRelay: true,
};

/** `['lap', 2, 30_000]` is a tap in lane 2 at that instant; `['setPool', pool]` gives a payload whole. */
export function play(commands, board = newBoard(aPool())) {
  return commands.reduce(
    (current, [rule, payload, atMs]) =>
      RULES[rule](
        current,
        typeof payload === 'object'
          ? payload
          : {laneNumber: payload, atMs, lapEpochMs: atMs, startId: `at${atMs}`},
      ),
    board,
  );
}

export const ALL = 0;

export const laneOf = (board, laneNumber) =>
  board.lanes.find(lane => lane.laneNumber === laneNumber);

export const swimsOf = board => pendingSwims(board).map(({swim}) => swim);

export const timesOf = board => swimsOf(board).map(swim => swim.cumulativeMs);
