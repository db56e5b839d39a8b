import {RELAY_LEGS} from 'domain/relay';
import type {Session, Swim} from 'domain/session';

import {
  hasRepeatedId,
  hasUnsavedTimes,
  isApproximate,
  isStopped,
  keptIn,
  madeIdle,
  measuredMs,
} from './lanes';
import type {Board, Lane, Run, StoppedLane} from './model';

/** A swim that is over but not yet saved. */
export interface PendingSwim {
  swim: Swim;
  run: Run;
}

/** Who and what a lane is timing: in a competition, the event overrules the lane. */
export function entryOf({event}: Pick<Board, 'event'>, lane: Lane) {
  const {style, distanceM} = event ?? lane;
  return {
    laneNumber: lane.laneNumber,
    studentId: event?.isRelay ? null : lane.studentId,
    team: event?.isRelay ? lane.team : [],
    style,
    distanceM,
  };
}

function pendingSwim(
  board: Board,
  lane: StoppedLane,
  repeat: number,
): PendingSwim {
  const {run} = lane;
  const cumulativeMs = measuredMs(run);
  const missesLegs = board.event?.isRelay && cumulativeMs.length < RELAY_LEGS;
  return {
    run,
    swim: {
      id: run.swimId,
      ...entryOf(board, lane),
      repeat,
      status: run.status ?? (missesLegs ? 'dnf' : 'finished'),
      cumulativeMs,
      approximate: isApproximate(board, run),
    },
  };
}

/** By repeat, then by lane number. */
export const pendingSwims = (board: Board): PendingSwim[] =>
  board.lanes
    .flatMap(lane =>
      [...keptIn(board, lane.laneNumber), lane]
        .filter(isStopped)
        .map((swum, index) => pendingSwim(board, swum, index + 1)),
    )
    .sort(
      (a, b) =>
        a.swim.repeat - b.swim.repeat || a.swim.laneNumber - b.swim.laneNumber,
    );

export const isIncluded = ({run}: PendingSwim) => !run.leftOut;

export const includedSwims = (pending: readonly PendingSwim[]) =>
  pending.filter(isIncluded).map(({swim}) => swim);

export function judgeSwim(
  board: Board,
  {
    swimId,
    ...verdict
  }: Pick<Run, 'swimId'> & Partial<Pick<Run, 'status' | 'leftOut'>>,
): Board {
  const holdsSwim = (lane: Lane) => lane.run?.swimId === swimId;
  const judged = <Row extends Lane>(lanes: Row[]) =>
    lanes.some(holdsSwim)
      ? lanes.map(lane =>
          holdsSwim(lane) ? {...lane, run: {...lane.run, ...verdict}} : lane,
        )
      : lanes;
  return {...board, lanes: judged(board.lanes), kept: board.kept.map(judged)};
}

export const hasStudentInTwoLanes = ({lanes}: Board) =>
  hasRepeatedId(lanes.flatMap(lane => lane.studentId ?? [])) ||
  hasRepeatedId(lanes.flatMap(lane => lane.team));

export function sessionOf(
  board: Board,
  details: Omit<Session, 'pool' | 'event'>,
): Session {
  const {id, name, lengthM} = board.pool;
  return {
    ...details,
    pool: {id, name, lengthM},
    event: board.event,
  };
}

/** Of the swims that will be saved; or of all, while every one is left out. */
export function firstStartMs(pending: readonly PendingSwim[]) {
  const counted = pending.some(isIncluded)
    ? pending.filter(isIncluded)
    : pending;
  return Math.min(...counted.map(({run}) => run.startEpochMs));
}

/** Clears swims that were saved or discarded. Any other lane is left alone. */
export function clearSwims(board: Board, swimIds: string[]): Board {
  const cleared = new Set(swimIds);
  const isCleared = (lane: Lane) =>
    isStopped(lane) && cleared.has(lane.run.swimId);
  const next = {
    ...board,
    lanes: board.lanes.map(lane => (isCleared(lane) ? madeIdle(lane) : lane)),
    kept: board.kept.map(repeats => repeats.filter(lane => !isCleared(lane))),
    steps: [],
  };
  return hasUnsavedTimes(next) ? next : {...next, estimatedAfterMs: []};
}
