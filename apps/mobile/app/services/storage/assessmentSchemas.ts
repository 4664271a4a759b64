import {
  ADJUSTABLE_PREFERENCES,
  MATERIALS,
  MATTRESS_FIRMNESSES,
  SAFETY_QUESTIONS,
  SLEEP_POSITIONS,
} from "@loftline/fit-engine"
import { z } from "zod"

/** An ID is a segment of a storage key, so it has no colon. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/)
/** The output of `toISOString`, which sorts as text. */
export const timestampSchema = z.iso.datetime({ precision: 3 })
export const positionSchema = z.enum(SLEEP_POSITIONS)
export const materialsSchema = z.array(z.enum(MATERIALS)).max(MATERIALS.length)
/** Wider than every input limit, so that narrowing a limit cannot invalidate stored data. */
export const quantitySchema = z.number().min(0).max(500)

export const measurementsSchema = z.object({
  heightCm: quantitySchema,
  weightKg: quantitySchema.nullable(),
  headCircCm: quantitySchema.nullable(),
})

export const assessmentSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  safety: z.record(z.enum(SAFETY_QUESTIONS), z.boolean()),
  state: z.enum(["draft", "paused", "complete"]),
  ...measurementsSchema.shape,
  positions: z.array(positionSchema).max(SLEEP_POSITIONS.length),
  primaryPosition: positionSchema,
  mattress: z.enum(MATTRESS_FIRMNESSES),
  adjustablePref: z.enum(ADJUSTABLE_PREFERENCES),
  avoidMaterials: materialsSchema,
  photoMeasures: z
    .object({
      shoulderBreadthCm: quantitySchema,
      headWidthCm: quantitySchema,
      confidence: z.number().min(0).max(1),
      acceptedAt: z.iso.datetime(),
    })
    .nullable(),
})

export const draftSchema = assessmentSchema.extend({
  safety: z.record(z.enum(SAFETY_QUESTIONS), z.boolean().nullable()),
  heightCm: quantitySchema.nullable(),
  primaryPosition: positionSchema.nullable(),
})
