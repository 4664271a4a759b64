import { expect, test } from "vitest"

import { createSilhouette } from "./builders"
import { createSampleAnalysis } from "../dev/sampleAnalysis"
import { measureOutline } from "../src/outline"
import { getPoseRegion, refineLandmark } from "../src/pose"
import { measurePosture } from "../src/posture"

const { landmarks, imageSize } = createSampleAnalysis("front")
const pose = {
  landmarks,
  silhouette: createSilhouette({ left: 331, right: 633, top: 140, bottom: 1150 }),
}

test("the pose crop is centred on the hips and turned upright", () => {
  const keypoints = [
    { x: 100, y: 100 },
    { x: 140, y: 100 },
  ]
  expect(getPoseRegion({ keypoints })).toEqual({
    center: keypoints[0],
    size: 100,
    rotation: Math.PI / 2,
  })
})

test("a landmark moves only to a nearby peak in its own heatmap channel", () => {
  const heatmap = new Float32Array(64 * 64 * 39).fill(-30)
  heatmap[(34 * 64 + 30) * 39 + 11] = 5
  const center = { x: 0.5, y: 0.5 }
  expect(refineLandmark(heatmap, 11, center)).toEqual({
    x: expect.closeTo(30 / 64),
    y: expect.closeTo(34 / 64),
  })
  expect(refineLandmark(heatmap, 12, center)).toEqual(center)
  expect(refineLandmark(heatmap, 11, { x: 0.5, y: 1.4 })).toEqual({ x: 0.5, y: 1.4 })
})

test("posture gives the yaw, the near side and the angles of each visible arm", () => {
  const { x, y } = landmarks.rightShoulder
  const posture = measurePosture({
    landmarks: {
      ...landmarks,
      leftElbow: { ...landmarks.leftElbow, visibility: 0 },
      rightElbow: { x: x - 100, y: y + 100, visibility: 1 },
      rightWrist: { x, y: y + 200, visibility: 1 },
    },
    worldLandmarks: { leftShoulder: { x: 0.1, z: 0.1 }, rightShoulder: { x: -0.1, z: -0.1 } },
  })
  expect(posture).toEqual({
    shoulderYawDegrees: 45,
    nearSide: "right",
    arms: [{ abductionDegrees: expect.closeTo(45), forearmDegrees: expect.closeTo(-45) }],
  })
})

test("the outline is located more finely than a mask cell", () => {
  const { shoulderEdges, stature } = measureOutline(pose, imageSize)
  expect(shoulderEdges.map(({ x }) => x)).toEqual([expect.closeTo(331), expect.closeTo(633)])
  expect(stature).toEqual({
    crownToFloorPx: expect.closeTo(1000),
    hipHeightRatioOffset: expect.closeTo(0.01, 4),
  })
})

test("cropped feet remove the stature, and a cropped shoulder removes the outline", () => {
  expect(measureOutline(pose, { width: 960, height: 1100 }).stature).toBeNull()
  expect(measureOutline(pose, { width: 635, height: 1280 })).toBeNull()
})
