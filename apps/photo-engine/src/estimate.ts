import {
  type Assessment,
  computeTargets,
  getTarget,
  type PhotoMeasures,
  type Target,
} from "@loftline/fit-engine"

import type { PhotoAnalysis } from "./analysis"
import { estimateDimensions } from "./dimensions"

/** Photo values that the user has not yet accepted. */
export type PhotoEstimate = Omit<PhotoMeasures, "acceptedAt">

/** Takes two passing photos. The side view contributes only its confidence. */
export function combinePhotoAnalyses(
  front: PhotoAnalysis,
  side: PhotoAnalysis,
  heightCm: number,
): PhotoEstimate | null {
  const dimensions = estimateDimensions(front, heightCm)
  if (!dimensions) return null
  const { shoulderBreadthCm, headWidthCm } = dimensions
  return { shoulderBreadthCm, headWidthCm, confidence: Math.min(front.confidence, side.confidence) }
}

/** The side target that `assessment` would have with `estimate`, or without photos for `null`. */
export function previewSideTarget(assessment: Assessment, estimate: PhotoEstimate | null): Target {
  const photoMeasures = estimate && { ...estimate, acceptedAt: assessment.createdAt }
  return getTarget(computeTargets({ ...assessment, positions: ["side"], photoMeasures }), "side")
}
