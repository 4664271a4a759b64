import type { AnalysisContext } from "./detection"
import {
  convertToDegrees,
  getDirection,
  getMidpoint,
  mapToImage,
  type Point,
  type Region,
} from "./geometry"
import { getOutputTensor, MODEL_INPUTS } from "./models"
import type { Detection } from "./nonMaximumSuppression"
import { sampleTensor } from "./sampling"

export interface FaceMesh {
  /** Temple to temple in three dimensions, so that a slightly turned head measures the same. */
  widthPx: number
  /** 0 when the face points at the camera. */
  yawDegrees: number
  /** Mirrored points on the cheeks and forehead: the subject's right, then left. */
  skinPointPairs: [Point, Point][]
  /** Midway between the eyelids. */
  eyePoints: Point[]
}

// The crop scale of MediaPipe's face_landmark graph, and vertices of its canonical face model.
const CROP_SCALE = 1.5
const VERTEX_COUNT = 468
const RIGHT_TEMPLE = 127
const LEFT_TEMPLE = 356
const SKIN_VERTEX_PAIRS = [
  [50, 280],
  [101, 330],
  [118, 347],
  [205, 425],
  [207, 427],
  [69, 299],
  [211, 431],
] as const
const UPPER_EYELID_VERTICES = [246, 161, 160, 158, 157, 173, 466, 388, 387, 385, 384, 398]
const LOWER_EYELID_VERTICES = [7, 163, 144, 153, 154, 155, 249, 390, 373, 380, 381, 382]

/** The square around a detected face, turned so that the eyes are level. */
function getFaceRegion({ center, size, keypoints }: Detection): Region {
  return { center, size: CROP_SCALE * size, rotation: getDirection(...keypoints) }
}

/** Returns `null` when the model finds no face in the crop. */
export async function estimateFaceMesh(
  { image, runModel }: AnalysisContext,
  face: Detection,
): Promise<FaceMesh | null> {
  const modelInput = MODEL_INPUTS.faceLandmarks
  const region = getFaceRegion(face)
  const outputs = await runModel("faceLandmarks", sampleTensor(image, region, modelInput))
  if (!(getOutputTensor(outputs, 1)[0]! > 0)) return null
  const values = getOutputTensor(outputs, 3 * VERTEX_COUNT)
  const getCoordinate = (vertex: number, axis: number) =>
    values[3 * vertex + axis]! / modelInput.size
  const getPoint = (vertex: number) =>
    mapToImage(region, { x: getCoordinate(vertex, 0), y: getCoordinate(vertex, 1) })
  const getTempleSpan = (axis: number) =>
    getCoordinate(LEFT_TEMPLE, axis) - getCoordinate(RIGHT_TEMPLE, axis)
  const planarSpan = Math.hypot(getTempleSpan(0), getTempleSpan(1))
  const depthSpan = Math.abs(getTempleSpan(2))
  return {
    widthPx: Math.hypot(planarSpan, depthSpan) * region.size,
    yawDegrees: convertToDegrees(Math.atan2(depthSpan, planarSpan)),
    skinPointPairs: SKIN_VERTEX_PAIRS.map(([right, left]) => [getPoint(right), getPoint(left)]),
    eyePoints: UPPER_EYELID_VERTICES.map((vertex, index) =>
      getMidpoint(getPoint(vertex), getPoint(LOWER_EYELID_VERTICES[index]!)),
    ),
  }
}
