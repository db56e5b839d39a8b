import type {Lap} from 'domain/splits';
import {formatShortTime} from 'domain/time';

const MOST_SHOWN = 4;
const SEPARATOR = ' · ';
/** In average characters, as its own three are narrow. */
const SEPARATOR_WIDTH = 1.4;

/** Newest first, and as many whole laps as fit: never fewer than one. */
export function latestLaps(laps: readonly Lap[], maxCharacters: number) {
  const times = laps
    .slice(-MOST_SHOWN)
    .reverse()
    .map(lap => formatShortTime(lap.lapMs));
  while (
    times.length > 1 &&
    times.join('').length + times.length * SEPARATOR_WIDTH > maxCharacters
  ) {
    times.pop();
  }
  return times.join(SEPARATOR);
}
