import { expect, test } from "vitest"

import { applyDraftChanges, createDraft, isDraftAnswered, togglePosition } from "../src"
import { buildAssessment } from "./builders"

test("a new draft has no safety answer preselected", () => {
  const draft = createDraft("draft-1", "2027-01-07T10:00:00.000Z")
  expect(Object.values(draft.safety)).toEqual([null, null, null, null])
  expect(isDraftAnswered(draft)).toBe(false)
})

test("one yes pauses the assessment, and only four noes resume it", () => {
  const { safety } = buildAssessment()
  let draft = buildAssessment()
  const states = [{ numbness: true, headaches: true }, { headaches: true }, {}].map((answers) => {
    draft = applyDraftChanges(draft, { safety: { ...safety, ...answers } })
    return draft.state
  })
  expect(states).toEqual(["paused", "paused", "complete"])
})

test("only a different height discards the photo values", () => {
  const photoMeasures = { shoulderBreadthCm: 44, headWidthCm: 15, confidence: 1, acceptedAt: "" }
  const draft = buildAssessment({ photoMeasures })
  expect(applyDraftChanges(draft, { heightCm: 175 })).toBe(draft)
  expect(applyDraftChanges(draft, { weightKg: 80 }).photoMeasures).toBe(photoMeasures)
  expect(applyDraftChanges(draft, { heightCm: 176 }).photoMeasures).toBeNull()
})

test.each([
  [[], null, "back", ["back"], "back"],
  [["back"], "back", "side", ["side", "back"], "back"],
  [["side", "back"], "back", "back", ["side"], "side"],
  [["side"], "side", "side", [], null],
])(
  "from %j with primary %s, toggling %s gives %j with primary %s",
  (positions, primaryPosition, toggled, expectedPositions, expectedPrimary) => {
    expect(togglePosition(buildAssessment({ positions, primaryPosition }), toggled)).toEqual({
      positions: expectedPositions,
      primaryPosition: expectedPrimary,
    })
  },
)
