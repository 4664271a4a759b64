import { z } from "zod"

/** The version written to every record and backup. See docs/stored-data.md before changing it. */
export const FORMAT_VERSION = 2

export const versionSchema = z.int().min(1)

export interface RecordType<Value> {
  /** Validates the current version. */
  schema: z.ZodType<Value>
  /** Entry `n` converts version `n` to `n + 1`. Without an entry the data is unchanged. */
  migrations?: Record<number, (data: object) => object>
}

export type DecodeFailure = "corrupt" | "newerVersion"
export type Decoded<Value> = { value: Value } | { failure: DecodeFailure }

const envelopeSchema = z.object({ version: versionSchema, data: z.unknown().optional() })

/** Migrates and validates `data`, and throws if it is invalid for `version`. */
export function parseVersionedData<Value>(
  type: RecordType<Value>,
  version: number,
  data: unknown,
): Value {
  let migrated: object = Object(data)
  for (let sourceVersion = version; sourceVersion < FORMAT_VERSION; sourceVersion++) {
    migrated = type.migrations?.[sourceVersion]?.(migrated) ?? migrated
  }
  return type.schema.parse(migrated)
}

/** Throws on an invalid `value`, so that nothing is written that could not be read back. */
export function encodeRecord<Value>(type: RecordType<Value>, value: Value): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: type.schema.parse(value) })
}

export function decodeRecord<Value>(type: RecordType<Value>, json: string): Decoded<Value> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(json))
    if (version > FORMAT_VERSION) return { failure: "newerVersion" }
    return { value: parseVersionedData(type, version, data) }
  } catch {
    return { failure: "corrupt" }
  }
}
