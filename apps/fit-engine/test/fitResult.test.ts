import { describe, expect, test } from "vitest"

import {
  bundledCatalog,
  computeBodyDimensions,
  computeFitResult,
  computeTargets,
  createFitSnapshot,
  getSupportRange,
  hasCommonHeight,
} from "../src"
import { buildAssessment, buildCatalog } from "./builders"
import golden from "./golden/fitResults.json"

function approximateNumbers(record) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [
      key,
      typeof value === "number" ? expect.closeTo(value, 9) : value,
    ]),
  )
}

function computeMatches(assessmentOverrides, entries) {
  return computeFitResult(buildAssessment(assessmentOverrides), buildCatalog(entries)).matches
}

// The expected values were computed apart from the engine, in exact rational arithmetic.
test.each(golden.cases)("golden result: $name", ({ assessment, targets, matches }) => {
  const result = computeFitResult(buildAssessment(assessment), buildCatalog(golden.catalog))
  expect(result.targets).toEqual(targets.map(approximateNumbers))
  expect(result.matches).toMatchObject(matches.map(approximateNumbers))
})

describe("targets", () => {
  test.each([
    [null, 42.875],
    [54.9, 41.875],
    [55, 42.875],
    [90, 42.875],
    [90.1, 44.375],
  ])("weightKg=%s gives a shoulder breadth of %s cm", (weightKg, expectedCm) => {
    const { shoulderBreadthCm } = computeBodyDimensions(buildAssessment({ weightKg }))
    expect(shoulderBreadthCm).toBeCloseTo(expectedCm, 9)
  })

  test("the support range spans ranges that do not overlap", () => {
    const targets = computeTargets(buildAssessment({ positions: ["side", "back"] }))
    expect(getSupportRange(targets)).toEqual(approximateNumbers({ minCm: 5.375, maxCm: 13.4375 }))
    expect(hasCommonHeight(targets)).toBe(false)
    expect(hasCommonHeight([targets[0], { minCm: 9, maxCm: 12 }])).toBe(true)
  })

  test("an invalid assessment throws an error that names the value", () => {
    expect(() => computeMatches({ heightCm: NaN }, [])).toThrow("heightCm=NaN")
    expect(() => computeMatches({ primaryPosition: "back" }, [])).toThrow("position=back")
  })
})

describe("ranking", () => {
  test("a height on a bound is inside the range despite floating-point error", () => {
    for (let heightCm = 120; heightCm <= 220; heightCm += 20) {
      const midMm = (45 * heightCm) / 100 - 10
      const entries = [midMm - 15, midMm + 15].map((mm) => ({ compressedHeightCm: mm / 10 }))
      const matches = computeMatches({ heightCm, positions: ["back"] }, entries)
      expect(matches.flatMap((match) => match.reasons)).toEqual(["inside:back", "inside:back"])
    }
  })

  test("ties sort by lower-cased model name in code unit order, then by variant ID", () => {
    const matches = computeMatches({}, [
      { id: "accented", name: "Ängel" },
      { id: "zeta", name: "Zeta" },
      { id: "alpha-2", name: "Alpha" },
      { id: "alpha-1", name: "alpha" },
    ])
    expect(matches.map((match) => match.variantId)).toEqual([
      "alpha-1",
      "alpha-2",
      "zeta",
      "accented",
    ])
  })

  test("reasons start with the primary position and cover adjustability", () => {
    const [match] = computeMatches(
      { positions: ["side", "back"], primaryPosition: "back", adjustablePref: "want" },
      [{ compressedHeightCm: 11, adjustable: true }],
    )
    expect(match.reasons).toEqual([
      "above:back",
      "inside:side",
      "adjustablePreferred",
      "adjustableIntoRange",
    ])
  })
})

describe("createFitSnapshot", () => {
  test("holds the matched products and counts the excluded variants", () => {
    const snapshot = createFitSnapshot(
      buildAssessment({ avoidMaterials: ["latex"] }),
      bundledCatalog,
    )
    const listIds = (items) => items.map((item) => item.variantId).sort()
    const latexVariants = bundledCatalog
      .flatMap((model) => model.variants)
      .filter((variant) => variant.materials.includes("latex"))
    expect(snapshot.products).toHaveLength(10)
    expect(listIds(snapshot.products)).toEqual(listIds(snapshot.result.matches))
    expect(snapshot.excludedCount).toBe(latexVariants.length)
  })

  test("holds no product for a paused assessment", () => {
    const snapshot = createFitSnapshot(buildAssessment({ state: "paused" }), bundledCatalog)
    expect(snapshot.products).toEqual([])
    expect(snapshot.result.targets).toHaveLength(1)
  })
})
