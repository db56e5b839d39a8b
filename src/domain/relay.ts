import type {Stroke} from './session';

export const RELAY_LEGS = 4;

const MEDLEY_RELAY_ORDER: Stroke[] = [
  'backstroke',
  'breaststroke',
  'butterfly',
  'freestyle',
];

export const legStroke = (stroke: Stroke, legIndex: number): Stroke =>
  stroke === 'medley' ? (MEDLEY_RELAY_ORDER[legIndex] ?? stroke) : stroke;

/** A lane has four swimmers, or none and races unnamed. */
export const isWholeTeam = (team: readonly string[]) =>
  team.length === 0 || team.length === RELAY_LEGS;
