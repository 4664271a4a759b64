/**
 * AsyncStorage in memory. A batch is applied key by key with no transaction, which is the weakest
 * guarantee of the platforms. `beforeStep` and `afterStep` may throw or wait to inject a fault.
 */
export function createMemoryStorage(initialEntries = []) {
  const entries = new Map(initialEntries)

  async function runStep(operation, key, applyStep) {
    await storage.beforeStep(operation, key)
    const result = applyStep()
    await storage.afterStep(operation, key)
    return result
  }

  const storage = {
    entries,
    beforeStep: (_operation, _key) => undefined,
    afterStep: (_operation, _key) => undefined,
    getAllKeys: () => runStep("list", null, () => [...entries.keys()]),
    getItem: (key) => runStep("read", key, () => entries.get(key) ?? null),
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
    async multiSet(pairs) {
      for (const [key, value] of pairs) await runStep("write", key, () => entries.set(key, value))
    },
    async multiRemove(keys) {
      for (const key of keys) await runStep("remove", key, () => entries.delete(key))
    },
    clear: () => runStep("clear", null, () => entries.clear()),

    /** Rejects every `failingOperation` step, or none when called without one. */
    failOperation(failingOperation) {
      storage.beforeStep = (operation) => {
        if (operation === failingOperation) throw new Error(`Injected ${operation} failure`)
      }
    },
  }
  return storage
}
