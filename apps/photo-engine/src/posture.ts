import { convertToDegrees, getDirection, type Point, projectPoint } from "./geometry"
import type { Landmarks, Pose } from "./pose"

/** As seen from the front. */
export interface ArmPosture {
  /** The upper arm's angle: 0 hanging, 90 straight out to the side, negative across the body. */
  abductionDegrees: number
  /** The same angle for the forearm. */
  forearmDegrees: number
}

export interface Posture {
  /** 0 facing the camera, 90 in profile and 180 facing away. */
  shoulderYawDegrees: number
  /** The side of the body that is closer to the camera. */
  nearSide: "left" | "right"
  /** The arms whose elbow is visible. */
  arms: ArmPosture[]
}

/** The visibility at which MediaPipe draws a landmark. */
export const MIN_VISIBILITY = 0.5
/** A true profile measures 77 to 90; three-quarter views stay under 60. */
export const PROFILE_YAW_DEGREES = { min: 60, max: 120 }

function measureArm(landmarks: Landmarks, side: "left" | "right"): ArmPosture {
  const shoulder = landmarks[`${side}Shoulder`]
  const elbow = landmarks[`${side}Elbow`]
  const wrist = landmarks[`${side}Wrist`]
  const leftward = getDirection(landmarks.rightShoulder, landmarks.leftShoulder)
  const outward = side === "left" ? leftward : leftward + Math.PI
  const downward = leftward + Math.PI / 2
  const getLimbDegrees = (start: Point, end: Point) =>
    convertToDegrees(
      Math.atan2(projectPoint(end, start, outward), projectPoint(end, start, downward)),
    )
  return {
    abductionDegrees: getLimbDegrees(shoulder, elbow),
    forearmDegrees: getLimbDegrees(elbow, wrist),
  }
}

export function measurePosture({
  landmarks,
  worldLandmarks,
}: Pick<Pose, "landmarks" | "worldLandmarks">): Posture {
  const { leftShoulder, rightShoulder } = worldLandmarks
  const yaw = Math.atan2(leftShoulder.z - rightShoulder.z, leftShoulder.x - rightShoulder.x)
  return {
    shoulderYawDegrees: Math.abs(convertToDegrees(yaw)),
    nearSide: leftShoulder.z < rightShoulder.z ? "left" : "right",
    arms: (["left", "right"] as const)
      .filter((side) => landmarks[`${side}Elbow`].visibility >= MIN_VISIBILITY)
      .map((side) => measureArm(landmarks, side)),
  }
}
