import { expect, test } from "vitest"

import { createImage, createSilhouette } from "./builders"
import { createSampleAnalysis } from "../dev/sampleAnalysis"
import { measureFrameHighlight, measureSubjectLighting } from "../src/lighting"
import { findLightingProblem } from "../src/quality"
import { computeSharpness } from "../src/sharpness"

const createPatch = (getLuma) =>
  new Float32Array(32 * 32).map((_, index) => getLuma(index % 32, index >> 5))

test("sharpness runs from 1 for a gradient to 8 for edges, at any contrast", () => {
  expect(
    computeSharpness(
      createPatch((x, y) => x + 3 * y),
      32,
    ),
  ).toBeCloseTo(1)
  for (const contrast of [10, 250]) {
    const square = createPatch((x, y) =>
      Math.max(Math.abs(x - 16), Math.abs(y - 16)) < 7 ? contrast : 0,
    )
    expect(computeSharpness(square, 32)).toBeCloseTo(8)
  }
  expect(
    computeSharpness(
      createPatch(() => 128),
      32,
    ),
  ).toBe(0)
})

test.each([
  ["dark skin and clothes against a white wall", [75, 75], [255, 255], null],
  ["a dark door on one side", [150, 150], [60, 200], null],
  ["a two-tone top", [60, 150], [200, 200], null],
  ["a shadow over half of the scene", [60, 150], [80, 200], "sideLit"],
  ["a silhouette", [55, 55], [250, 250], "backlit"],
  ["a dim room", [70, 70], [90, 90], "dark"],
])("the lighting problem of %s", (_, bodyLumas, backdropLumas, expectedProblem) => {
  const { landmarks, heads } = createSampleAnalysis("front")
  const silhouette = createSilhouette({ left: 380, right: 580, top: 0, bottom: 1280 })
  const row = new Uint32Array(
    createImage(960, 1, (x) =>
      Array(3).fill((Math.abs(x - 480) < 100 ? bodyLumas : backdropLumas)[x < 480 ? 0 : 1]),
    ).buffer,
  )
  const { buffer } = new Uint32Array(960 * 600).map((_pixel, index) => row[index % 960])
  const image = { buffer, width: 960, height: 600, channelOrder: "RGBA" }
  const lighting = measureSubjectLighting(image, heads[0], { landmarks, silhouette }, null)
  expect(findLightingProblem(measureFrameHighlight(image), lighting)).toBe(expectedProblem)
})

test("bright eye whites show that very dark skin is well lit", () => {
  const lighting = {
    ...createSampleAnalysis("front").quality.lighting,
    faceHighlight: 45,
    bodyHighlight: 45,
  }
  expect(findLightingProblem(220, { ...lighting, eyeHighlight: 120 })).toBeNull()
  expect(findLightingProblem(220, { ...lighting, eyeHighlight: 45 })).toBe("backlit")
})
