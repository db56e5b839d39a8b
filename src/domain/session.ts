import {z} from 'zod';

import type {Pool} from './pool';
import {isWholeTeam} from './relay';
import {atMost, optionalLine, requiredLine} from './text';

export const STROKES = [
  'freestyle',
  'backstroke',
  'breaststroke',
  'butterfly',
  'medley',
] as const;
export type Stroke = (typeof STROKES)[number];

export const SWIM_STATUSES = ['finished', 'dnf', 'dq'] as const;
export type SwimStatus = (typeof SWIM_STATUSES)[number];

export const SESSION_TYPES = ['training', 'competition'] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export const TITLE_LIMIT = 80;
const NOTES_LIMIT = 2000;

export interface RaceEvent {
  name: string;
  style: Stroke;
  /** For a relay, the total of its four legs. */
  distanceM: number;
  isRelay: boolean;
}

export interface Swim {
  id: string;
  laneNumber: number;
  /** Counts from 1, in each lane on its own. */
  repeat: number;
  studentId: string | null;
  /** A relay's four students in leg order; otherwise empty. */
  team: string[];
  style: Stroke;
  distanceM: number;
  status: SwimStatus;
  /** Milliseconds from the start, as measured. The last is the final time. */
  cumulativeMs: number[];
  /** The clock had to estimate part of this swim. */
  approximate: boolean;
}

export interface Session {
  id: string;
  title: string;
  notes: string;
  startedAt: string;
  createdAt: string;
  /** The pool as it was on the day. */
  pool: Pick<Pool, 'id' | 'name' | 'lengthM'>;
  /** Null in training. */
  event: RaceEvent | null;
  /** By repeat, then by lane number. */
  swims: Swim[];
}

export const sessionType = ({event}: Pick<Session, 'event'>): SessionType =>
  event ? 'competition' : 'training';

export const sessionTextInput = z.object({
  title: optionalLine(TITLE_LIMIT),
  notes: z.string().trim().normalize().check(atMost(NOTES_LIMIT)),
});

export type SessionText = z.output<typeof sessionTextInput>;

const discipline = {style: z.enum(STROKES), distanceM: z.number()};

/** A form has a place for each leg, filled or not. */
const legs = z
  .string()
  .nullable()
  .array()
  .transform(ids => ids.filter(id => id !== null));

export const eventInput = z
  .object({
    name: requiredLine(TITLE_LIMIT),
    ...discipline,
    isRelay: z.boolean(),
    /** Lane N's team, at index N - 1. */
    teams: legs.array(),
  })
  .superRefine(({isRelay, teams}, context) =>
    teams.forEach((team, index) => {
      if (isRelay && !isWholeTeam(team)) {
        context.addIssue({
          code: 'custom',
          message: 'team',
          path: ['teams', index],
        });
      }
    }),
  );

export const swimCorrectionInput = z.object({
  studentId: z.string().nullable(),
  team: legs.refine(isWholeTeam, 'team'),
  ...discipline,
  status: z.enum(SWIM_STATUSES),
});

export type SwimCorrection = z.output<typeof swimCorrectionInput>;

/** Everyone in a competition swam one event, so its stroke and distance change together. */
export function correctSwim(
  session: Session,
  swimId: string,
  correction: SwimCorrection,
): Session {
  const {style, distanceM} = correction;
  const shared = session.event && {style, distanceM};
  return {
    ...session,
    event: session.event && {...session.event, ...shared},
    swims: session.swims.map(swim => ({
      ...swim,
      ...(swim.id === swimId ? correction : shared),
    })),
  };
}

export const swimmersOf = (swim: Pick<Swim, 'studentId' | 'team'>) =>
  swim.studentId ? [swim.studentId] : swim.team;
