const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/** Storage that outlives a launch, and can fail or die at any write. */
export function fakeDisk() {
  const disk = {
    values: new Map(),
    /** Every write that landed, as its entries. */
    writes: [],
    /** Called around each operation: throw to fail it, or never resolve to hang it. */
    beforeRead: async _keys => {},
    beforeWrite: async _keys => {},
    afterWrite: async _keys => {},

    /** The storage of one launch, which stops answering once `isAlive` says so. */
    mount(isAlive = () => true) {
      const unlessDead = () => (isAlive() ? undefined : new Promise(() => {}));
      async function write(entries) {
        await unlessDead();
        await disk.beforeWrite(Object.keys(entries));
        await unlessDead();
        for (const [key, value] of Object.entries(entries)) {
          value === null
            ? disk.values.delete(key)
            : disk.values.set(key, value);
        }
        disk.writes.push(entries);
        await disk.afterWrite(Object.keys(entries));
        await unlessDead();
      }
      return {
        getAllKeys: async () => [...disk.values.keys()],
        async getMany(keys) {
          await disk.beforeRead(keys);
          if (
            keys.some(
              key =>
                Buffer.byteLength(disk.values.get(key) ?? '') >
                ANDROID_READ_LIMIT,
            )
          ) {
            throw new Error('Row too big to fit into CursorWindow');
          }
          return Object.fromEntries(
            keys.map(key => [key, disk.values.get(key) ?? null]),
          );
        },
        setMany: write,
        removeMany: keys =>
          write(Object.fromEntries(keys.map(key => [key, null]))),
      };
    },
  };
  return disk;
}
