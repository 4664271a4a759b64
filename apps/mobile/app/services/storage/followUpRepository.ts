import {
  COMFORT_LEVELS,
  type FollowUp,
  groupBy,
  HEIGHT_FEEDBACKS,
  STIFFNESS_LEVELS,
  validateFreeText,
  validateNote,
} from "@loftline/fit-engine"
import { z } from "zod"

import { idSchema, quantitySchema, timestampSchema } from "./assessmentSchemas"
import { type KeyValueStorage, readRecords, removeRecords, writeRecords } from "./keyValueStorage"
import type { RecordType } from "./recordFormat"
import { catalogTextSchema, productSchema } from "./snapshotSchemas"

const KEY_PREFIX = "loftline:followUp:"

export const FOLLOW_UP_RECORD: RecordType<FollowUp> = {
  schema: z
    .object({
      id: idSchema,
      fitId: idSchema,
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
      // Only the form rejects a future date: a stored date becomes one after travelling west.
      date: z.iso.date(),
      variantId: catalogTextSchema.nullable(),
      product: productSchema
        .pick({ brandLabel: true, modelName: true, variantLabel: true, compressedHeightCm: true })
        .nullable(),
      freeText: z
        .string()
        .trim()
        .refine((freeText) => !validateFreeText(freeText))
        .nullable(),
      comfort: z.literal(COMFORT_LEVELS),
      stiffness: z.literal(STIFFNESS_LEVELS),
      heightFeedback: z.enum(HEIGHT_FEEDBACKS).nullable(),
      measuredHeightCm: quantitySchema.nullable(),
      note: z.string().refine((note) => !validateNote(note)),
    })
    .refine(({ variantId, freeText }) => (variantId === null) !== (freeText === null))
    .refine(({ variantId, product }) => (variantId === null) === (product === null)),
  migrations: { 1: (data) => ({ ...data, heightFeedback: null, measuredHeightCm: null }) },
}

export function getFollowUpKey({ fitId, id }: FollowUp): string {
  return `${KEY_PREFIX}${fitId}:${id}`
}

export function groupFollowUpKeysByFitId(keys: readonly string[]): Map<string, string[]> {
  return groupBy(
    keys.filter((key) => key.startsWith(KEY_PREFIX)),
    (key) => key.slice(KEY_PREFIX.length, key.lastIndexOf(":")),
  )
}

export function createFollowUpRepository(storage: KeyValueStorage) {
  return {
    readFollowUps: (keys: string[]) => readRecords(storage, FOLLOW_UP_RECORD, keys),
    writeFollowUps: (followUps: FollowUp[]) =>
      writeRecords(storage, FOLLOW_UP_RECORD, followUps, getFollowUpKey),
    removeFollowUps: (followUps: FollowUp[]) =>
      removeRecords(storage, followUps.map(getFollowUpKey)),
  }
}
