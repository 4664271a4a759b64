import type { FaceMesh } from "./faceMesh"
import { getLetterboxRegion, getMidpoint, listGridPoints, type Point } from "./geometry"
import type { Box } from "./nonMaximumSuppression"
import type { Pose } from "./pose"
import { type PixelImage, readLumas } from "./sampling"
import { getMaskLogit } from "./silhouette"
import { getQuantile } from "./statistics"

/** Lumas run from 0 to 255. A value is NaN when its surface is not in the image. */
export interface SubjectLighting {
  /** 95th percentile. */
  faceHighlight: number
  /** 95th percentile across the eyes, whose whites show the exposure whatever the skin tone. */
  eyeHighlight: number
  /** 95th percentile over the head and torso, clothes included. */
  bodyHighlight: number
  backdropMedian: number
  /** The median log luma ratio of mirrored points: positive when the image's left is brighter. */
  imbalance: { face: number; torso: number; backdrop: number }
}

// Grids of about 1,000 samples give stable percentiles without visiting every pixel.
const FRAME_GRID_SIZE = 40
const SUBJECT_GRID_SIZE = 28
/** In head sizes: the face without hair, and the area from above the head to the waist. */
const INNER_FACE_SCALE = 0.7
const UPPER_BODY_SCALE = 5
/** A probability of 0.95, which excludes the mixed pixels along the outline. */
const CERTAIN_MASK_LOGIT = 3
/** Keeps the ratio of two nearly black pixels close to 1. */
const LUMA_FLOOR = 4

/** The 98th percentile of the whole image's luma. */
export function measureFrameHighlight(image: PixelImage): number {
  const { center, size } = getLetterboxRegion(image)
  return getQuantile(readLumas(image, listGridPoints(center, size, FRAME_GRID_SIZE)), 0.98)
}

export function measureImbalance(image: PixelImage, pointPairs: Point[][]): number {
  const logRatios = pointPairs.flatMap((pair) => {
    const [left, right] = readLumas(image, pair)
    if (left === undefined || right === undefined) return []
    return Math.log((left + LUMA_FLOOR) / (right + LUMA_FLOOR))
  })
  return getQuantile(logRatios, 0.5)
}

export function measureSubjectLighting(
  image: PixelImage,
  head: Box,
  { landmarks, silhouette }: Pose,
  faceMesh: FaceMesh | null,
): SubjectLighting {
  const isOnBody = (point: Point) => getMaskLogit(silhouette, point) > CERTAIN_MASK_LOGIT
  const isOnBackdrop = (point: Point) => getMaskLogit(silhouette, point) < -CERTAIN_MASK_LOGIT
  const neck = getMidpoint(landmarks.leftShoulder, landmarks.rightShoulder)
  const points = listGridPoints(neck, UPPER_BODY_SCALE * head.size, SUBJECT_GRID_SIZE)
  const bodyPoints = points.filter(isOnBody)
  const backdropPoints = points.filter(isOnBackdrop)
  const facePoints = listGridPoints(head.center, INNER_FACE_SCALE * head.size, SUBJECT_GRID_SIZE)
  const listMirroredPairs = (surfacePoints: Point[], isOnSurface: (point: Point) => boolean) =>
    surfacePoints.flatMap((point) => {
      const mirrored = { x: 2 * neck.x - point.x, y: point.y }
      return point.x < neck.x && isOnSurface(mirrored) ? [[point, mirrored]] : []
    })
  const torsoPoints = bodyPoints.filter(({ y }) => y > neck.y)
  return {
    faceHighlight: getQuantile(readLumas(image, facePoints.filter(isOnBody)), 0.95),
    eyeHighlight: getQuantile(readLumas(image, faceMesh?.eyePoints ?? []), 0.95),
    bodyHighlight: getQuantile(readLumas(image, bodyPoints), 0.95),
    backdropMedian: getQuantile(readLumas(image, backdropPoints), 0.5),
    imbalance: {
      face: measureImbalance(image, faceMesh?.skinPointPairs ?? []),
      torso: measureImbalance(image, listMirroredPairs(torsoPoints, isOnBody)),
      backdrop: measureImbalance(image, listMirroredPairs(backdropPoints, isOnBackdrop)),
    },
  }
}
