import {RELAY_LEGS} from './relay';

const MIN_DISTANCE_M = 25;
const MAX_DISTANCE_M = 1500;

/** Whole lengths from 25 to 1500 m; in a relay, whole lengths for every leg. */
export function allowedDistances(poolLengthM: number, isRelay = false) {
  const stepM = poolLengthM * (isRelay ? RELAY_LEGS : 1);
  return Array.from(
    {length: Math.floor(MAX_DISTANCE_M / stepM)},
    (_, index) => (index + 1) * stepM,
  ).filter(distanceM => distanceM >= MIN_DISTANCE_M);
}

export const nearestDistance = (
  wantedM: number,
  poolLengthM: number,
  isRelay = false,
) =>
  allowedDistances(poolLengthM, isRelay).reduce((nearest, distanceM) =>
    Math.abs(distanceM - wantedM) < Math.abs(nearest - wantedM)
      ? distanceM
      : nearest,
  );

export const defaultDistance = (poolLengthM: number) =>
  nearestDistance(2 * poolLengthM, poolLengthM);
