import {
  getDirection,
  getDistance,
  getMidpoint,
  isInsideImage,
  projectPoint,
  type Size,
  translatePoint,
  type Point,
} from "./geometry"
import type { Pose } from "./pose"
import { MIN_VISIBILITY } from "./posture"
import { findSilhouetteEdge } from "./silhouette"

export interface Stature {
  crownToFloorPx: number
  /** Hip height over stature, minus 0.5. It falls as the camera rises and tilts down. */
  hipHeightRatioOffset: number
}

export interface Outline {
  /** Where the line across the deltoids leaves the silhouette. */
  shoulderEdges: [Point, Point]
  /** `null` unless the image shows the body from crown to toes. */
  stature: Stature | null
}

/** The deltoids' depth below the shoulder joints, in joint distances; fitted on rendered bodies. */
const DELTOID_DEPTH = 0.15
/** In joint distances. A silhouette that the frame cuts off ends about this close to its edge. */
const FRAME_MARGIN = 0.03

type OutlinedPose = Pick<Pose, "landmarks" | "silhouette">

function measureStature(
  { landmarks, silhouette }: OutlinedPose,
  isInFrame: (point: Point) => boolean,
): Stature | null {
  const { leftAnkle, rightAnkle, leftToe, rightToe } = landmarks
  if (Math.min(leftAnkle.visibility, rightAnkle.visibility) < MIN_VISIBILITY) return null
  const earCenter = getMidpoint(landmarks.leftEar, landmarks.rightEar)
  const upward = getDirection(getMidpoint(leftAnkle, rightAnkle), earCenter)
  const crown = findSilhouetteEdge(silhouette, earCenter, upward)
  if (!crown || ![crown, leftToe, rightToe].every(isInFrame)) return null
  const floor = getMidpoint(leftToe, rightToe)
  const crownToFloorPx = projectPoint(crown, floor, upward)
  const hipToFloorPx = projectPoint(
    getMidpoint(landmarks.leftHip, landmarks.rightHip),
    floor,
    upward,
  )
  return { crownToFloorPx, hipHeightRatioOffset: hipToFloorPx / crownToFloorPx - 0.5 }
}

/** Returns `null` unless the outline of both shoulders is inside the image. */
export function measureOutline(pose: OutlinedPose, imageSize: Size): Outline | null {
  const { leftShoulder, rightShoulder } = pose.landmarks
  const jointDistance = getDistance(leftShoulder, rightShoulder)
  const isInFrame = (point: Point) => isInsideImage(point, imageSize, FRAME_MARGIN * jointDistance)
  const leftward = getDirection(rightShoulder, leftShoulder)
  const chest = translatePoint(
    getMidpoint(leftShoulder, rightShoulder),
    leftward + Math.PI / 2,
    DELTOID_DEPTH * jointDistance,
  )
  const leftEdge = findSilhouetteEdge(pose.silhouette, chest, leftward)
  const rightEdge = findSilhouetteEdge(pose.silhouette, chest, leftward + Math.PI)
  if (!leftEdge || !rightEdge || ![leftEdge, rightEdge].every(isInFrame)) return null
  return { shoulderEdges: [rightEdge, leftEdge], stature: measureStature(pose, isInFrame) }
}
