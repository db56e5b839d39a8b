import {z} from 'zod';

import type {ReadFault} from './faults';

const FORMAT_VERSION = 1;

const envelope = z.object({
  version: z.int().positive(),
  data: z.unknown().optional(),
});

export const seal = (data: unknown) =>
  JSON.stringify({version: FORMAT_VERSION, data});

export type Opened<Value> = {value: Value} | {fault: ReadFault};

/** Opens values that were written together. `join` throws if they don't fit. */
export function unseal<Value>(
  texts: readonly (string | null | undefined)[],
  join: (parts: unknown[]) => Value,
): Opened<Value> {
  try {
    const parts = texts.map(text => envelope.parse(JSON.parse(text ?? '')));
    return parts.some(({version}) => version > FORMAT_VERSION)
      ? {fault: 'newer'}
      : {value: join(parts.map(({data}) => data))};
  } catch {
    return {fault: 'damaged'};
  }
}
