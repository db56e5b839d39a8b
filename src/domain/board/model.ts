import {defaultDistance} from 'domain/distance';
import {MAX_LANES, type Pool} from 'domain/pool';
import type {RaceEvent, Stroke, SwimStatus} from 'domain/session';

export const MAX_SPLITS = 200;
export const MAX_REPEATS = 200;

/** One lane's clock, from Start until it is saved. Instants are in race time. */
export interface Run {
  swimId: string;
  startEpochMs: number;
  lapEpochMs: number[];
  stopEpochMs: number | null;
  /** General Stop gave this lane the same instant as others. */
  stoppedTogether: boolean;
  /** Null until the coach overrules the default. */
  status: SwimStatus | null;
  leftOut: boolean;
}

export interface Lane {
  laneNumber: number;
  hidden: boolean;
  studentId: string | null;
  team: string[];
  style: Stroke;
  distanceM: number;
  run: Run | null;
}

export type TimedLane = Lane & {run: Run};
export type StoppedLane = Lane & {run: Run & {stopEpochMs: number}};

export const STEP_KINDS = [
  'start',
  'lap',
  'stop',
  'reset',
  'generalStart',
  'generalStop',
  'nextRepeat',
  'removeSplit',
  'endAtLap',
] as const;

/** One thing that Undo can take back. */
export interface Step {
  kind: (typeof STEP_KINDS)[number];
  laneNumbers: number[];
  /** The lane as it was, where the step threw part of it away. */
  before?: Lane;
}

export interface Board {
  pool: Pool;
  /** Null in training. */
  event: RaceEvent | null;
  /** In the order shown. */
  lanes: Lane[];
  /** The earlier repeats of lane N, at index N - 1. */
  kept: StoppedLane[][];
  steps: Step[];
  /** A swim that spans one of these instants is approximate. */
  estimatedAfterMs: number[];
}

export type Refusal =
  | 'splitLimit'
  | 'repeatLimit'
  | 'hideRunning'
  | 'studentTaken'
  | 'unsavedTimes';

/** The same board when a command is ignored, and the reason when it is refused. */
export type Outcome = Board | Refusal;

export const newLane = (laneNumber: number, poolLengthM: number): Lane => ({
  laneNumber,
  hidden: false,
  studentId: null,
  team: [],
  style: 'freestyle',
  distanceM: defaultDistance(poolLengthM),
  run: null,
});

export const newBoard = (pool: Pool): Board => ({
  pool,
  event: null,
  lanes: Array.from({length: pool.laneCount}, (_, index) =>
    newLane(index + 1, pool.lengthM),
  ),
  kept: Array.from({length: MAX_LANES}, () => []),
  steps: [],
  estimatedAfterMs: [],
});
