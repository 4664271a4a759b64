import { type KeyValueStorage, readRecords, removeRecords, writeRecords } from "./keyValueStorage"
import type { RecordType } from "./recordFormat"

export interface SingletonType<Value> extends RecordType<Value> {
  name: string
}

/**
 * Opens a record of which there is one, stored under `loftline:<name>:<generation>`. When the latest
 * generation is unreadable it stays untouched, and writes go to the next one.
 */
export async function openSingletonRepository<Value>(
  storage: KeyValueStorage,
  type: SingletonType<Value>,
  allKeys: readonly string[],
) {
  const keyPrefix = `loftline:${type.name}:`
  const getKey = (generation: number) => `${keyPrefix}${generation}`
  const generations = allKeys
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => Number(key.slice(keyPrefix.length)))
    .filter(Number.isInteger)
    .sort((left, right) => right - left)
  const keys = generations.map(getKey)
  const { values, unreadableRecords } = await readRecords(storage, type, keys)
  const isWritable = (key: string) => unreadableRecords.every((record) => record.key !== key)
  const [latestGeneration = 0] = generations
  const writeKey = getKey(latestGeneration + (isWritable(getKey(latestGeneration)) ? 0 : 1))

  return {
    initialValue: values[0] ?? null,
    unreadableRecords,
    /** `null` removes the record. */
    writeValue: (value: Value | null) =>
      value === null
        ? removeRecords(storage, [...new Set([...keys.filter(isWritable), writeKey])])
        : writeRecords(storage, type, [value], () => writeKey),
  }
}
