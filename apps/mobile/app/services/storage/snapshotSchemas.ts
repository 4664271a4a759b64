import {
  FILLS,
  type FitSnapshot,
  isAssessmentPaused,
  LOFT_KINDS,
  SLEEP_POSITIONS,
  SOURCE_KINDS,
  URL_KINDS,
} from "@loftline/fit-engine"
import { z } from "zod"

import {
  assessmentSchema,
  idSchema,
  materialsSchema,
  positionSchema,
  quantitySchema,
} from "./assessmentSchemas"

// These limits keep a restored record under the 2 MB that Android can read back.
const MAX_LIST_LENGTH = 20
export const catalogTextSchema = z.string().max(2000)

const rangeSchema = z.object({ minCm: quantitySchema, maxCm: quantitySchema })
const partialDateSchema = z.union([z.iso.date(), z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/)])

export const productSchema = z.object({
  variantId: catalogTextSchema,
  brandLabel: catalogTextSchema,
  modelName: catalogTextSchema,
  variantLabel: z.object({ en: catalogTextSchema, es: catalogTextSchema }),
  // openExternalLink refuses any scheme but https.
  manufacturerUrl: catalogTextSchema,
  urlKind: z.enum(URL_KINDS),
  urlLanguage: z.literal("zh").optional(),
  compressedHeightCm: quantitySchema,
  loftCm: quantitySchema,
  loftKind: z.enum(LOFT_KINDS),
  publishedLoftRange: rangeSchema,
  loftConfirmed: z.boolean(),
  firmness: z.literal([1, 2, 3, 4, 5]).nullable(),
  fill: z.enum(FILLS),
  materials: materialsSchema,
  coverKnown: z.boolean(),
  adjustable: z.boolean(),
  affiliate: z.boolean(),
  specCheckedOn: z.iso.date(),
  source: z.object({ kind: z.enum(SOURCE_KINDS), date: partialDateSchema.nullable() }),
})

const reasonSchema = z.union([
  z.templateLiteral([z.enum(["inside", "below", "above"]), ":", positionSchema]),
  z.enum(["adjustablePreferred", "adjustableIntoRange"]),
])

const matchSchema = z.object({
  variantId: catalogTextSchema,
  score: z.number().min(0).max(100),
  reasons: z.array(reasonSchema).max(MAX_LIST_LENGTH),
})

export const snapshotSchema = z.object({
  assessment: assessmentSchema,
  result: z.object({
    assessmentId: idSchema,
    targets: z
      .array(rangeSchema.extend({ position: positionSchema, midCm: quantitySchema }))
      .max(SLEEP_POSITIONS.length),
    matches: z.array(matchSchema).max(MAX_LIST_LENGTH),
    engineVersion: catalogTextSchema,
  }),
  bodyDimensions: z.object({
    shoulderBreadthCm: quantitySchema,
    shoulderSource: z.enum(["photo", "height", "heightAndWeight"]),
    headWidthCm: quantitySchema,
    headSource: z.enum(["photo", "circumference", "default"]),
  }),
  products: z.array(productSchema).max(MAX_LIST_LENGTH),
  excludedCount: z.int().min(0),
})

/** The invariants across fields on which the result components rely. */
export function isSnapshotConsistent({ assessment, result }: FitSnapshot): boolean {
  if (isAssessmentPaused(assessment) && result.matches.length > 0) return false
  return result.targets.some((target) => target.position === assessment.primaryPosition)
}
