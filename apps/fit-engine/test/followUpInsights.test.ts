import fc from "fast-check"
import { describe, expect, test } from "vitest"

import {
  computeFollowUpInsights,
  computeHeightAdvice,
  computeTargets,
  createFreeTextPillow,
  HEIGHT_FEEDBACKS,
  isFollowUpDue,
} from "../src"
import { assessmentArbitrary, buildAssessment, PROPERTY_OPTIONS } from "./builders"

const LOW = { heightFeedback: "tooLow" }
const HIGH = { heightFeedback: "tooHigh" }
const RIGHT = { heightFeedback: "aboutRight" }
const CATALOG_PILLOW = {
  variantId: "variant-1",
  product: { compressedHeightCm: 10 },
  freeText: null,
}

/** One entry per day, earliest first, unless an entry sets `dayIndex`. */
function buildFollowUps(entries) {
  return entries.map(({ dayIndex, ...overrides }, index) => ({
    id: `follow-up-${index}`,
    createdAt: new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString(),
    date: new Date(Date.UTC(2024, 0, 1 + (dayIndex ?? index))).toISOString().slice(0, 10),
    ...createFreeTextPillow("Nube"),
    comfort: 3,
    stiffness: 0,
    heightFeedback: null,
    measuredHeightCm: null,
    ...overrides,
  }))
}

const buildAdjustment = (changeCm, newHeightCm = null) => ({
  kind: "adjust",
  changeCm,
  newHeightCm,
})
const buildStiffnessSeries = (...levels) => levels.map((stiffness) => ({ ...LOW, stiffness }))
const computeInsights = (entries, overrides) =>
  computeFollowUpInsights(buildAssessment(overrides), buildFollowUps(entries))

