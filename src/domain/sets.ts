import type {Session, Swim} from './session';
import {isFinished, totalMs} from './splits';
import {truncateToHundredths} from './time';

export interface SetRow {
  /** One student's swims of one stroke and distance, in repeat order. */
  swims: [Swim, ...Swim[]];
  /** Over the finished swims; null when there is none. */
  bestMs: number | null;
  averageMs: number | null;
}

export const isSet = ({swims}: Pick<Session, 'swims'>) =>
  swims.some(swim => swim.repeat > 1);

function groupSwims(swims: readonly Swim[], keyOf: (swim: Swim) => string) {
  const groups = new Map<string, SetRow['swims']>();
  for (const swim of swims) {
    const group = groups.get(keyOf(swim));
    if (group) {
      group.push(swim);
    } else {
      groups.set(keyOf(swim), [swim]);
    }
  }
  return [...groups.values()];
}

function summarise(swims: SetRow['swims']): SetRow {
  const times = swims.filter(isFinished).map(totalMs);
  if (times.length === 0) {
    return {swims, bestMs: null, averageMs: null};
  }
  const sumMs = times.reduce((sum, ms) => sum + ms);
  return {
    swims,
    bestMs: Math.min(...times),
    averageMs: truncateToHundredths(sumMs / times.length),
  };
}

/**
 * Groups a set by student, or by lane where nobody was assigned. Only like
 * swims can be averaged, so a student gets a row for each stroke and distance.
 */
export const setRowsOf = (swims: readonly Swim[]): SetRow[] =>
  groupSwims(swims, swim => swim.studentId ?? `lane ${swim.laneNumber}`)
    .flatMap(own => groupSwims(own, swim => `${swim.style} ${swim.distanceM}`))
    .map(summarise);
