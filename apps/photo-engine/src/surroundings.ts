import { clampValue } from "@loftline/fit-engine"

import { type AnalysisContext, runDetector } from "./detection"
import { mapToRegion, type Point, type Region, type Size } from "./geometry"
import { MODEL_INPUTS } from "./models"
import type { Box, Detection } from "./nonMaximumSuppression"
import type { Pose } from "./pose"
import { sampleTensor } from "./sampling"

/** A horizontal extent in image pixels. */
interface Span {
  left: number
  right: number
}

/** Two tiles of this fraction of the image width overlap by more than a distant face. */
const TILE_WIDTH_FRACTION = 0.55
/** Of the long side. A larger tile magnifies too little to add to the whole-frame pass. */
const MAX_SPLICED_TILE_FRACTION = 0.6
/** In head sizes: from a shoulder joint to beyond the outside of the arm. */
const SUBJECT_MARGIN = 0.6

export function getSubjectSpan(head: Box, { landmarks }: Pose, { width }: Size): Span {
  const { leftShoulder, rightShoulder, leftHip, rightHip } = landmarks
  const xValues = [head.center, leftShoulder, rightShoulder, leftHip, rightHip].map(({ x }) => x)
  const margin = SUBJECT_MARGIN * head.size
  return {
    left: clampValue(Math.min(...xValues) - margin, 0, width),
    right: clampValue(Math.max(...xValues) + margin, 0, width),
  }
}

/** Blackens `span` in a pose detector input that was sampled from `frame`. */
export function blankSpan(input: Float32Array, frame: Region, span: Span): void {
  const { size, minimum } = MODEL_INPUTS.poseDetector
  const getColumn = (x: number) => Math.round(mapToRegion(frame, { x, y: 0 }).x * size)
  const startColumn = getColumn(span.left)
  const endColumn = getColumn(span.right)
  for (let row = 0; row < size; row++) {
    input.fill(minimum, 3 * (row * size + startColumn), 3 * (row * size + endColumn))
  }
}

/**
 * Faces too small for the whole frame are far away, so they lie near the horizon, which is at
 * camera height: level with the subject's head or somewhat below it.
 */
export function getHorizonTiles(
  { width, height }: Size,
  head: Box | undefined,
  size = TILE_WIDTH_FRACTION * width,
): [Region, Region] {
  const y = head ? head.center.y + size / 4 : height / 2
  const createTile = (x: number) => ({ center: { x, y }, size, rotation: 0 })
  return [createTile(size / 2), createTile(width - size / 2)]
}

export function canSpliceTiles({ width, height }: Size, { left, right }: Span): boolean {
  return width - (right - left) <= MAX_SPLICED_TILE_FRACTION * Math.max(width, height)
}

/** Searches both sides of the subject in one inference, by cutting `span` out of the image. */
export async function detectFacesBeside(
  context: AnalysisContext,
  head: Box,
  span: Span,
): Promise<Detection[]> {
  const { image } = context
  const modelInput = MODEL_INPUTS.faceDetector
  const size = Math.max(TILE_WIDTH_FRACTION * image.width, image.width - (span.right - span.left))
  const [leftTile, rightTile] = getHorizonTiles(image, head, size)
  const input = sampleTensor(image, leftTile, modelInput)
  const rightInput = sampleTensor(image, rightTile, modelInput)
  const rowLength = 3 * modelInput.size
  const seamOffset = 3 * Math.round((span.left / size) * modelInput.size)
  for (let start = 0; start < input.length; start += rowLength) {
    input.set(rightInput.subarray(start + seamOffset, start + rowLength), start + seamOffset)
  }

  const restorePoint = ({ x, y }: Point) => ({ x: x > span.left ? x + image.width - size : x, y })
  return (await runDetector(context, "faceDetector", leftTile, input)).map((face) => ({
    ...face,
    center: restorePoint(face.center),
    keypoints: [restorePoint(face.keypoints[0]), restorePoint(face.keypoints[1])],
  }))
}
