import type { SubjectLighting } from "./lighting"

export interface PhotoQuality {
  /** The 98th percentile of the image's luma, from 0 to 255. */
  frameHighlight: number
  /** Of the subject's face, or of the frame when nobody was found. See `computeSharpness`. */
  sharpness: number | null
  lighting: SubjectLighting | null
}

/** Below this the detectors cannot be trusted to find anyone. */
export const MIN_FRAME_HIGHLIGHT = 80
/** Nearly three stops under white. */
const MIN_SCENE_HIGHLIGHT = 105
/** Under half of the 73 that evenly lit, rendered dark skin reaches. */
const MIN_FACE_HIGHLIGHT = 32
/** The brightest of skin, eye whites and clothes; at least 73 for dark skin in dark clothes. */
const MIN_SUBJECT_HIGHLIGHT = 60
/** That subject against pure white gives 73 / 255 = 0.286. */
const MIN_SUBJECT_TO_BACKDROP_RATIO = 0.28
/** Studio portraits reach a ratio of 1.6 on one surface, but only 1.3 on a second. */
const MAX_SHARED_IMBALANCE = Math.log(1.5)
const MAX_FACE_IMBALANCE = Math.log(3)
/** Noise-free blurred copies score up to 1.61, and the softest usable photo about 1.9. */
const MIN_SHARPNESS = 1.65

export function isBlurry({ sharpness }: PhotoQuality): boolean {
  return sharpness !== null && sharpness > 0 && sharpness < MIN_SHARPNESS
}

export function findLightingProblem(
  frameHighlight: number,
  { faceHighlight, eyeHighlight, bodyHighlight, backdropMedian, imbalance }: SubjectLighting,
) {
  const subjectHighlight = Math.max(faceHighlight, eyeHighlight || 0, bodyHighlight)
  if (subjectHighlight < MIN_SUBJECT_TO_BACKDROP_RATIO * backdropMedian) return "backlit"
  if (Math.max(frameHighlight, faceHighlight) < MIN_SCENE_HIGHLIGHT) return "dark"
  if (faceHighlight < MIN_FACE_HIGHLIGHT || subjectHighlight < MIN_SUBJECT_HIGHLIGHT) return "dark"
  // A shadow darkens the same side of several surfaces; hair, a pattern or furniture darkens one.
  const hasSharedShadow = [1, -1].some(
    (sign) =>
      Object.values(imbalance).filter((value) => sign * value > MAX_SHARED_IMBALANCE).length > 1,
  )
  return hasSharedShadow || Math.abs(imbalance.face) > MAX_FACE_IMBALANCE ? "sideLit" : null
}
