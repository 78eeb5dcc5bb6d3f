function checkKeyLimit(keys) {
  if (keys.length > 999) throw new Error('too many SQL variables');
}

/** Stands in for AsyncStorage's native side, with the limits of Android's. */
export function createDisk(values = {}) {
  const disk = {
    values,
    writes: [],
    /** Tests set these to delay or fail the next calls. */
    beforeRead: async () => {},
    beforeWrite: async () => {},
    text: () => Object.values(values).join(''),
    storage: {
      getAllKeys: async () => Object.keys(values),
      async getMany(keys) {
        await disk.beforeRead();
        checkKeyLimit(keys);
        if (keys.some((key) => Buffer.byteLength(values[key]) > 2e6))
          throw new Error('Row too big for CursorWindow');
        return Object.fromEntries(keys.map((key) => [key, values[key]]));
      },
      async setMany(batch) {
        await disk.beforeWrite();
        checkKeyLimit(Object.keys(batch));
        disk.writes.push(batch);
        for (const [key, value] of Object.entries(batch)) values[key] = Buffer.from(value).toString();
      },
      async removeMany(keys) {
        await disk.beforeWrite();
        checkKeyLimit(keys);
        for (const key of keys) delete values[key];
      },
    },
  };
  return disk;
}

export function createKeychain() {
  const entries = new Map();
  return {
    entries,
    read: async (name) => entries.get(name) ?? null,
    write: async (name, value) => void entries.set(name, value),
    remove: async (name) => void entries.delete(name),
  };
}
