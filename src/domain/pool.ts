import {z} from 'zod';

import {NAME_LIMIT, requiredLine} from './text';

export const MAX_LANES = 12;
export const MAX_POOLS = 100;

export interface Pool {
  id: string;
  name: string;
  lengthM: number;
  laneCount: number;
  createdAt: string;
}

/** Reads "25", " 25 m" and "25,0" alike. */
const typedWholeNumber = (min: number, max: number) =>
  z
    .string()
    .transform(text =>
      Number(/^\s*(\d+)([.,]0{0,2})?\s*m?\s*$/i.exec(text)?.[1]),
    )
    .refine(value => value >= min && value <= max, {
      error: 'wholeNumber',
      params: {min, max},
    });

export const poolInput = z.object({
  name: requiredLine(NAME_LIMIT),
  lengthM: typedWholeNumber(10, 100),
  laneCount: typedWholeNumber(1, MAX_LANES),
});
