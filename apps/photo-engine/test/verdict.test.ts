import { expect, test } from "vitest"

import { createSampleAnalysis } from "../dev/sampleAnalysis"
import { findPhotoProblem, getPhotoOutcome } from "../src"

const hideLandmark = (name) => (analysis) => (analysis.landmarks[name].visibility = 0)
const setArm = (abductionDegrees, forearmDegrees) => (analysis) =>
  analysis.posture.arms.push({ abductionDegrees, forearmDegrees })
const setYaw = (degrees) => (analysis) => (analysis.posture.shoulderYawDegrees = degrees)

test.each([
  ["front", "a confidence of 0.6", null, (analysis) => (analysis.confidence = 0.6)],
  ["front", "a confidence of 0.59", "faceHidden", (analysis) => (analysis.confidence = 0.59)],
  ["front", "no face mesh", "faceHidden", (analysis) => (analysis.face = null)],
  ["front", "a turned head", "notFacingCamera", (analysis) => (analysis.face.yawDegrees = 40)],
  ["front", "turned shoulders", "notFacingCamera", setYaw(30)],
  ["front", "folded arms", null, setArm(15, -90)],
  ["front", "a hand on a hip", "handsOnHips", setArm(40, -50)],
  ["front", "an outstretched arm", "armsRaised", setArm(85, 90)],
  ["front", "an arm overhead", "armsRaised", setArm(-175, -170)],
  ["front", "a tiny head", "tooFar", (analysis) => (analysis.heads[0].size = 20)],
  ["front", "a large head above a whole torso", null, (analysis) => (analysis.heads[0].size = 330)],
  [
    "front",
    "an outline a metre wide",
    "implausibleDimensions",
    (analysis) => (analysis.outline.shoulderEdges[0].x = 60),
  ],
  ...["nose", "leftEar", "rightEar", "leftShoulder", "rightShoulder"].map((name) => [
    "front",
    `no ${name}`,
    "outOfFrame",
    hideLandmark(name),
  ]),
  ["side", "no far ear", null, hideLandmark("rightEar")],
  ["side", "no near ear", "outOfFrame", hideLandmark("leftEar")],
  ["side", "a three-quarter turn", "notInProfile", setYaw(45)],
  ["side", "the back turned", "notInProfile", setYaw(175)],
])("a %s view with %s has problem %s", (view, _, expectedProblem, modifyAnalysis) => {
  const analysis = createSampleAnalysis(view)
  modifyAnalysis(analysis)
  const problem = findPhotoProblem(analysis, view, 175)
  expect(problem).toBe(expectedProblem)
  expect(getPhotoOutcome(problem)).toBe(expectedProblem ? "landmarksMissing" : "pass")
})

test("each added fault outranks the previous one", () => {
  const analysis = createSampleAnalysis("front")
  const outcomes = [
    setYaw(40),
    () => (analysis.quality.sharpness = 1.2),
    () => (analysis.quality.lighting.faceHighlight = 20),
    () =>
      Object.assign(analysis, {
        heads: [],
        peopleCount: 0,
        quality: { ...analysis.quality, sharpness: 4 },
      }),
    () => (analysis.quality.frameHighlight = 50),
    () => (analysis.peopleCount = 2),
  ].map((addFault) => {
    addFault(analysis)
    return getPhotoOutcome(findPhotoProblem(analysis, "front", 175))
  })
  expect(outcomes).toEqual([
    "landmarksMissing",
    "blurry",
    "darkOrUneven",
    "noPerson",
    "darkOrUneven",
    "multiplePeople",
  ])
})

test.each([
  [1.2, "blurry"],
  [0, "noPerson"],
])("an empty scene of sharpness %d has problem %s", (sharpness, expectedProblem) => {
  const analysis = { peopleCount: 0, heads: [], quality: { frameHighlight: 200, sharpness } }
  expect(findPhotoProblem(analysis, "front", 175)).toBe(expectedProblem)
})
