import { expect, test } from "vitest"

import { createSampleAnalysis } from "../dev/sampleAnalysis"
import { combinePhotoAnalyses, estimateDimensions } from "../src"

// The sample has a 320 px outline, an 88 px face and a 1000 px stature.
test("a whole body is scaled by height and shrunk halfway to the height's prediction", () => {
  expect(estimateDimensions(createSampleAnalysis("front"), 175)).toEqual({
    rawShoulderBreadthCm: expect.closeTo(46.55),
    shoulderBreadthCm: expect.closeTo(44.71),
    rawHeadWidthCm: expect.closeTo(15.03),
    headWidthCm: expect.closeTo(15.17),
  })
})

test("an upper body is scaled by the face", () => {
  const analysis = createSampleAnalysis("front")
  analysis.outline.stature = null
  expect(estimateDimensions(analysis, 175)).toMatchObject({
    rawShoulderBreadthCm: expect.closeTo(47.67),
    headWidthCm: expect.closeTo(15.315),
  })
})

test("the camera pitch correction stops at the end of its fitted range", () => {
  const breadthsCm = [0.05, 0.1, 0.3].map((offset) => {
    const analysis = createSampleAnalysis("front")
    analysis.outline.stature.hipHeightRatioOffset = offset
    return estimateDimensions(analysis, 175).rawShoulderBreadthCm
  })
  expect(breadthsCm).toEqual([49.08, 51.76, 51.76].map((value) => expect.closeTo(value)))
})

test.each([55, 135])("a face of %d px is not a plausible head", (widthPx) => {
  expect(
    estimateDimensions({ ...createSampleAnalysis("front"), face: { widthPx } }, 175),
  ).toBeNull()
})

test("a pair has the lower confidence, and holds no landmarks", () => {
  expect(
    combinePhotoAnalyses(createSampleAnalysis("front"), createSampleAnalysis("side"), 175),
  ).toEqual({
    shoulderBreadthCm: expect.closeTo(44.71),
    headWidthCm: expect.closeTo(15.17),
    confidence: 0.85,
  })
})
