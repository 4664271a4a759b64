import type { PhotoAnalysis } from "./analysis"
import { isInsideImage, type Size } from "./geometry"
import type { Box } from "./nonMaximumSuppression"
import type { LandmarkName, Landmarks } from "./pose"
import { type ArmPosture, MIN_VISIBILITY, type Posture, PROFILE_YAW_DEGREES } from "./posture"

/** The analysis of a photo with exactly one body. */
export type SubjectAnalysis = PhotoAnalysis & { landmarks: Landmarks; posture: Posture }

/** Renders that face the camera exactly measure up to 16. */
const MAX_FRONT_SHOULDER_YAW_DEGREES = 20
/** Beyond this the far ear is hidden, although the pose model still reports it as visible. */
const MAX_FRONT_FACE_YAW_DEGREES = 30
/** Hanging and folded arms measure up to 26. Further out, the upper arm widens the outline. */
const MAX_ARM_ABDUCTION_DEGREES = 28
/** Of the long side: a 16 cm face within 75 cm of a phone camera's 70 degree field of view. */
const CLOSE_UP_HEAD_FRACTION = 0.15
/** In head sizes. The pose model tends to place an unseen elbow just inside the frame. */
const MIN_ELBOW_CLEARANCE = 0.45

function areVisible(landmarks: Landmarks, names: LandmarkName[]): boolean {
  return names.every((name) => landmarks[name].visibility >= MIN_VISIBILITY)
}

/** A large face may be a cropped portrait, but a photo from arm's length ends above the elbows. */
function isArmLengthPhoto(
  landmarks: Landmarks,
  headSize: number,
  { width, height }: Size,
): boolean {
  const elbowClearance = height - Math.max(landmarks.leftElbow.y, landmarks.rightElbow.y)
  return (
    headSize > CLOSE_UP_HEAD_FRACTION * Math.max(width, height) &&
    elbowClearance < MIN_ELBOW_CLEARANCE * headSize
  )
}

/** The elbow is out to the side, and the forearm points down and inward. */
function isHandOnHip({ abductionDegrees, forearmDegrees }: ArmPosture): boolean {
  return abductionDegrees > 0 && forearmDegrees < 0 && forearmDegrees > -90
}

function findFrontProblem({ landmarks, posture, outline, face }: SubjectAnalysis) {
  if (!areVisible(landmarks, ["nose", "leftEar", "rightEar", "leftShoulder", "rightShoulder"]))
    return "outOfFrame"
  if (posture.shoulderYawDegrees > MAX_FRONT_SHOULDER_YAW_DEGREES) return "notFacingCamera"
  if (!outline) return "outOfFrame"
  const spreadArms = posture.arms.filter(
    (arm) => Math.abs(arm.abductionDegrees) > MAX_ARM_ABDUCTION_DEGREES,
  )
  if (spreadArms.length > 0) return spreadArms.some(isHandOnHip) ? "handsOnHips" : "armsRaised"
  if (!face) return "faceHidden"
  return face.yawDegrees > MAX_FRONT_FACE_YAW_DEGREES ? "notFacingCamera" : null
}

function findSideProblem({
  landmarks,
  posture: { shoulderYawDegrees, nearSide },
}: SubjectAnalysis) {
  if (shoulderYawDegrees < PROFILE_YAW_DEGREES.min || shoulderYawDegrees > PROFILE_YAW_DEGREES.max)
    return "notInProfile"
  return areVisible(landmarks, ["nose", `${nearSide}Ear`, `${nearSide}Shoulder`])
    ? null
    : "outOfFrame"
}

export const PHOTO_VIEWS = ["front", "side"] as const
export type PhotoView = (typeof PHOTO_VIEWS)[number]

export function findFramingProblem(analysis: SubjectAnalysis, head: Box, view: PhotoView) {
  if (isArmLengthPhoto(analysis.landmarks, head.size, analysis.imageSize)) return "tooClose"
  // The pose model places the landmarks of a cropped face inside the frame.
  if (!isInsideImage(head.center, analysis.imageSize, head.size / 2)) return "outOfFrame"
  return view === "front" ? findFrontProblem(analysis) : findSideProblem(analysis)
}
