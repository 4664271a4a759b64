import type { PhotoAnalysis } from "./analysis"
import { estimateDimensions } from "./dimensions"
import { findFramingProblem, type PhotoView, type SubjectAnalysis } from "./framing"
import { MIN_VISIBILITY, PROFILE_YAW_DEGREES } from "./posture"
import { findLightingProblem, isBlurry, MIN_FRAME_HIGHLIGHT } from "./quality"

/** Each problem has its own tip, and is reported under one of five reasons. */
export const PROBLEM_REASONS = {
  noPerson: "noPerson",
  multiplePeople: "multiplePeople",
  blurry: "blurry",
  dark: "darkOrUneven",
  backlit: "darkOrUneven",
  sideLit: "darkOrUneven",
  tooClose: "landmarksMissing",
  tooFar: "landmarksMissing",
  outOfFrame: "landmarksMissing",
  faceHidden: "landmarksMissing",
  notFacingCamera: "landmarksMissing",
  notInProfile: "landmarksMissing",
  armsRaised: "landmarksMissing",
  handsOnHips: "landmarksMissing",
  implausibleDimensions: "landmarksMissing",
} as const

export type PhotoProblem = keyof typeof PROBLEM_REASONS
export type PhotoOutcome = "pass" | (typeof PROBLEM_REASONS)[PhotoProblem]

/** A product rule. */
const MIN_CONFIDENCE = 0.6
/** Below this, one pixel is more than 0.6 cm of the subject. */
const MIN_HEAD_SIZE_PX = 26

function findQualityProblem({ landmarks, posture, quality }: SubjectAnalysis) {
  // Quality is measured on the face. Hair is dark and smooth, and would give the wrong reason.
  const isFacingAway = posture.shoulderYawDegrees > PROFILE_YAW_DEGREES.max
  if (isFacingAway || landmarks.nose.visibility < MIN_VISIBILITY) return null
  const { frameHighlight, lighting } = quality
  const lightingProblem = lighting && findLightingProblem(frameHighlight, lighting)
  return lightingProblem ?? (isBlurry(quality) ? "blurry" : null)
}

/** The first problem that makes the photo unusable as `view`, or `null` when it passes. */
export function findPhotoProblem(
  analysis: PhotoAnalysis,
  view: PhotoView,
  heightCm: number,
): PhotoProblem | null {
  const {
    landmarks,
    posture,
    heads: [head],
  } = analysis
  if (analysis.peopleCount > 1) return "multiplePeople"
  if (analysis.quality.frameHighlight < MIN_FRAME_HIGHLIGHT) return "dark"
  // Strong blur hides a person from the detectors.
  if (!head) return isBlurry(analysis.quality) ? "blurry" : "noPerson"
  if (head.size < MIN_HEAD_SIZE_PX) return "tooFar"
  if (!landmarks || !posture) return "outOfFrame"
  const subject = { ...analysis, landmarks, posture }
  const problem = findQualityProblem(subject) ?? findFramingProblem(subject, head, view)
  if (problem) return problem
  if (analysis.confidence < MIN_CONFIDENCE) return "faceHidden"
  return view === "front" && !estimateDimensions(analysis, heightCm)
    ? "implausibleDimensions"
    : null
}

export function getPhotoOutcome(problem: PhotoProblem | null): PhotoOutcome {
  return problem ? PROBLEM_REASONS[problem] : "pass"
}
