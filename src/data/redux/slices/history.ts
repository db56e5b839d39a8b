import {createAction, type Reducer} from '@reduxjs/toolkit';

import type {Session} from 'domain/session';

interface HistoryState {
  /** Newest first. */
  sessions: readonly Session[];
  loaded: boolean;
}

export const historyActions = {
  olderLoaded: createAction<Session[]>('history/olderLoaded'),
  allLoaded: createAction('history/allLoaded'),
  stored: createAction<Session>('history/stored'),
  removed: createAction<string>('history/removed'),
};

const without = (sessions: readonly Session[], sessionId: string) =>
  sessions.filter(({id}) => id !== sessionId);

function withSession(sessions: readonly Session[], session: Session) {
  const others = without(sessions, session.id);
  const newerCount = others.filter(
    other => other.startedAt > session.startedAt,
  ).length;
  others.splice(newerCount, 0, session);
  return others;
}

/** Not a slice: Immer would walk and freeze every split of every season. */
export const historyReducer: Reducer<HistoryState> = (
  state = {sessions: [], loaded: false},
  action,
) => {
  if (historyActions.olderLoaded.match(action)) {
    return {...state, sessions: state.sessions.concat(action.payload)};
  }
  if (historyActions.allLoaded.match(action)) {
    return {...state, loaded: true};
  }
  if (historyActions.stored.match(action)) {
    return {...state, sessions: withSession(state.sessions, action.payload)};
  }
  if (historyActions.removed.match(action)) {
    return {...state, sessions: without(state.sessions, action.payload)};
  }
  return state;
};
