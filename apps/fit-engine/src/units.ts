import { roundToStep } from "./math"
import type { UnitSystem } from "./types"

export const CM_PER_INCH = 2.54
export const KG_PER_POUND = 0.45359237
export const INCHES_PER_FOOT = 12

/** `standard` is for headlines, `fine` for the calculation breakdown, `input` for typed values. */
export type LengthPrecision = "standard" | "fine" | "input"

export const LENGTH_STEPS: Record<LengthPrecision, Record<UnitSystem, number>> = {
  standard: { metric: 0.5, us: 0.25 },
  fine: { metric: 0.1, us: 0.1 },
  input: { metric: 0.01, us: 0.01 },
}

/** Returns centimetres or inches, rounded for display. */
export function getDisplayLength(
  lengthCm: number,
  unitSystem: UnitSystem,
  precision: LengthPrecision = "standard",
): number {
  const length = unitSystem === "us" ? lengthCm / CM_PER_INCH : lengthCm
  return roundToStep(length, LENGTH_STEPS[precision][unitSystem])
}

/** Returns kilograms or pounds, rounded for display. */
export function getDisplayWeight(weightKg: number, unitSystem: UnitSystem): number {
  return unitSystem === "us"
    ? roundToStep(weightKg / KG_PER_POUND, 0.5)
    : roundToStep(weightKg, 0.1)
}

export function getFeetAndInches(heightCm: number): { feet: number; inches: number } {
  // Rounding first prevents 5 ft 12 in.
  const totalInches = getDisplayLength(heightCm, "us")
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT }
}
