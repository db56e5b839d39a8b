import type {Board, Lane, Run, StoppedLane, TimedLane} from './model';

export const isIdle = (lane: Lane) => lane.run === null;

export const isRunning = (
  lane: Lane,
): lane is TimedLane & {run: {stopEpochMs: null}} =>
  lane.run?.stopEpochMs === null;

export const isStopped = (lane: Lane): lane is StoppedLane =>
  typeof lane.run?.stopEpochMs === 'number';

type LaneStatus = 'idle' | 'running' | 'stopped';

export function statusOf(lane: Lane): LaneStatus {
  if (isIdle(lane)) {
    return 'idle';
  }
  return isRunning(lane) ? 'running' : 'stopped';
}

export const findLane = (board: Board, laneNumber: number) =>
  board.lanes.find(lane => lane.laneNumber === laneNumber);

export const numbersOf = (lanes: readonly Lane[]) =>
  lanes.map(lane => lane.laneNumber);

export const keptIn = (board: Board, laneNumber: number) =>
  board.kept[laneNumber - 1] ?? [];

export const hasUnsavedTimes = (board: Board) =>
  !board.lanes.every(isIdle) || board.kept.some(repeats => repeats.length > 0);

export const canSave = (board: Board) =>
  hasUnsavedTimes(board) && !board.lanes.some(isRunning);

export const isApproximate = (board: Board, run: Run) =>
  board.estimatedAfterMs.some(
    ms => run.startEpochMs <= ms && ms < (run.stopEpochMs ?? Infinity),
  );

export const lastTapMs = (run: Run) =>
  run.stopEpochMs ?? run.lapEpochMs.at(-1) ?? run.startEpochMs;

/** Each split so far, the finish included, in milliseconds from the start. */
export const measuredMs = ({startEpochMs, lapEpochMs, stopEpochMs}: Run) =>
  (stopEpochMs === null ? lapEpochMs : [...lapEpochMs, stopEpochMs]).map(
    ms => ms - startEpochMs,
  );

export const hasRepeatedId = (ids: readonly string[]) =>
  new Set(ids).size < ids.length;

export const changeLanes = (
  board: Board,
  laneNumbers: readonly number[],
  change: (lane: Lane) => Lane,
): Board => ({
  ...board,
  lanes: board.lanes.map(lane =>
    laneNumbers.includes(lane.laneNumber) ? change(lane) : lane,
  ),
});

export const changeRun =
  (change: (run: Run) => Partial<Run>) => (lane: Lane) =>
    lane.run ? {...lane, run: {...lane.run, ...change(lane.run)}} : lane;

/** A hidden lane holds on to its swimmers only while it has a time. */
export const madeIdle = (lane: Lane): Lane =>
  lane.hidden
    ? {...lane, run: null, studentId: null, team: []}
    : {...lane, run: null};
