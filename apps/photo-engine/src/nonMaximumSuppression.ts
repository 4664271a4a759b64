import type { Point } from "./geometry"

/** An axis-aligned square. */
export interface Box {
  center: Point
  size: number
}

export interface Detection extends Box {
  score: number
  /** Pose: the hip centre and a point on the circle around the body. Face: right and left eye. */
  keypoints: [Point, Point]
}

/** min_suppression_threshold of both MediaPipe detector graphs. */
const SUPPRESSION_IOU = 0.3

export function computeIou(first: Box, second: Box): number {
  const getOverlap = (axis: keyof Point) => {
    const gap = Math.abs(first.center[axis] - second.center[axis])
    return Math.max(0, Math.min(first.size, second.size, (first.size + second.size) / 2 - gap))
  }
  const intersection = getOverlap("x") * getOverlap("y")
  return intersection / (first.size ** 2 + second.size ** 2 - intersection)
}

function averageDetections(cluster: Detection[], score: number): Detection {
  const totalScore = cluster.reduce((sum, detection) => sum + detection.score, 0)
  const averageValue = (getValue: (detection: Detection) => number) =>
    cluster.reduce((sum, detection) => sum + getValue(detection) * detection.score, 0) / totalScore
  const averagePoint = (getPoint: (detection: Detection) => Point) => ({
    x: averageValue((detection) => getPoint(detection).x),
    y: averageValue((detection) => getPoint(detection).y),
  })
  return {
    score,
    center: averagePoint(({ center }) => center),
    size: averageValue(({ size }) => size),
    keypoints: [
      averagePoint(({ keypoints }) => keypoints[0]),
      averagePoint(({ keypoints }) => keypoints[1]),
    ],
  }
}

/** Weighted NMS: each cluster becomes its score-weighted mean. The best score comes first. */
export function mergeOverlappingDetections(detections: Detection[]): Detection[] {
  const clusters: [Detection, ...Detection[]][] = []
  for (const detection of [...detections].sort((left, right) => right.score - left.score)) {
    const cluster = clusters.find(([best]) => computeIou(best, detection) > SUPPRESSION_IOU)
    if (cluster) cluster.push(detection)
    else clusters.push([detection])
  }
  return clusters.map((cluster) => averageDetections(cluster, cluster[0].score))
}
