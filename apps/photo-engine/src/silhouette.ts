import { mapToRegion, type Point, type Region, translatePoint } from "./geometry"

/** Side of the pose landmark model's segmentation output. */
export const MASK_SIZE = 256

/** Segmentation logits over `region`: positive on the person. */
export interface Silhouette {
  region: Region
  logits: Float32Array
}

const BACKGROUND_LOGIT = -20

/** The bilinearly interpolated logit at an image point. */
export function getMaskLogit({ region, logits }: Silhouette, point: Point): number {
  const regionPoint = mapToRegion(region, point)
  const x = regionPoint.x * MASK_SIZE - 0.5
  const y = regionPoint.y * MASK_SIZE - 0.5
  if (!(x >= 0 && y >= 0 && x < MASK_SIZE - 1 && y < MASK_SIZE - 1)) return BACKGROUND_LOGIT
  const interpolateRow = (offset: number) =>
    logits[offset]! + (logits[offset + 1]! - logits[offset]!) * (x % 1)
  const offset = Math.floor(y) * MASK_SIZE + Math.floor(x)
  return interpolateRow(offset) * (1 - (y % 1)) + interpolateRow(offset + MASK_SIZE) * (y % 1)
}

/** The sub-pixel point where a ray leaves the person, or `null` if `origin` is not on the person. */
export function findSilhouetteEdge(
  silhouette: Silhouette,
  origin: Point,
  direction: number,
): Point | null {
  const step = silhouette.region.size / MASK_SIZE
  let previousLogit = getMaskLogit(silhouette, origin)
  for (let stepCount = 1; previousLogit > 0; stepCount++) {
    const logit = getMaskLogit(silhouette, translatePoint(origin, direction, stepCount * step))
    if (logit <= 0) {
      return translatePoint(origin, direction, (stepCount + logit / (previousLogit - logit)) * step)
    }
    previousLogit = logit
  }
  return null
}
