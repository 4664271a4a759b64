import { getSortKey } from "./math"
import { isAssessmentPaused } from "./safety"
import {
  createScoringCriteria,
  isVariantExcluded,
  listReasons,
  type ScorableVariant,
  scoreVariant,
} from "./scoring"
import type { Assessment, Match } from "./types"

export interface ScorableModel {
  name: string
  variants: readonly ScorableVariant[]
}

interface Candidate {
  variant: ScorableVariant
  score: number
  scoreKey: number
  nameKey: string
}

// `localeCompare` differs between Hermes, V8 and JavaScriptCore.
function compareCodeUnits(left: string, right: string): number {
  if (left === right) return 0
  return left < right ? -1 : 1
}

function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    right.scoreKey - left.scoreKey ||
    compareCodeUnits(left.nameKey, right.nameKey) ||
    compareCodeUnits(left.variant.id, right.variant.id)
  )
}

/** Returns the best `limit` matches in rank order, or none for a paused assessment. */
export function rankCatalog(
  assessment: Assessment,
  catalog: readonly ScorableModel[],
  limit = Infinity,
): Match[] {
  if (isAssessmentPaused(assessment)) return []
  const criteria = createScoringCriteria(assessment)
  let candidates: Candidate[] = []
  let cutoff: Candidate | undefined

  // Truncating whenever the buffer doubles selects the top `limit` in O(n log limit).
  function truncateCandidates() {
    candidates = candidates.sort(compareCandidates).slice(0, limit)
    cutoff = candidates[limit - 1]
  }

  for (const model of catalog) {
    const nameKey = model.name.toLowerCase()
    for (const variant of model.variants) {
      if (isVariantExcluded(variant, assessment)) continue
      const score = scoreVariant(variant, criteria)
      const candidate = { variant, score, scoreKey: getSortKey(score), nameKey }
      if (cutoff && compareCandidates(candidate, cutoff) > 0) continue
      if (candidates.push(candidate) >= 2 * limit) truncateCandidates()
    }
  }
  truncateCandidates()

  return candidates.map(({ variant, score }) => ({
    variantId: variant.id,
    score,
    reasons: listReasons(variant, criteria),
  }))
}
