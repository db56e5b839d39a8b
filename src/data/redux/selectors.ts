import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import {
  findLane,
  hasUnsavedTimes,
  isRunning,
  numbersOf,
  statusOf,
} from 'domain/board/lanes';
import {newLane} from 'domain/board/model';
import {pendingSwims} from 'domain/board/results';
import {indexByName} from 'domain/roster';
import {searchKey} from 'domain/text';
import {createTranslator} from 'i18n';
import type {DeviceLocale} from 'services/locale';

import type {RootState} from './reducer';
import {FIRST_POOL} from './slices/pools';

export const selectBoard = (state: RootState) => state.timer.board;

export const selectHasUnsavedTimes = (state: RootState) =>
  hasUnsavedTimes(selectBoard(state));

export const selectPool = (state: RootState) => selectBoard(state).pool;

export const selectEvent = (state: RootState) => selectBoard(state).event;

/** Stands in for the instant between a lane leaving the board and its row leaving the screen. */
const DEPARTED_LANE = newLane(0, FIRST_POOL.lengthM);

export const selectLane = (state: RootState, laneNumber: number) =>
  findLane(selectBoard(state), laneNumber) ?? DEPARTED_LANE;

export const selectLaneStatus = (state: RootState, laneNumber: number) =>
  statusOf(selectLane(state, laneNumber));

export const selectVisibleLaneNumbers = (state: RootState) =>
  numbersOf(selectBoard(state).lanes.filter(lane => !lane.hidden));

/** The values for a message such as "Lanes 2, 5". */
export function selectRunningLanes(state: RootState) {
  const numbers = numbersOf(selectBoard(state).lanes.filter(isRunning));
  return {
    count: numbers.length,
    lanes: numbers.sort((a, b) => a - b).join(', '),
  };
}

export const selectPendingSwims = createSelector([selectBoard], pendingSwims);

export const selectStudents = (state: RootState) => state.roster.students;

export const selectStudentsById = createSelector(
  [selectStudents],
  students => new Map(students.map(student => [student.id, student])),
);

export const selectStudentSearch = createSelector(
  [selectStudents],
  indexByName,
);

/** In name order. */
export const selectGroups = createSelector(
  [(state: RootState) => state.roster.groups],
  groups => sortBy(groups, ({name}) => searchKey(name)),
);

export const selectPools = (state: RootState) => state.pools.pools;

export const selectSessions = (state: RootState) => state.history.sessions;

export const selectHistoryLoaded = (state: RootState) => state.history.loaded;

export const selectTranslator = createSelector(
  [
    (state: RootState) => state.settings.language,
    (_: RootState, locale: DeviceLocale) => locale,
  ],
  (language, locale) =>
    createTranslator({...locale, language: language ?? locale.language}),
);

export const selectSession = createSelector(
  [selectSessions, (_: RootState, sessionId: string) => sessionId],
  (sessions, sessionId) => sessions.find(({id}) => id === sessionId),
);
