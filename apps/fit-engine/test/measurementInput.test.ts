import fc from "fast-check"
import { expect, test } from "vitest"

import { getDisplayLength, getDisplayWeight, getFeetAndInches, parseMeasurement } from "../src"
import { assessmentArbitrary, PROPERTY_OPTIONS } from "./builders"

test.each([
  ["headCircCm", "metric", "57,5", "", 57.5],
  ["headCircCm", "metric", " 57.5\u00a0", "", 57.5],
  ["heightCm", "metric", "175 CM", "", 175],
  ["heightCm", "metric", "175.", "", 175],
  ["weightKg", "metric", "70kg", "", 70],
  ["heightCm", "us", "5", "9", 175.26],
  ["heightCm", "us", "5’", "9,5”", 176.53],
  ["heightCm", "us", "6", "", 182.88],
  ["heightCm", "us", "", "69", 175.26],
  ["heightCm", "us", "3", "11", 120],
  ["heightCm", "us", "7", "3", 220],
  ["weightKg", "us", "66", "", 30],
  ["weightKg", "us", "551 lbs", "", 249.92939587],
  ["headCircCm", "us", "26", "", 66],
])("%s in %s units reads %j %j as %s", (field, unitSystem, text, inchesText, expectedValue) => {
  expect(parseMeasurement(field, { text, inchesText }, unitSystem)).toEqual({
    ok: true,
    value: expect.closeTo(expectedValue, 6),
  })
})

test.each([
  ["heightCm", "metric", " ", "", "required"],
  ["heightCm", "us", "", "", "required"],
  ["heightCm", "metric", "119.9", "", "outOfRange"],
  ["heightCm", "metric", "220,1", "", "outOfRange"],
  ["headCircCm", "metric", "5,7,5", "", "outOfRange"],
  ["weightKg", "metric", "1e2", "", "outOfRange"],
  ["weightKg", "metric", "-3", "", "outOfRange"],
  ["weightKg", "metric", "150 lb", "", "outOfRange"],
  ["heightCm", "us", "7", "4", "outOfRange"],
  ["heightCm", "us", "five", "9", "outOfRange"],
  ["heightCm", "us", "5.9", "", "fractionalFeet"],
  ["heightCm", "us", "5", "14", "inchesOutOfRange"],
])("%s in %s units rejects %j %j with %s", (field, unitSystem, text, inchesText, code) => {
  expect(parseMeasurement(field, { text, inchesText }, unitSystem)).toEqual({
    ok: false,
    error: { code },
  })
})

test("a blank optional field is null", () => {
  expect(parseMeasurement("weightKg", { text: "  " }, "us")).toEqual({ ok: true, value: null })
})

test.each(["1,75", "1.75 m"])("%j in the centimetre field suggests 175", (text) => {
  const { error } = parseMeasurement("heightCm", { text }, "metric")
  expect(error).toEqual({ code: "metersEntered", suggestedCm: 175 })
})

test("lengths are displayed in steps of 0.5 cm or 0.25 in", () => {
  expect(getDisplayLength(10.4375, "metric")).toBe(10.5)
  expect(getDisplayLength(13.4375, "us")).toBe(5.25)
  expect(getDisplayLength(42.875, "metric", "fine")).toBe(42.9)
  expect(getFeetAndInches(182.8)).toEqual({ feet: 6, inches: 0 })
})

test("every valid metric value is still valid as displayed in US units", () => {
  fc.assert(
    fc.property(assessmentArbitrary, ({ heightCm, weightKg, headCircCm }) => {
      const { feet, inches } = getFeetAndInches(heightCm)
      const inputs = {
        heightCm: { text: `${feet}`, inchesText: `${inches}` },
        weightKg: { text: `${getDisplayWeight(weightKg ?? 250, "us")}` },
        headCircCm: { text: `${getDisplayLength(headCircCm ?? 45, "us")}` },
      }
      for (const [field, input] of Object.entries(inputs)) {
        expect(parseMeasurement(field, input, "us").ok).toBe(true)
      }
    }),
    PROPERTY_OPTIONS,
  )
})
