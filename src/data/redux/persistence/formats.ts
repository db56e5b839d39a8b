import type {TimerState} from 'data/redux/slices/timer';
import type {Entitlement} from 'domain/entitlement';
import {MAX_LANES, type Pool} from 'domain/pool';
import type {Roster} from 'domain/roster';
import type {Settings} from 'domain/settings';

import type {StorageArea} from './faults';
import * as stored from './schemas';

/** How one slice is spread over storage keys. */
export interface SliceFormat<State> {
  area: StorageArea;
  keys: string[];
  /** One part per key. A part that is the same object as before isn't rewritten. */
  split(state: State): unknown[];
  join(parts: unknown[]): State;
}

/** Kept repeats have keys of their own, so a tap writes only the live lanes. */
export const timerFormat: SliceFormat<
  Pick<TimerState, 'board' | 'anchor' | 'pendingSave'>
> = {
  area: 'timer',
  keys: [
    'timer',
    ...Array.from({length: MAX_LANES}, (_, index) => `repeats/${index + 1}`),
  ],
  split: ({board: {kept, ...board}, anchor, pendingSave}) => [
    {board, anchor, pendingSave},
    ...kept,
  ],
  join([live, ...kept]) {
    const {board, ...rest} = stored.liveTimer.parse(live);
    return {
      ...rest,
      board: {...board, kept: kept.map(part => stored.keptRepeats.parse(part))},
    };
  },
};

export const rosterFormat: SliceFormat<Roster> = {
  area: 'roster',
  keys: ['students', 'groups'],
  split: ({students, groups}) => [students, groups],
  join: ([students, groups]) => ({
    students: stored.student.array().parse(students),
    groups: stored.group.array().parse(groups),
  }),
};

export const poolsFormat: SliceFormat<{pools: Pool[]}> = {
  area: 'pools',
  keys: ['pools'],
  split: ({pools}) => [pools],
  join: ([pools]) => ({pools: stored.pool.array().nonempty().parse(pools)}),
};

/** Parsing on the way out leaves redux-persist's own bookkeeping behind. */
const flatFormat = <State>(
  area: StorageArea,
  schema: {parse(value: unknown): State},
): SliceFormat<State> => ({
  area,
  keys: [area],
  split: state => [schema.parse(state)],
  join: ([part]) => schema.parse(part),
});

export const settingsFormat = flatFormat<Settings>('settings', stored.settings);

export const entitlementFormat = flatFormat<Entitlement>(
  'entitlement',
  stored.entitlement,
);
