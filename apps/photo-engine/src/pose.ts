import type { AnalysisContext } from "./detection"
import {
  getDirection,
  getDistance,
  isInsideImage,
  mapToImage,
  type Point,
  type Region,
} from "./geometry"
import { getOutputTensor, MODEL_INPUTS } from "./models"
import type { Detection } from "./nonMaximumSuppression"
import { sampleTensor } from "./sampling"
import { MASK_SIZE, type Silhouette } from "./silhouette"
import { applySigmoid } from "./statistics"

/** Indices in the BlazePose topology. Left and right are the subject's. */
const LANDMARK_INDICES = {
  nose: 0,
  leftEar: 7,
  rightEar: 8,
  leftShoulder: 11,
  rightShoulder: 12,
  leftElbow: 13,
  rightElbow: 14,
  leftWrist: 15,
  rightWrist: 16,
  leftHip: 23,
  rightHip: 24,
  leftKnee: 25,
  rightKnee: 26,
  leftAnkle: 27,
  rightAnkle: 28,
  leftToe: 31,
  rightToe: 32,
}

export type LandmarkName = keyof typeof LANDMARK_INDICES

export interface Landmark extends Point {
  /** From 0 to 1, and 0 outside the image. */
  visibility: number
}

export type Landmarks = Record<LandmarkName, Landmark>

/** In metres from the hip centre, with z pointing away from the camera. */
export interface WorldPoint extends Point {
  z: number
}

export interface Pose {
  /** The probability that the crop shows a person. */
  score: number
  landmarks: Landmarks
  worldLandmarks: Record<LandmarkName, WorldPoint>
  silhouette: Silhouette
}

// Tensor shapes, crop scale and refinement options of MediaPipe's pose_landmark graph.
const MODEL_LANDMARK_COUNT = 39
const VALUES_PER_LANDMARK = 5
const HEATMAP_SIZE = 64
const HEATMAP_WINDOW_RADIUS = 3
const MIN_HEATMAP_PEAK = 0.5
const CROP_SIZE_TO_BODY_RADIUS = 2.5

function mapLandmarks<T>(decodeLandmark: (index: number) => T): Record<LandmarkName, T> {
  const entries = Object.entries(LANDMARK_INDICES).map(([name, index]) => [
    name,
    decodeLandmark(index),
  ])
  return Object.fromEntries(entries)
}

/** The upright crop around a detected body. */
export function getPoseRegion({ keypoints: [hipCenter, circlePoint] }: Detection): Region {
  return {
    center: hipCenter,
    size: CROP_SIZE_TO_BODY_RADIUS * getDistance(hipCenter, circlePoint),
    rotation: getDirection(hipCenter, circlePoint) + Math.PI / 2,
  }
}

/** Moves `point`, in crop coordinates, to the centroid of the heatmap window around it. */
export function refineLandmark(heatmap: Float32Array, landmarkIndex: number, point: Point): Point {
  const getWindow = (coordinate: number) => {
    const cell = Math.floor(coordinate * HEATMAP_SIZE)
    return {
      first: Math.max(0, cell - HEATMAP_WINDOW_RADIUS),
      last: Math.min(HEATMAP_SIZE - 1, cell + HEATMAP_WINDOW_RADIUS),
    }
  }
  const rows = getWindow(point.y)
  const columns = getWindow(point.x)
  const sum = { x: 0, y: 0, weight: 0 }
  let peak = 0
  for (let row = rows.first; row <= rows.last; row++) {
    for (let column = columns.first; column <= columns.last; column++) {
      const cellOffset = (row * HEATMAP_SIZE + column) * MODEL_LANDMARK_COUNT
      const weight = applySigmoid(heatmap[cellOffset + landmarkIndex]!)
      peak = Math.max(peak, weight)
      sum.x += column * weight
      sum.y += row * weight
      sum.weight += weight
    }
  }
  if (peak < MIN_HEATMAP_PEAK) return point
  return { x: sum.x / sum.weight / HEATMAP_SIZE, y: sum.y / sum.weight / HEATMAP_SIZE }
}

export async function estimatePose(
  { image, runModel }: AnalysisContext,
  region: Region,
): Promise<Pose> {
  const modelInput = MODEL_INPUTS.poseLandmarks
  const outputs = await runModel("poseLandmarks", sampleTensor(image, region, modelInput))
  const values = getOutputTensor(outputs, MODEL_LANDMARK_COUNT * VALUES_PER_LANDMARK)
  const worldValues = getOutputTensor(outputs, MODEL_LANDMARK_COUNT * 3)
  const heatmap = getOutputTensor(outputs, HEATMAP_SIZE ** 2 * MODEL_LANDMARK_COUNT)
  return {
    score: getOutputTensor(outputs, 1)[0]!,
    landmarks: mapLandmarks((index) => {
      const start = index * VALUES_PER_LANDMARK
      const cropPoint = {
        x: values[start]! / modelInput.size,
        y: values[start + 1]! / modelInput.size,
      }
      const point = mapToImage(region, refineLandmark(heatmap, index, cropPoint))
      // The model reports a high visibility even for a landmark beyond the image bounds.
      const visibility = isInsideImage(point, image) ? applySigmoid(values[start + 3]!) : 0
      return { ...point, visibility }
    }),
    worldLandmarks: mapLandmarks((index) => ({
      x: worldValues[3 * index]!,
      y: worldValues[3 * index + 1]!,
      z: worldValues[3 * index + 2]!,
    })),
    silhouette: { region, logits: getOutputTensor(outputs, MASK_SIZE ** 2) },
  }
}