describe("computeHeightAdvice", () => {
  test.each([
    ["no entries", [], { kind: "noFeedback" }],
    ["too low", [LOW], buildAdjustment(1)],
    ["too high twice", [HIGH, HIGH], buildAdjustment(-1)],
    ["a reversal", [LOW, HIGH], buildAdjustment(-0.5)],
    ["an earlier reversal", [LOW, HIGH, HIGH], buildAdjustment(-0.5)],
    ["a reversal across other entries", [HIGH, RIGHT, {}, LOW], buildAdjustment(0.5)],
    ["about right", [LOW, RIGHT], { kind: "keepHeight" }],
    ["a latest entry without feedback", [LOW, {}], { kind: "noFeedback" }],
    ["a new pillow", [LOW, HIGH, { ...LOW, freeText: "Other" }], buildAdjustment(1)],
    ["a return to a pillow", [LOW, HIGH, { freeText: "Other" }, LOW], buildAdjustment(1)],
    ["a respelled pillow name", [LOW, { ...HIGH, freeText: "NÚBE." }], buildAdjustment(-0.5)],
    ["a measured height", [{ ...LOW, measuredHeightCm: 9 }], buildAdjustment(1, 10)],
    ["a catalog height", [{ ...LOW, ...CATALOG_PILLOW }], buildAdjustment(1, 11)],
    ["an outdated measurement", [{ ...LOW, measuredHeightCm: 9 }, LOW], buildAdjustment(1)],
    ["a height near the maximum", [{ ...LOW, measuredHeightCm: 17.5 }], buildAdjustment(0.5, 18)],
    [
      "a step that reached the maximum",
      [{ ...LOW, measuredHeightCm: 17 }, LOW],
      { kind: "atLimit" },
    ],
    ["the minimum height", [{ ...HIGH, measuredHeightCm: 2 }], { kind: "atLimit" }],
    ["too high above the maximum", [{ ...HIGH, measuredHeightCm: 22 }], buildAdjustment(-4, 18)],
    ["too low above the maximum", [{ ...LOW, measuredHeightCm: 22 }], { kind: "atLimit" }],
    ["opposite feedback on one date", [LOW, { ...HIGH, dayIndex: 0 }], { kind: "contradictory" }],
    ["an earlier contradiction", [LOW, { ...HIGH, dayIndex: 0 }, LOW], buildAdjustment(1)],
    [
      "two pillows on one date",
      [LOW, { ...HIGH, dayIndex: 0, freeText: "Other" }],
      buildAdjustment(-1),
    ],
    [
      "repeated feedback on one date",
      [
        { ...LOW, measuredHeightCm: 9 },
        { ...LOW, dayIndex: 0 },
      ],
      buildAdjustment(1, 10),
    ],
    ["severe stiffness", buildStiffnessSeries(3), { kind: "checkSafety" }],
    [
      "severe stiffness earlier that day",
      [{ stiffness: 3 }, { ...LOW, dayIndex: 0 }],
      { kind: "checkSafety" },
    ],
    ["rising stiffness", buildStiffnessSeries(0, 1, 2), { kind: "checkSafety" }],
    ["steady stiffness", buildStiffnessSeries(1, 2, 2), buildAdjustment(1)],
    ["stiffness that has eased", buildStiffnessSeries(3, 1), buildAdjustment(1)],
  ])("with %s", (_name, entries, expectedAdvice) => {
    expect(computeHeightAdvice(buildFollowUps(entries))).toEqual(expectedAdvice)
  })

  test("a suggestion follows the feedback, stays within 2-18 cm and ignores input order", () => {
    const entryArbitrary = fc.record({
      heightFeedback: fc.constantFrom(...HEIGHT_FEEDBACKS),
      measuredHeightCm: fc.option(fc.integer({ min: 10, max: 250 }).map((mm) => mm / 10)),
      freeText: fc.constantFrom("Nube", "Other"),
    })
    fc.assert(
      fc.property(fc.array(entryArbitrary, { minLength: 1 }), (entries) => {
        const advice = computeHeightAdvice(buildFollowUps(entries))
        expect(computeHeightAdvice(buildFollowUps(entries).reverse())).toEqual(advice)
        if (advice.kind !== "adjust") return
        const { heightFeedback, measuredHeightCm } = entries.at(-1)
        expect(heightFeedback).toBe(advice.changeCm > 0 ? "tooLow" : "tooHigh")
        if (measuredHeightCm === null) return
        expect(advice.newHeightCm).toBeGreaterThanOrEqual(2)
        expect(advice.newHeightCm).toBeLessThanOrEqual(18)
      }),
      PROPERTY_OPTIONS,
    )
  })

  test("a simulated sleeper up to 3 cm from the estimate is within 0.5 cm after five follow-ups", () => {
    const sleeperArbitrary = fc.record({
      offsetCm: fc.integer({ min: -300, max: 300 }).map((hundredths) => hundredths / 100),
      toleranceCm: fc.constantFrom(0, 0.25, 0.5),
      measuresPillow: fc.boolean(),
    })
    fc.assert(
      fc.property(
        assessmentArbitrary,
        sleeperArbitrary,
        (assessment, { offsetCm, toleranceCm, measuresPillow }) => {
          let heightCm = computeTargets(assessment)[0].midCm
          const comfortableCm = Math.min(18, Math.max(2, heightCm + offsetCm))
          const entries = []
          while (entries.length < 5) {
            const errorCm = heightCm - comfortableCm
            const directionalFeedback = errorCm < 0 ? LOW : HIGH
            entries.push({
              ...(Math.abs(errorCm) <= toleranceCm ? RIGHT : directionalFeedback),
              measuredHeightCm: measuresPillow ? heightCm : null,
            })
            heightCm += computeHeightAdvice(buildFollowUps(entries)).changeCm ?? 0
          }
          expect(Math.abs(heightCm - comfortableCm)).toBeLessThanOrEqual(0.5 + 1e-9)
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 1000 },
    )
  })
})

describe("computeFollowUpInsights", () => {
  test("the best pillow has the highest mean comfort, then the most entries", () => {
    const entries = [
      ["A", 5],
      ["A", 3],
      ["B", 5],
      ["B", 1],
      ["C", 4],
    ].map(([freeText, comfort]) => ({ freeText, comfort }))
    expect(computeInsights(entries).bestPillow).toMatchObject({
      pillow: { freeText: "A" },
      meanComfort: 4,
      entryCount: 2,
    })
  })

  test("a paused assessment gets a trend and nothing else", () => {
    expect(computeInsights([LOW], { state: "paused" })).toEqual({
      trend: [{ timeFraction: 0.5, comfort: 3, stiffness: 0 }],
      bestPillow: null,
      advice: null,
    })
  })

  test("trend points are spaced by date and average the entries of one date", () => {
    const { trend } = computeInsights([
      { comfort: 1 },
      { dayIndex: 0, comfort: 2 },
      { dayIndex: 1 },
      { dayIndex: 4 },
    ])
    expect(trend.map((point) => [point.timeFraction, point.comfort])).toEqual([
      [0, 1.5],
      [0.25, 3],
      [1, 3],
    ])
  })

  test.each([
    [0, 0],
    [1, 1],
    [500, 30],
  ])("%i entries give %i trend points", (entryCount, pointCount) => {
    expect(computeInsights(Array(entryCount).fill({})).trend).toHaveLength(pointCount)
  })
})

test.each([
  [["2027-03-07", undefined, null], true],
  [["2027-03-08", undefined, null], false],
  [["2027-01-01", "2027-03-08", null], false],
  [["2027-01-01", "2027-02-01", "2027-03-20"], false],
  [["2027-01-01", "2027-02-01", "2027-03-07"], true],
])("on 2027-03-21, after activity on %j, isFollowUpDue is %s", (activityDates, isDue) => {
  expect(isFollowUpDue("2027-03-21", activityDates)).toBe(isDue)
})
