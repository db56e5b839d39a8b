import type {Session} from 'domain/session';
import type {KeyValueStorage} from 'services/storage';

import {seal, unseal, type Opened} from './envelope';
import * as stored from './schemas';

const PREFIX = 'session/';
const PART_MARK = '#';
/** With 200 splits in each, this many swims come to under half a megabyte. */
const SWIMS_PER_VALUE = 200;

/** Keys begin with the start time, so sorting them sorts the history. */
export const sessionKeys = ({id, startedAt, swims}: Session) =>
  Array.from({length: Math.ceil(swims.length / SWIMS_PER_VALUE)}, (_, index) =>
    partKey(`${PREFIX}${startedAt}/${id}`, index),
  );

const partKey = (headKey: string, index: number) =>
  index === 0 ? headKey : `${headKey}${PART_MARK}${index}`;

export const sessionEntries = (session: Session) =>
  Object.fromEntries(
    sessionKeys(session).map((key, index) => {
      const swims = session.swims.slice(
        index * SWIMS_PER_VALUE,
        (index + 1) * SWIMS_PER_VALUE,
      );
      return [key, seal(index === 0 ? {...session, swims} : swims)];
    }),
  );

function joinSession([head, ...overflow]: unknown[]): Session {
  const session = stored.session.parse(head);
  session.swims.push(...overflow.flatMap(part => stored.swims.parse(part)));
  return session;
}

/** Resolves only once the session has been read back as written. */
export async function writeSession(storage: KeyValueStorage, session: Session) {
  const entries = sessionEntries(session);
  await storage.setMany(entries);
  const found = await storage.getMany(Object.keys(entries));
  if (Object.keys(entries).some(key => found[key] !== entries[key])) {
    throw new Error('The session did not read back as written');
  }
}

/** The keys of each stored session, newest first. */
export async function listSessions(
  storage: KeyValueStorage,
): Promise<string[][]> {
  const partCounts = new Map<string, number>();
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(PREFIX)) {
      const [headKey = key] = key.split(PART_MARK);
      partCounts.set(headKey, (partCounts.get(headKey) ?? 0) + 1);
    }
  }
  return [...partCounts.keys()]
    .sort()
    .reverse()
    .map(headKey =>
      Array.from({length: partCounts.get(headKey) ?? 1}, (_, index) =>
        partKey(headKey, index),
      ),
    );
}

export async function readSessions(
  storage: KeyValueStorage,
  keysOfEach: string[][],
): Promise<Opened<Session>[]> {
  try {
    const found = await storage.getMany(keysOfEach.flat());
    return keysOfEach.map(keys =>
      unseal(
        keys.map(key => found[key]),
        joinSession,
      ),
    );
  } catch {
    if (keysOfEach.length === 1) {
      return [{fault: 'unreadable'}];
    }
    // One bad row fails the whole read, and must not hide its neighbours.
    const singly = keysOfEach.map(keys => readSessions(storage, [keys]));
    return (await Promise.all(singly)).flat();
  }
}
