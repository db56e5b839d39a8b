import {z} from 'zod';

import {seal} from 'data/redux/persistence/envelope';
import * as formats from 'data/redux/persistence/formats';
import {sessionEntries} from 'data/redux/persistence/sessionStorage';
import {newRecord} from 'data/redux/records';
import {settingsSlice} from 'data/redux/slices/settings';
import {timerSlice} from 'data/redux/slices/timer';
import {newBoard, type Board} from 'domain/board/model';
import {nearestDistance} from 'domain/distance';
import {MAX_LANES, type Pool} from 'domain/pool';
import {RELAY_LEGS} from 'domain/relay';
import {MAX_STUDENTS, type Student} from 'domain/roster';
import {STROKES} from 'domain/session';
import {LANGUAGES, THEME_CHOICES} from 'domain/settings';
import en from 'i18n/en';
import es from 'i18n/es';
import type {KeyValueStorage} from 'services/storage';

import {BILLING_MODES, type LocalBilling} from '../localBilling';
import {CLUB_PROGRAMME, demoSeason, SINGLE_HEATS} from './season';
import {demoSquad} from './squad';

const count = (min: number, max: number) =>
  z.coerce.number().int().min(min).max(max);

const sceneQuery = z.object({
  lanes: count(1, MAX_LANES).catch(6),
  pool: count(10, 100).catch(25),
  stroke: z.enum(STROKES).catch('freestyle'),
  distance: count(25, 1500).optional().catch(undefined),
  students: count(0, MAX_STUDENTS).catch(0),
  event: z.enum(['individual', 'relay']).optional().catch(undefined),
  sessions: count(0, 100_000).catch(0),
  pro: z.stringbool().catch(false),
  billing: z.enum(BILLING_MODES).catch('work'),
  lang: z.enum(LANGUAGES).nullable().catch(null),
  theme: z.enum(THEME_CHOICES).catch('system'),
  demo: z.stringbool().catch(false),
});

type Scene = z.output<typeof sceneQuery>;

function boardFor(
  {event, stroke: style, distance}: Scene,
  pool: Pool,
  students: Student[],
): Board {
  const isRelay = event === 'relay';
  const perLane = isRelay ? RELAY_LEGS : 1;
  const distanceM = nearestDistance(
    distance ?? 2 * pool.lengthM * perLane,
    pool.lengthM,
    isRelay,
  );
  const board = newBoard(pool);
  return {
    ...board,
    event: event ? {name: 'Final', style, distanceM, isRelay} : null,
    lanes: board.lanes.map((lane, index) => {
      const ids = students
        .slice(index * perLane, (index + 1) * perLane)
        .map(({id}) => id);
      return {
        ...lane,
        style,
        distanceM,
        studentId: isRelay ? null : (ids[0] ?? null),
        team: ids.length === RELAY_LEGS ? ids : [],
      };
    }),
  };
}

const entriesOf = <State>(
  {keys, split}: formats.SliceFormat<State>,
  state: State,
) => split(state).map((part, index) => [keys[index], seal(part)]);

/** Fills empty storage as the query asks, in the app's own formats. */
export async function seedScene(
  storage: KeyValueStorage,
  billing: LocalBilling,
  query: Record<string, string>,
) {
  const asksForScene = Object.keys(query).some(
    name => name in sceneQuery.shape,
  );
  if (!asksForScene || (await storage.getAllKeys()).length > 0) {
    return;
  }
  const scene = sceneQuery.parse(query);
  const pool = newRecord({
    name: scene.demo
      ? 'Riverside'
      : (scene.lang === 'es' ? es : en).pools.firstName,
    lengthM: scene.pool,
    laneCount: scene.lanes,
  });
  const pools = scene.demo
    ? [pool, newRecord({name: 'City Aquatics', lengthM: 50, laneCount: 8})]
    : [pool];
  const roster = demoSquad(scene.students || (scene.demo ? 24 : 0));
  const sessions = demoSeason({
    pools,
    students: roster.students,
    ...(scene.demo && !scene.sessions
      ? {count: 120, plans: CLUB_PROGRAMME, hoursApart: 48}
      : {count: scene.sessions, plans: SINGLE_HEATS, hoursApart: 8}),
  });

  await storage.setMany(
    Object.fromEntries([
      ...entriesOf(formats.poolsFormat, {pools}),
      ...entriesOf(formats.rosterFormat, roster),
      ...entriesOf(formats.timerFormat, {
        ...timerSlice.getInitialState(),
        board: boardFor(scene, pool, roster.students),
      }),
      ...entriesOf(formats.settingsFormat, {
        ...settingsSlice.getInitialState(),
        language: scene.lang,
        theme: scene.theme,
      }),
      ...entriesOf(formats.entitlementFormat, {
        isPro: scene.pro,
        checkedAt: new Date().toISOString(),
      }),
      ...sessions.flatMap(session => Object.entries(sessionEntries(session))),
    ]),
  );
  await billing.configure({isPro: scene.pro, mode: scene.billing});
}
