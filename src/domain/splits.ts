import type {Swim} from './session';
import {truncateToHundredths} from './time';

/** A lap this much longer than the shortest hides a missed tap. */
const MISSED_SPLIT_RATIO = 1.8;

export interface Lap {
  /** Counts from 1. */
  number: number;
  cumulativeMs: number;
  lapMs: number;
}

export interface Split extends Lap {
  /** Null when it can't be known: label the split with its number. */
  distanceM: number | null;
  /** Who swam this leg of a relay. */
  swimmerId: string | null;
  /** Never set when all laps are equal, or there is only one. */
  isFastest: boolean;
}

/** Truncates before subtracting, so that laps always add up to the total. */
export const lapsOf = (measuredMs: readonly number[]): Lap[] =>
  measuredMs.map(truncateToHundredths).map((cumulativeMs, index, all) => ({
    number: index + 1,
    cumulativeMs,
    lapMs: cumulativeMs - (all[index - 1] ?? 0),
  }));

export function splitsOf(swim: Swim, poolLengthM: number): Split[] {
  const laps = lapsOf(swim.cumulativeMs);
  const lapTimes = laps.map(lap => lap.lapMs);
  const shortestMs = Math.min(...lapTimes);
  const longestMs = Math.max(...lapTimes);
  const lapM = swim.distanceM / laps.length;
  const knowsDistance =
    swim.status !== 'dnf' &&
    lapM % poolLengthM === 0 &&
    longestMs / shortestMs < MISSED_SPLIT_RATIO;
  return laps.map(({number, cumulativeMs, lapMs}) => ({
    number,
    cumulativeMs,
    lapMs,
    distanceM: knowsDistance ? number * lapM : null,
    swimmerId: swim.team[number - 1] ?? null,
    isFastest: lapMs === shortestMs && shortestMs < longestMs,
  }));
}

export const totalMs = (swim: Swim) =>
  truncateToHundredths(swim.cumulativeMs.at(-1) ?? 0);

/** A lone split is just the final time. */
export const hasSplits = (swim: Swim) => swim.cumulativeMs.length > 1;

export const isFinished = (swim: Swim) => swim.status === 'finished';

export const pacePer100Ms = (swim: Swim) =>
  isFinished(swim)
    ? truncateToHundredths((totalMs(swim) * 100) / swim.distanceM)
    : null;
