import { clampValue } from "./math"
import { computeTargets, getRangeOffsetCm, getRangeRelation, getTarget } from "./targets"
import type { Assessment, CatalogVariant, ReasonCode, Target } from "./types"

const PRIMARY_PENALTY_PER_CM = 12
const SECONDARY_MISS_PENALTY = 6
const ADJUSTABLE_BONUS = 8

/** The only variant fields that may affect a ranking. `affiliate` is absent by design. */
export type ScorableVariant = Pick<
  CatalogVariant,
  "id" | "compressedHeightCm" | "materials" | "adjustable"
>

export type VariantFilters = Pick<Assessment, "adjustablePref" | "avoidMaterials">

interface ScoringCriteria {
  primaryTarget: Target
  secondaryTargets: Target[]
  prefersAdjustable: boolean
}

export function createScoringCriteria(assessment: Assessment): ScoringCriteria {
  const targets = computeTargets(assessment)
  const primaryTarget = getTarget(targets, assessment.primaryPosition)
  return {
    primaryTarget,
    secondaryTargets: targets.filter((target) => target !== primaryTarget),
    prefersAdjustable: assessment.adjustablePref === "want",
  }
}

export function isVariantExcluded(variant: ScorableVariant, filters: VariantFilters): boolean {
  if (variant.adjustable && filters.adjustablePref === "avoid") return true
  return filters.avoidMaterials.some((material) => variant.materials.includes(material))
}

export function scoreVariant(variant: ScorableVariant, criteria: ScoringCriteria): number {
  const heightCm = variant.compressedHeightCm
  const distanceCm = Math.abs(getRangeOffsetCm(heightCm, criteria.primaryTarget))
  let score = 100 - PRIMARY_PENALTY_PER_CM * distanceCm
  for (const target of criteria.secondaryTargets) {
    if (getRangeOffsetCm(heightCm, target) !== 0) score -= SECONDARY_MISS_PENALTY
  }
  if (variant.adjustable && criteria.prefersAdjustable) score += ADJUSTABLE_BONUS
  return clampValue(score, 0, 100)
}

/** The primary position's code is always first. */
export function listReasons(variant: ScorableVariant, criteria: ScoringCriteria): ReasonCode[] {
  const heightCm = variant.compressedHeightCm
  const reasons = [criteria.primaryTarget, ...criteria.secondaryTargets].map(
    (target): ReasonCode => `${getRangeRelation(heightCm, target)}:${target.position}`,
  )
  if (!variant.adjustable) return reasons
  if (criteria.prefersAdjustable) reasons.push("adjustablePreferred")
  if (getRangeOffsetCm(heightCm, criteria.primaryTarget) > 0) reasons.push("adjustableIntoRange")
  return reasons
}

/** An integer that reaches 100 only for a full score. */
export function getDisplayScore(score: number): number {
  return score < 100 ? Math.min(99, Math.round(score)) : 100
}
