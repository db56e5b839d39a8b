import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';

import {hasUnsavedTimes} from 'domain/board/lanes';
import {
  newBoard,
  type Board,
  type Outcome,
  type Refusal,
} from 'domain/board/model';
import {clearSwims, judgeSwim} from 'domain/board/results';
import * as setup from 'domain/board/setup';
import * as timing from 'domain/board/timing';
import {undo} from 'domain/board/undo';
import type {AnchorChange, ClockAnchor} from 'domain/clock';

import {FIRST_POOL} from './pools';

/** Stored before a session is, so that a launch can tell whether the save landed. */
export interface PendingSave {
  storageKeys: string[];
  swimIds: string[];
}

export interface TimerState {
  board: Board;
  anchor: ClockAnchor | null;
  pendingSave: PendingSave | null;
  /** The boards that Undo left, for as long as nothing else has changed. */
  undone: Board[];
  /** Why the latest command changed nothing, until the coach is told. */
  refusal: Refusal | null;
}

const initialState: TimerState = {
  board: newBoard(FIRST_POOL),
  anchor: null,
  pendingSave: null,
  undone: [],
  refusal: null,
};

/** The rules copy for themselves, and are far quicker on the plain board than on a draft. */
const plainBoard = (state: TimerState) => original(state)?.board ?? state.board;

/** On the board, or where Undo or Redo could bring them back from. */
export const holdsTimes = ({board, undone}: TimerState) =>
  hasUnsavedTimes(board) || board.steps.length + undone.length > 0;

function apply(state: TimerState, outcome: Outcome) {
  if (typeof outcome === 'string') {
    state.refusal = outcome;
  } else if (outcome !== plainBoard(state)) {
    state.board = outcome;
    state.undone = [];
  }
}

const command =
  <Payload = void>(rule: (board: Board, payload: Payload) => Outcome) =>
  (state: TimerState, {payload}: PayloadAction<Payload>) =>
    apply(state, rule(plainBoard(state), payload));

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    start: command(timing.start),
    lap: command(timing.lap),
    stop: command(timing.stop),
    reset: command(timing.reset),
    generalStart: command(timing.generalStart),
    generalStop: command(timing.generalStop),
    nextRepeat: command<void>(timing.nextRepeat),
    removeSplit: command(timing.removeSplit),
    endAtLap: command(timing.endAtLap),
    assignStudent: command(setup.assignStudent),
    setDiscipline: command(setup.setDiscipline),
    hideLane: command(setup.hideLane),
    showAllLanes: command<void>(setup.showAllLanes),
    moveLane: command(setup.moveLane),
    setPool: command(setup.setPool),
    setEvent: command(setup.setEvent),
    dropDeletedStudents: command(setup.dropDeletedStudents),
    judgeSwim: command(judgeSwim),
    discardSwims: command(clearSwims),
    undo(state) {
      const board = plainBoard(state);
      if (board.steps.length > 0) {
        state.board = undo(board);
        state.undone.push(board);
      }
    },
    redo(state) {
      state.board = state.undone.pop() ?? state.board;
    },
    clockAnchored(state, {payload}: PayloadAction<AnchorChange>) {
      state.anchor = payload.anchor;
      if (payload.estimatedAfterMs !== null && holdsTimes(state)) {
        for (const {estimatedAfterMs} of [state.board, ...state.undone]) {
          estimatedAfterMs.push(payload.estimatedAfterMs);
        }
      }
    },
    saveBegun(state, {payload}: PayloadAction<PendingSave>) {
      state.pendingSave = payload;
    },
    saveLanded(state, {payload}: PayloadAction<PendingSave>) {
      apply(state, clearSwims(plainBoard(state), payload.swimIds));
      state.pendingSave = null;
    },
    refusalShown(state) {
      state.refusal = null;
    },
  },
});

export const timerActions = timerSlice.actions;
