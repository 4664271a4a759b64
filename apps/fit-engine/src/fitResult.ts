import { type BodyDimensions, computeBodyDimensions } from "./bodyDimensions"
import { createProduct, type Product } from "./catalog/product"
import type { SourcedModel } from "./catalog/types"
import { rankCatalog, type ScorableModel } from "./ranking"
import { isAssessmentPaused } from "./safety"
import { isVariantExcluded } from "./scoring"
import { computeTargets } from "./targets"
import type { Assessment, FitResult } from "./types"

/** Increment when a formula or the scoring changes; saved fits record it. */
const ENGINE_VERSION = "1.0.0"
const TOP_MATCH_COUNT = 10

export function computeFitResult(
  assessment: Assessment,
  catalog: readonly ScorableModel[],
): FitResult {
  return {
    assessmentId: assessment.id,
    targets: computeTargets(assessment),
    matches: rankCatalog(assessment, catalog, TOP_MATCH_COUNT),
    engineVersion: ENGINE_VERSION,
  }
}

/** A result with everything needed to display it again without the catalog or the formulas. */
export interface FitSnapshot {
  assessment: Assessment
  result: FitResult
  bodyDimensions: BodyDimensions
  /** The products of `result.matches`, in catalog order. */
  products: Product[]
  /** Variants removed by `avoidMaterials` and `adjustablePref`. */
  excludedCount: number
}

export function createFitSnapshot(
  assessment: Assessment,
  catalog: readonly SourcedModel[],
): FitSnapshot {
  const result = computeFitResult(assessment, catalog)
  const matchedIds = new Set(result.matches.map((match) => match.variantId))
  const products: Product[] = []
  let excludedCount = 0
  for (const model of isAssessmentPaused(assessment) ? [] : catalog) {
    for (const variant of model.variants) {
      if (matchedIds.has(variant.id)) products.push(createProduct(model, variant))
      else if (isVariantExcluded(variant, assessment)) excludedCount += 1
    }
  }
  const bodyDimensions = computeBodyDimensions(assessment)
  return { assessment, result, bodyDimensions, products, excludedCount }
}
