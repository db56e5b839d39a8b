import {changeLanes, changeRun, isRunning, keptIn, madeIdle} from './lanes';
import type {Board, Lane, Step} from './model';

/** Puts lanes back as they were. Their swimmers leave any lane they joined since. */
function restoreLanes(board: Board, restored: readonly Lane[]): Board {
  const students = restored.map(lane => lane.studentId);
  const teammates = restored.flatMap(lane => lane.team);
  return {
    ...board,
    lanes: board.lanes.map(
      lane =>
        restored.find(({laneNumber}) => laneNumber === lane.laneNumber) ?? {
          ...lane,
          studentId: students.includes(lane.studentId) ? null : lane.studentId,
          team: lane.team.some(id => teammates.includes(id)) ? [] : lane.team,
        },
    ),
  };
}

const runningAgain = changeRun(() => ({
  stopEpochMs: null,
  stoppedTogether: false,
  status: null,
  leftOut: false,
}));

function reverse(board: Board, {kind, laneNumbers, before}: Step): Board {
  // A lane that is running again can't stay hidden.
  const changeBack = (change: (lane: Lane) => Lane) =>
    changeLanes(board, laneNumbers, lane => {
      const changed = change(lane);
      return isRunning(changed) ? {...changed, hidden: false} : changed;
    });

  switch (kind) {
    case 'start':
    case 'generalStart':
      return changeBack(madeIdle);
    case 'lap':
      return changeBack(
        changeRun(run => ({lapEpochMs: run.lapEpochMs.slice(0, -1)})),
      );
    case 'stop':
    case 'generalStop':
      return changeBack(runningAgain);
    case 'removeSplit':
    case 'endAtLap':
      return changeBack(changeRun(run => before?.run ?? run));
    case 'reset':
      return restoreLanes(board, before ? [before] : []);
    case 'nextRepeat':
      return {
        ...restoreLanes(
          board,
          laneNumbers.flatMap(laneNumber =>
            keptIn(board, laneNumber).slice(-1),
          ),
        ),
        kept: board.kept.map((repeats, index) =>
          laneNumbers.includes(index + 1) ? repeats.slice(0, -1) : repeats,
        ),
      };
  }
}

export function undo(board: Board): Board {
  const step = board.steps.at(-1);
  return step
    ? {...reverse(board, step), steps: board.steps.slice(0, -1)}
    : board;
}
