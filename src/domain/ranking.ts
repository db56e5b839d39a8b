import {SWIM_STATUSES, type Swim} from './session';
import {isFinished, totalMs} from './splits';

export interface RankedSwim {
  swim: Swim;
  /** Null for DNF and DQ. */
  place: number | null;
  /** Behind the winner. */
  gapMs: number | null;
}

export const unranked = (swim: Swim): RankedSwim => ({
  swim,
  place: null,
  gapMs: null,
});

/** Fastest first, equal times sharing a place; then DNF, then DQ. */
export function rankSwims(swims: readonly Swim[]): RankedSwim[] {
  const ordered = [...swims].sort(
    (a, b) =>
      SWIM_STATUSES.indexOf(a.status) - SWIM_STATUSES.indexOf(b.status) ||
      (isFinished(a) ? totalMs(a) - totalMs(b) : 0) ||
      a.laneNumber - b.laneNumber,
  );
  const times = ordered.filter(isFinished).map(totalMs);
  return ordered.map(swim =>
    isFinished(swim)
      ? {
          swim,
          place: times.indexOf(totalMs(swim)) + 1,
          gapMs: totalMs(swim) - Math.min(...times),
        }
      : unranked(swim),
  );
}

export interface PodiumStep {
  place: 1 | 2 | 3;
  timeMs: number;
  swims: Swim[];
}

/** The steps that somebody stands on, left to right: a tie for first leaves no second. */
export const podiumOf = (ranked: readonly RankedSwim[]): PodiumStep[] =>
  ([2, 1, 3] as const).flatMap(place => {
    const swims = ranked
      .filter(row => row.place === place)
      .map(row => row.swim);
    return swims[0] ? [{place, timeMs: totalMs(swims[0]), swims}] : [];
  });
