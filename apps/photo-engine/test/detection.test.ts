import { expect, test } from "vitest"

import { createImage } from "./builders"
import {
  countAnchors,
  FACE_ANCHOR_LAYERS,
  getAnchorCenter,
  POSE_ANCHOR_LAYERS,
} from "../src/anchors"
import { runDetector } from "../src/detection"
import { computeIou, mergeOverlappingDetections } from "../src/nonMaximumSuppression"

function createDetection(x, score, size = 10) {
  const center = { x, y: 0 }
  return { center, size, score, keypoints: [center, center] }
}

test("anchors match the models' output lengths and run row by row through each layer", () => {
  expect([POSE_ANCHOR_LAYERS, FACE_ANCHOR_LAYERS].map(countAnchors)).toEqual([2254, 2304])
  expect(getAnchorCenter(POSE_ANCHOR_LAYERS, 3)).toEqual({ x: 1.5 / 28, y: 0.5 / 28 })
  expect(getAnchorCenter(POSE_ANCHOR_LAYERS, 1568)).toEqual({ x: 0.5 / 14, y: 0.5 / 14 })
  expect(getAnchorCenter(POSE_ANCHOR_LAYERS, 2253)).toEqual({ x: 6.5 / 7, y: 6.5 / 7 })
  expect(() => getAnchorCenter(POSE_ANCHOR_LAYERS, 2254)).toThrow("anchorIndex=2254")
})

test.each([
  [5, 10, 1 / 3],
  [1, 5, 0.25],
  [11, 10, 0],
])("a box at x=%d of size %d has IoU %d with a box of size 10", (x, size, expectedIou) => {
  expect(computeIou(createDetection(0, 1), createDetection(x, 1, size))).toBeCloseTo(expectedIou)
})

test("overlapping detections merge to their weighted mean, best first", () => {
  const detections = [createDetection(50, 0.5), createDetection(4, 0.25), createDetection(0, 0.75)]
  expect(mergeOverlappingDetections(detections)).toEqual([
    createDetection(1, 0.75),
    createDetection(50, 0.5),
  ])
})

test("detector output is decoded to image pixels", async () => {
  const anchorIndex = 48 * 10 + 20
  const logits = new Float32Array(2304).fill(-9).fill(0, anchorIndex, anchorIndex + 1)
  const values = new Float32Array(2304 * 16)
  values.set([2, -2, 30, 30, -6, -4, 6, -4], 16 * anchorIndex)
  const context = {
    image: createImage(4, 4, () => [0, 0, 0]),
    runModel: async () => [logits, values],
  }
  const region = { center: { x: 192, y: 192 }, size: 384, rotation: 0 }
  const createPoint = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) })
  expect(await runDetector(context, "faceDetector", region)).toEqual([
    {
      score: 0.5,
      center: createPoint(168, 80),
      size: 60,
      keypoints: [createPoint(152, 76), createPoint(176, 76)],
    },
  ])
})
