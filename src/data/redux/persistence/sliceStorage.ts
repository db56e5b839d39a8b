import type {KeyValueStorage} from 'services/storage';

import {seal, unseal} from './envelope';
import type {StorageFault} from './faults';
import type {SliceFormat} from './formats';

const WRITE_RETRY_MS = 2000;

interface Reporter {
  report(fault: StorageFault): void;
  clear(fault: StorageFault): void;
}

/**
 * A redux-persist engine for one slice. Unlike the stock one, it writes only
 * where it has read, writes in order, and tries a failed write again.
 */
export function createSliceStorage<State>(
  storage: KeyValueStorage,
  format: SliceFormat<State>,
  {report, clear}: Reporter,
) {
  let writableKeys: string[] = [];
  let wanted: unknown[] = [];
  let written: unknown[] = [];
  let queue = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;

  /** Damaged values stay where they are, and the slice goes on under `key~1`. */
  async function read(generation: number): Promise<State | undefined> {
    const keys = format.keys.map(key =>
      generation === 0 ? key : `${key}~${generation}`,
    );
    const found = await storage.getMany(keys);
    const texts = keys.map(key => found[key] ?? null);
    if (texts.every(text => text === null)) {
      writableKeys = keys;
      if (generation > 0) {
        report('damaged');
      }
      return undefined;
    }
    const opened = unseal(texts, format.join);
    if ('value' in opened) {
      writableKeys = keys;
      written = format.split(opened.value);
      return opened.value;
    }
    if (opened.fault === 'damaged') {
      return read(generation + 1);
    }
    report(opened.fault);
    return undefined;
  }

  async function writeChanges() {
    const parts = wanted;
    const entries = writableKeys.flatMap((key, index) =>
      parts[index] === written[index] ? [] : [[key, seal(parts[index])]],
    );
    clearTimeout(retry);
    try {
      if (entries.length > 0) {
        await storage.setMany(Object.fromEntries(entries));
      }
    } catch (error) {
      // The write may have landed all the same, so trust nothing that is there.
      written = [];
      retry = setTimeout(() => write().catch(() => {}), WRITE_RETRY_MS);
      report('unwritable');
      throw error;
    }
    written = parts;
    if (retry !== undefined) {
      retry = undefined;
      clear('unwritable');
    }
  }

  function write() {
    queue = queue.then(writeChanges, writeChanges);
    return queue;
  }

  return {
    getItem: () =>
      read(0)
        .catch(() => read(0))
        .catch(() => {
          report('unreadable');
        }),
    setItem(_: string, state: State) {
      wanted = format.split(state);
      return write();
    },
    removeItem: () => storage.removeMany(writableKeys),
    /** Rejects if the latest state could not be written. */
    written: () => queue,
  };
}
