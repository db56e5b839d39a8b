import groupBy from 'lodash/groupBy';
import mean from 'lodash/mean';
import min from 'lodash/min';

import type {Session, Swim} from './session';
import {isFinished, totalMs} from './splits';
import {truncateToHundredths} from './time';

export interface SetRow {
  /** One student's swims of one stroke and distance, in repeat order. */
  swims: [Swim, ...Swim[]];
  finished: Swim[];
  fastest: Swim[];
  /** Over the finished swims; null when there is none. */
  bestMs: number | null;
  averageMs: number | null;
}

export const isSet = ({swims}: Pick<Session, 'swims'>) =>
  swims.some(swim => swim.repeat > 1);

const groupSwims = (swims: readonly Swim[], keyOf: (swim: Swim) => string) =>
  Object.values(groupBy(swims, keyOf)) as SetRow['swims'][];

function summarise(swims: SetRow['swims']): SetRow {
  const finished = swims.filter(isFinished);
  const times = finished.map(totalMs);
  const bestMs = min(times) ?? null;
  return {
    swims,
    finished,
    fastest: finished.filter(swim => totalMs(swim) === bestMs),
    bestMs,
    averageMs: bestMs === null ? null : truncateToHundredths(mean(times)),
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
