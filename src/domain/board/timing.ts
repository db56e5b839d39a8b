import {RELAY_LEGS} from 'domain/relay';

import {
  changeLanes,
  changeRun,
  findLane,
  isIdle,
  isRunning,
  isStopped,
  keptIn,
  lastTapMs,
  madeIdle,
  numbersOf,
} from './lanes';
import {
  MAX_REPEATS,
  MAX_SPLITS,
  type Board,
  type Lane,
  type Outcome,
  type Step,
} from './model';

const LAP_BOUNCE_MS = 300;
/** Reset takes Stop's place, so it has to outlast a double tap. */
const RESET_GUARD_MS = 800;
/** Keeps what a tap writes small, however long the set. */
const UNDO_DEPTH = 200;

interface LaneTap {
  laneNumber: number;
  atMs: number;
}

interface Starting {
  atMs: number;
  /** Unique to this tap; the swims' ids are made from it. */
  startId: string;
}

interface LaneLap {
  laneNumber: number;
  /** The lap's own instant, which unlike its index can't come to mean another. */
  lapEpochMs: number;
}

function takeStep(board: Board, step: Step, change: (lane: Lane) => Lane) {
  return step.laneNumbers.length === 0
    ? board
    : {
        ...changeLanes(board, step.laneNumbers, change),
        steps: [...board.steps, step].slice(-UNDO_DEPTH),
      };
}

export const isReady = (lane: Lane) => isIdle(lane) && !lane.hidden;

const started =
  ({atMs, startId}: Starting) =>
  (lane: Lane): Lane => ({
    ...lane,
    run: {
      swimId: `${startId}-${lane.laneNumber}`,
      startEpochMs: atMs,
      lapEpochMs: [],
      stopEpochMs: null,
      stoppedTogether: false,
      status: null,
      leftOut: false,
    },
  });

const stopped = (atMs: number, stoppedTogether: boolean) =>
  changeRun(run => ({
    stopEpochMs: Math.max(atMs, lastTapMs(run)),
    stoppedTogether,
  }));

export function start(board: Board, tap: LaneTap & Starting): Board {
  const lane = findLane(board, tap.laneNumber);
  return lane && isReady(lane)
    ? takeStep(
        board,
        {kind: 'start', laneNumbers: [tap.laneNumber]},
        started(tap),
      )
    : board;
}

export function generalStart(board: Board, tap: Starting): Board {
  const laneNumbers = numbersOf(board.lanes.filter(isReady));
  return takeStep(board, {kind: 'generalStart', laneNumbers}, started(tap));
}

export function stop(board: Board, {laneNumber, atMs}: LaneTap): Board {
  const lane = findLane(board, laneNumber);
  return lane && isRunning(lane)
    ? takeStep(
        board,
        {kind: 'stop', laneNumbers: [laneNumber]},
        stopped(atMs, false),
      )
    : board;
}

export function generalStop(board: Board, {atMs}: {atMs: number}): Board {
  const laneNumbers = numbersOf(board.lanes.filter(isRunning));
  return takeStep(
    board,
    {kind: 'generalStop', laneNumbers},
    stopped(atMs, laneNumbers.length > 1),
  );
}

export function lap(board: Board, {laneNumber, atMs}: LaneTap): Outcome {
  const lane = findLane(board, laneNumber);
  if (!lane || !isRunning(lane) || atMs - lastTapMs(lane.run) < LAP_BOUNCE_MS) {
    return board;
  }
  const splitNumber = lane.run.lapEpochMs.length + 1;
  if (board.event?.isRelay && splitNumber === RELAY_LEGS) {
    return stop(board, {laneNumber, atMs});
  }
  // The last split is Stop's, which is never refused.
  if (splitNumber >= MAX_SPLITS) {
    return 'splitLimit';
  }
  return takeStep(
    board,
    {kind: 'lap', laneNumbers: [laneNumber]},
    changeRun(run => ({lapEpochMs: [...run.lapEpochMs, atMs]})),
  );
}

export function reset(board: Board, {laneNumber, atMs}: LaneTap): Board {
  const before = findLane(board, laneNumber);
  return before &&
    isStopped(before) &&
    atMs - before.run.stopEpochMs >= RESET_GUARD_MS
    ? takeStep(
        board,
        {kind: 'reset', laneNumbers: [laneNumber], before},
        madeIdle,
      )
    : board;
}

export function nextRepeat(board: Board): Outcome {
  const finished = board.event ? [] : board.lanes.filter(isStopped);
  if (finished.length === 0) {
    return board;
  }
  if (
    finished.some(
      lane => keptIn(board, lane.laneNumber).length + 1 >= MAX_REPEATS,
    )
  ) {
    return 'repeatLimit';
  }
  const kept = board.kept.map((repeats, index) => {
    const swum = finished.find(lane => lane.laneNumber === index + 1);
    return swum ? [...repeats, swum] : repeats;
  });
  return takeStep(
    {...board, kept},
    {kind: 'nextRepeat', laneNumbers: numbersOf(finished)},
    madeIdle,
  );
}

function mendLaps(
  board: Board,
  kind: Step['kind'],
  {laneNumber, lapEpochMs}: LaneLap,
  mend: Parameters<typeof changeRun>[0],
) {
  const before = findLane(board, laneNumber);
  return before?.run?.lapEpochMs.includes(lapEpochMs)
    ? takeStep(
        board,
        {kind, laneNumbers: [laneNumber], before},
        changeRun(mend),
      )
    : board;
}

export const removeSplit = (board: Board, stray: LaneLap): Board =>
  mendLaps(board, 'removeSplit', stray, run => ({
    lapEpochMs: run.lapEpochMs.filter(ms => ms !== stray.lapEpochMs),
  }));

export const endAtLap = (board: Board, last: LaneLap): Board =>
  mendLaps(board, 'endAtLap', last, run => ({
    lapEpochMs: run.lapEpochMs.filter(ms => ms < last.lapEpochMs),
    stopEpochMs: last.lapEpochMs,
    stoppedTogether: false,
  }));
