import {nearestDistance} from 'domain/distance';
import type {Pool} from 'domain/pool';
import type {RaceEvent} from 'domain/session';

import {
  changeLanes,
  findLane,
  hasRepeatedId,
  hasUnsavedTimes,
  isIdle,
  isRunning,
  madeIdle,
  numbersOf,
} from './lanes';
import {newBoard, type Board, type Lane, type Outcome} from './model';

export function assignStudent(
  board: Board,
  {laneNumber, studentId}: Pick<Lane, 'laneNumber' | 'studentId'>,
): Outcome {
  const isTaken = board.lanes.some(
    lane => lane.laneNumber !== laneNumber && lane.studentId === studentId,
  );
  return studentId !== null && isTaken
    ? 'studentTaken'
    : changeLanes(board, [laneNumber], lane => ({...lane, studentId}));
}

export const setDiscipline = (
  board: Board,
  {
    laneNumbers,
    style,
    distanceM,
  }: Pick<Lane, 'style' | 'distanceM'> & {laneNumbers: number[]},
) =>
  changeLanes(board, laneNumbers, lane => ({
    ...lane,
    style,
    distanceM: nearestDistance(distanceM, board.pool.lengthM),
  }));

/** Takes back a lane's own Start, if nothing has happened in the lane since. */
function withoutStart(board: Board, laneNumber: number): Board {
  const latest = board.steps
    .filter(step => step.laneNumbers.includes(laneNumber))
    .at(-1);
  return latest?.kind === 'start'
    ? {
        ...changeLanes(board, [laneNumber], madeIdle),
        steps: board.steps.filter(step => step !== latest),
      }
    : board;
}

interface Hiding {
  laneNumber: number;
  /** The lane was idle when the swipe began, so the swipe itself pressed Start. */
  wasIdle?: boolean;
}

export function hideLane(board: Board, {laneNumber, wasIdle}: Hiding): Outcome {
  const settled = wasIdle ? withoutStart(board, laneNumber) : board;
  const lane = findLane(settled, laneNumber);
  if (!lane) {
    return board;
  }
  if (isRunning(lane)) {
    return 'hideRunning';
  }
  const hidden = {...lane, hidden: true};
  return changeLanes(settled, [laneNumber], () =>
    isIdle(hidden) ? madeIdle(hidden) : hidden,
  );
}

export const showAllLanes = (board: Board) =>
  changeLanes(
    board,
    numbersOf(board.lanes.filter(lane => lane.hidden)),
    lane => ({
      ...lane,
      hidden: false,
    }),
  );

/** `toIndex` counts visible lanes only. */
export function moveLane(
  board: Board,
  {laneNumber, toIndex}: {laneNumber: number; toIndex: number},
): Board {
  const moved = findLane(board, laneNumber);
  const displaced = board.lanes.filter(lane => !lane.hidden)[toIndex];
  if (!moved || !displaced || moved === displaced) {
    return board;
  }
  const lanes = board.lanes.filter(lane => lane !== moved);
  lanes.splice(board.lanes.indexOf(displaced), 0, moved);
  return {...board, lanes};
}

/** Lanes that both pools have keep their students, strokes and order. */
export function setPool(board: Board, pool: Pool): Outcome {
  if (hasUnsavedTimes(board)) {
    return 'unsavedTimes';
  }
  const {event} = board;
  const fresh = newBoard(pool);
  const carried = board.lanes
    .filter(lane => lane.laneNumber <= pool.laneCount)
    .map(lane => ({
      ...lane,
      distanceM: nearestDistance(lane.distanceM, pool.lengthM),
    }));
  return {
    ...fresh,
    lanes: [...carried, ...fresh.lanes.slice(carried.length)],
    event: event && {
      ...event,
      distanceM: nearestDistance(event.distanceM, pool.lengthM, event.isRelay),
    },
  };
}

interface EventSetup {
  /** Null returns to training. */
  event: RaceEvent | null;
  /** Lane N's team, at index N - 1. */
  teams?: string[][];
}

export function setEvent(board: Board, {event, teams}: EventSetup): Outcome {
  if (!event && !board.event) {
    return board;
  }
  const changesKind = event?.isRelay !== board.event?.isRelay;
  if (changesKind && hasUnsavedTimes(board)) {
    return 'unsavedTimes';
  }
  const lanes = board.lanes.map(lane => ({
    ...lane,
    team: teams?.[lane.laneNumber - 1] ?? lane.team,
  }));
  return hasRepeatedId(lanes.flatMap(lane => lane.team))
    ? 'studentTaken'
    : {...board, event, lanes, steps: changesKind ? [] : board.steps};
}

/** A deleted student stays with a time already taken, and leaves an idle lane. */
export function dropDeletedStudents(
  board: Board,
  existingIds: string[],
): Board {
  const isGone = (id: string | null) =>
    id !== null && !existingIds.includes(id);
  const stale = board.lanes.filter(
    lane => isIdle(lane) && [lane.studentId, ...lane.team].some(isGone),
  );
  return stale.length === 0
    ? board
    : changeLanes(board, numbersOf(stale), lane => ({
        ...lane,
        studentId: isGone(lane.studentId) ? null : lane.studentId,
        team: lane.team.some(isGone) ? [] : lane.team,
      }));
}
