// These check shapes only. An input rule that tightens must not lock out old data.
import {z} from 'zod';

import {STEP_KINDS} from 'domain/board/model';
import {LEVELS} from 'domain/roster';
import {STROKES, SWIM_STATUSES} from 'domain/session';
import {LANGUAGES, THEME_CHOICES} from 'domain/settings';

const text = z.string();
const number = z.number();
const flag = z.boolean();

const record = {id: text, createdAt: text};
const discipline = {style: z.enum(STROKES), distanceM: number};
const entry = {
  laneNumber: number,
  studentId: text.nullable(),
  team: text.array(),
  ...discipline,
};

export const pool = z.object({
  ...record,
  name: text,
  lengthM: number.positive(),
  laneCount: number,
});

export const group = z.object({...record, name: text, colorHex: text});

export const student = z.object({
  ...record,
  firstName: text,
  lastName: text,
  level: z.enum(LEVELS),
  groupId: text.nullable(),
  updatedAt: text,
});

export const settings = z.object({
  theme: z.enum(THEME_CHOICES),
  vibration: flag,
  sound: flag,
  language: z.enum(LANGUAGES).nullable(),
  askedForNotifications: flag,
});

export const entitlement = z.object({isPro: flag, checkedAt: text.nullable()});

const event = z.object({name: text, ...discipline, isRelay: flag}).nullable();

export const swims = z
  .object({
    id: text,
    ...entry,
    repeat: number,
    status: z.enum(SWIM_STATUSES),
    cumulativeMs: number.array(),
    approximate: flag,
  })
  .array();

export const session = z.object({
  ...record,
  title: text,
  notes: text,
  startedAt: text,
  pool: pool.pick({id: true, name: true, lengthM: true}),
  event,
  swims,
});

const run = z.object({
  swimId: text,
  startEpochMs: number,
  lapEpochMs: number.array(),
  stopEpochMs: number.nullable(),
  stoppedTogether: flag,
  status: z.enum(SWIM_STATUSES).nullable(),
  leftOut: flag,
});

const lane = z.object({...entry, hidden: flag, run: run.nullable()});

export const keptRepeats = lane
  .extend({run: run.extend({stopEpochMs: number})})
  .array();

export const liveTimer = z.object({
  board: z.object({
    pool,
    event,
    lanes: lane.array(),
    steps: z
      .object({
        kind: z.enum(STEP_KINDS),
        laneNumbers: number.array(),
        before: lane.optional(),
      })
      .array(),
    estimatedAfterMs: number.array(),
  }),
  anchor: z
    .object({uptimeMs: number, wallMs: number, epochMs: number})
    .nullable(),
  pendingSave: z
    .object({storageKeys: text.array(), swimIds: text.array()})
    .nullable(),
});
