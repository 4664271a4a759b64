import fc from "fast-check"
import { expect, test } from "vitest"

import { computeFitResult, rankCatalog, SAFETY_QUESTIONS } from "../src"
import { assessmentArbitrary, catalogArbitrary, PROPERTY_OPTIONS } from "./builders"

function assertProperty(predicate) {
  fc.assert(fc.property(assessmentArbitrary, catalogArbitrary, predicate), PROPERTY_OPTIONS)
}

test("ranges are ordered and stay within 2-18 cm", () => {
  assertProperty((assessment) => {
    for (const { minCm, midCm, maxCm } of computeFitResult(assessment, []).targets) {
      const values = [2, minCm, midCm, maxCm, 18]
      expect(values).toEqual(values.toSorted((left, right) => left - right))
    }
  })
})

test("scores descend and stay within 0-100", () => {
  assertProperty((assessment, catalog) => {
    let previousScore = 100
    for (const { score } of rankCatalog(assessment, catalog)) {
      expect(score).toBeGreaterThanOrEqual(0)
      expect(score).toBeLessThanOrEqual(previousScore + 1e-9)
      previousScore = score
    }
  })
})

test("exactly the variants without an avoided material or fill type are ranked", () => {
  assertProperty((assessment, catalog) => {
    const rankedIds = new Set(rankCatalog(assessment, catalog).map((match) => match.variantId))
    for (const variant of catalog.flatMap((model) => model.variants)) {
      const isAvoided =
        variant.materials.some((material) => assessment.avoidMaterials.includes(material)) ||
        (variant.adjustable && assessment.adjustablePref === "avoid")
      expect(rankedIds.has(variant.id)).toBe(!isAvoided)
    }
  })
})

test("the top ten are the first ten of the full ranking", () => {
  assertProperty((assessment, catalog) => {
    const { matches } = computeFitResult(assessment, catalog)
    expect(matches).toEqual(rankCatalog(assessment, catalog).slice(0, 10))
  })
})

test.each(SAFETY_QUESTIONS)("a yes to %s removes all matches and keeps the targets", (question) => {
  assertProperty((assessment, catalog) => {
    const safety = { ...assessment.safety, [question]: true }
    expect(computeFitResult({ ...assessment, safety }, catalog)).toEqual({
      ...computeFitResult(assessment, catalog),
      matches: [],
    })
  })
})

test("affiliate flags do not change a ranking", () => {
  assertProperty((assessment, catalog) => {
    const invertedCatalog = catalog.map((model) => ({
      ...model,
      variants: model.variants.map((variant) => ({ ...variant, affiliate: !variant.affiliate })),
    }))
    expect(rankCatalog(assessment, invertedCatalog)).toEqual(rankCatalog(assessment, catalog))
  })
})

test("catalog order does not change a ranking", () => {
  const permutationArbitrary = catalogArbitrary.chain((catalog) =>
    fc.tuple(fc.constant(catalog), fc.shuffledSubarray(catalog, { minLength: catalog.length })),
  )
  fc.assert(
    fc.property(assessmentArbitrary, permutationArbitrary, (assessment, [catalog, shuffled]) => {
      expect(computeFitResult(assessment, shuffled)).toEqual(computeFitResult(assessment, catalog))
    }),
    PROPERTY_OPTIONS,
  )
})
