import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage"

import { type DecodeFailure, decodeRecord, encodeRecord, type RecordType } from "./recordFormat"

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  "getAllKeys" | "getItem" | "multiGet" | "multiSet" | "multiRemove" | "clear"
>

export interface UnreadableRecord {
  key: string
  cause: DecodeFailure | "readFailed"
}

export interface ReadResult<Value> {
  /** In the order of the requested keys. */
  values: Value[]
  unreadableRecords: UnreadableRecord[]
}

/** A key whose read rejects is absent from the result. */
async function readEntries(storage: KeyValueStorage, keys: string[]) {
  try {
    return new Map(await storage.multiGet(keys))
  } catch {
    // One unreadable value rejects the whole batch, and must not hide the others.
    const results = await Promise.allSettled(
      keys.map(async (key) => [key, await storage.getItem(key)] as const),
    )
    return new Map(results.flatMap((result) => ("value" in result ? [result.value] : [])))
  }
}

/** Never rejects and never writes. Every key must come from `getAllKeys`. */
export async function readRecords<Value>(
  storage: KeyValueStorage,
  type: RecordType<Value>,
  keys: string[],
): Promise<ReadResult<Value>> {
  const result: ReadResult<Value> = { values: [], unreadableRecords: [] }
  if (keys.length === 0) return result
  const entries = await readEntries(storage, keys)
  for (const key of keys) {
    const decoded = entries.has(key)
      ? decodeRecord(type, entries.get(key) ?? "")
      : ({ failure: "readFailed" } as const)
    if ("value" in decoded) result.values.push(decoded.value)
    else result.unreadableRecords.push({ key, cause: decoded.failure })
  }
  return result
}

/** Each record is written atomically, but after a rejection any subset may have been written. */
export async function writeRecords<Value>(
  storage: KeyValueStorage,
  type: RecordType<Value>,
  values: readonly Value[],
  getKey: (value: Value) => string,
): Promise<void> {
  // multiSet throws on an empty array.
  if (values.length === 0) return
  await storage.multiSet(values.map((value) => [getKey(value), encodeRecord(type, value)]))
}

export async function removeRecords(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys)
}
