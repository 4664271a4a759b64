import fc from "fast-check"
import { expect, test } from "vitest"

import {
  computeTargets,
  countHiddenTies,
  estimateLoftRange,
  getHeightCorrectionCm,
  getRangeRelation,
  parseQuantity,
  PILLOW_HEIGHT_LIMITS,
  selectMatches,
} from "../src"
import { assessmentArbitrary, PROPERTY_OPTIONS } from "./builders"

const target = { position: "side", minCm: 10.5, midCm: 12, maxCm: 13.5 }

test.each([
  [8, 4],
  [10.5, 0],
  [13.5, 0],
  [14, -2],
])("a pillow of %s cm needs a correction of %s cm", (heightCm, expectedCm) => {
  expect(getHeightCorrectionCm(heightCm, target)).toBe(expectedCm)
})

test("applying the correction always ends inside the range", () => {
  fc.assert(
    fc.property(
      assessmentArbitrary,
      fc.double({ min: 1, max: 25, noNaN: true }),
      (assessment, heightCm) => {
        for (const range of computeTargets(assessment)) {
          expect(getRangeRelation(heightCm + getHeightCorrectionCm(heightCm, range), range)).toBe(
            "inside",
          )
        }
      },
    ),
    PROPERTY_OPTIONS,
  )
})

test.each([
  ["metric", "1", true],
  ["metric", "25", true],
  ["metric", "0,9", false],
  ["metric", "25.1", false],
  ["us", "9.75", true],
  ["us", "10", false],
  ["us", "0.25", false],
])("in %s units, a measured height of %j has ok=%s", (unitSystem, text, isValid) => {
  expect(parseQuantity(text, PILLOW_HEIGHT_LIMITS, unitSystem).ok).toBe(isValid)
})

test.each([
  [[100, 94, 94, 94 - 1e-13, 90], 2],
  [[100, 94, 93.9], 0],
  [[100], 0],
  [[], 0],
])("of the scores %j, %s tie with the second", (scores, expectedCount) => {
  expect(
    countHiddenTies(
      scores.map((score) => ({ score })),
      2,
    ),
  ).toBe(expectedCount)
})

test.each([
  ["score", [], [13, 12.3, 11.7, 12]],
  ["midpointDistance", [], [12, 12.3, 11.7, 13]],
  ["midpointDistance", ["latex"], [11.7, 13]],
])("order=%s and fills=%j list the heights %j", (order, fills, expectedHeights) => {
  const ranking = [13, 12.3, 11.7, 12].map((compressedHeightCm, index) => ({
    product: { compressedHeightCm, fill: index % 2 ? "down" : "latex" },
  }))
  expect(
    selectMatches(ranking, { order, fills, target }).map(
      ({ product }) => product.compressedHeightCm,
    ),
  ).toEqual(expectedHeights)
})

test("a label loft is the target divided by the fill's retention", () => {
  expect(estimateLoftRange({ minCm: 7.4, maxCm: 11.1 }, "latex", 3)).toEqual({
    minCm: expect.closeTo(10),
    maxCm: expect.closeTo(15),
  })
})
