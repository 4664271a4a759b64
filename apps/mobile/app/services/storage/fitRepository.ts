import { type SavedFit, sortDescending, validateFitName } from "@loftline/fit-engine"
import { z } from "zod"

import { idSchema, timestampSchema } from "./assessmentSchemas"
import { type KeyValueStorage, readRecords, removeRecords, writeRecords } from "./keyValueStorage"
import type { RecordType } from "./recordFormat"
import { isSnapshotConsistent, snapshotSchema } from "./snapshotSchemas"

const KEY_PREFIX = "loftline:fit:"

export const FIT_RECORD: RecordType<SavedFit> = {
  schema: z
    .object({
      id: idSchema,
      name: z
        .string()
        .trim()
        .refine((name) => !validateFitName(name)),
      hasDefaultName: z.boolean(),
      savedAt: timestampSchema,
      updatedAt: timestampSchema,
      syncState: z.literal("localOnly"),
      ...snapshotSchema.shape,
    })
    .refine(isSnapshotConsistent),
}

/** `createdAt` never changes for an ID, and lets a launch find the newest fits without an index. */
export function getFitKey(fit: SavedFit): string {
  return `${KEY_PREFIX}${fit.assessment.createdAt}:${fit.id}`
}

export interface FitReference {
  id: string
  key: string
}

/** The fits among `keys`, newest first. */
export function listFitReferences(keys: readonly string[]): FitReference[] {
  const references = keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => ({ key, id: key.slice(key.lastIndexOf(":") + 1) }))
  return sortDescending(references, ({ key }) => key)
}

export function createFitRepository(storage: KeyValueStorage) {
  return {
    readFits: (keys: string[]) => readRecords(storage, FIT_RECORD, keys),
    writeFits: (fits: SavedFit[]) => writeRecords(storage, FIT_RECORD, fits, getFitKey),
    removeFit: (fit: SavedFit) => removeRecords(storage, [getFitKey(fit)]),
  }
}
