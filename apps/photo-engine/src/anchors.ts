import type { Point } from "./geometry"

/** One output grid of a single-shot detector. Anchors lie at cell centres and have unit size. */
export interface AnchorLayer {
  gridSize: number
  anchorsPerCell: number
}

/** MediaPipe pose_detection: strides 8, 16, 32, 32 and 32 on a 224-pixel input. */
export const POSE_ANCHOR_LAYERS: AnchorLayer[] = [
  { gridSize: 28, anchorsPerCell: 2 },
  { gridSize: 14, anchorsPerCell: 2 },
  { gridSize: 7, anchorsPerCell: 6 },
]

/** MediaPipe face_detection_full_range: stride 4 on a 192-pixel input. */
export const FACE_ANCHOR_LAYERS: AnchorLayer[] = [{ gridSize: 48, anchorsPerCell: 1 }]

export function countAnchors(layers: AnchorLayer[]): number {
  return layers.reduce((sum, layer) => sum + layer.gridSize ** 2 * layer.anchorsPerCell, 0)
}

/** The centre of anchor `anchorIndex`, from 0 to 1 on each axis. */
export function getAnchorCenter(layers: AnchorLayer[], anchorIndex: number): Point {
  let layerOffset = anchorIndex
  for (const layer of layers) {
    const { gridSize, anchorsPerCell } = layer
    const cellIndex = Math.floor(layerOffset / anchorsPerCell)
    if (cellIndex < gridSize ** 2) {
      return {
        x: ((cellIndex % gridSize) + 0.5) / gridSize,
        y: (Math.floor(cellIndex / gridSize) + 0.5) / gridSize,
      }
    }
    layerOffset -= countAnchors([layer])
  }
  throw new RangeError(`anchorIndex=${anchorIndex} exceeds the ${countAnchors(layers)} anchors`)
}
