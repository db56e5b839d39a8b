export type StorageArea =
  'timer' | 'roster' | 'pools' | 'settings' | 'entitlement' | 'history';

/**
 * `unreadable`: the device refused the read, which may work another time.
 * `damaged`: it was read, but makes no sense. `newer`: a later version wrote it.
 */
export type ReadFault = 'unreadable' | 'damaged' | 'newer';

export type StorageFault = ReadFault | 'unwritable';
