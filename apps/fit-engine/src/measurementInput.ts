import { clampValue, roundToStep } from "./math"
import type { Measurements, UnitSystem } from "./types"
import { CM_PER_INCH, INCHES_PER_FOOT, KG_PER_POUND } from "./units"

export type InputUnit = "cm" | "ft" | "in" | "kg" | "lb"

/** Inclusive bounds in each unit system. The US bounds may lie just outside the metric ones. */
export type InputLimits = Record<UnitSystem, { min: number; max: number; unit: InputUnit }>

export type MeasurementError =
  | { code: "required" | "outOfRange" | "fractionalFeet" | "inchesOutOfRange" }
  | { code: "metersEntered"; suggestedCm: number }

/** `value` is metric. */
export type ParsedMeasurement =
  { ok: true; value: number | null } | { ok: false; error: MeasurementError }

/** `inchesText` is used only by a US height, whose `text` holds the feet. */
export interface MeasurementText {
  text: string
  inchesText?: string
}

export const MEASUREMENT_LIMITS: Record<keyof Measurements, InputLimits> = {
  heightCm: { metric: { min: 120, max: 220, unit: "cm" }, us: { min: 47, max: 87, unit: "in" } },
  weightKg: { metric: { min: 30, max: 250, unit: "kg" }, us: { min: 66, max: 551, unit: "lb" } },
  headCircCm: { metric: { min: 45, max: 66, unit: "cm" }, us: { min: 17.75, max: 26, unit: "in" } },
}

const METRIC_FACTORS: Partial<Record<InputUnit, number>> = { in: CM_PER_INCH, lb: KG_PER_POUND }

const UNIT_SUFFIXES: Record<InputUnit | "m", RegExp> = {
  cm: /^(cms?|cent[ií]met(er|re|ro)s?)\.?$/i,
  m: /^(m|met(er|re|ro)s?)\.?$/i,
  ft: /^(ft|feet|pies|['’′])\.?$/i,
  in: /^(in|inch(es)?|pulg(adas?)?|["”″])\.?$/i,
  kg: /^(kgs?|kilos?)\.?$/i,
  lb: /^(lbs?|pounds|libras)\.?$/i,
}

const OUT_OF_RANGE: ParsedMeasurement = { ok: false, error: { code: "outOfRange" } }

/** Reads an unsigned decimal with a point or comma, optionally followed by `unit`; else NaN. */
function parseDecimal(text: string, unit: keyof typeof UNIT_SUFFIXES): number {
  const [, digits, suffix] = /^(\d+(?:[.,]\d*)?|[.,]\d+)\s*(.*)$/.exec(text.trim()) ?? []
  if (!digits || (suffix && !UNIT_SUFFIXES[unit].test(suffix))) return NaN
  return Number(digits.replace(",", "."))
}

function convertWithinLimits(
  quantity: number,
  limits: InputLimits,
  unitSystem: UnitSystem,
): ParsedMeasurement {
  const { min, max, unit } = limits[unitSystem]
  if (!(quantity >= min && quantity <= max)) return OUT_OF_RANGE
  const metricValue = quantity * (METRIC_FACTORS[unit] ?? 1)
  return { ok: true, value: clampValue(metricValue, limits.metric.min, limits.metric.max) }
}

/** Parses one numeric field. Blank text gives `null`. */
export function parseQuantity(
  text: string,
  limits: InputLimits,
  unitSystem: UnitSystem,
): ParsedMeasurement {
  if (text.trim() === "") return { ok: true, value: null }
  return convertWithinLimits(parseDecimal(text, limits[unitSystem].unit), limits, unitSystem)
}

function parseMetricHeight(text: string): ParsedMeasurement {
  const limits = MEASUREMENT_LIMITS.heightCm
  const suggestedCm = roundToStep(parseDecimal(text, "m") * 100, 0.1)
  if (convertWithinLimits(suggestedCm, limits, "metric").ok) {
    return { ok: false, error: { code: "metersEntered", suggestedCm } }
  }
  return parseQuantity(text, limits, "metric")
}

function parseUsHeight(feetText: string, inchesText: string): ParsedMeasurement {
  if ((feetText + inchesText).trim() === "") return { ok: true, value: null }
  const feet = parseDecimal(feetText.trim() || "0", "ft")
  const inches = parseDecimal(inchesText.trim() || "0", "in")
  // "5.9" can mean 5 ft 9 in or 5.9 ft.
  if (feet % 1 > 0) return { ok: false, error: { code: "fractionalFeet" } }
  const totalInches = feet * INCHES_PER_FOOT + inches
  const parsed = convertWithinLimits(totalInches, MEASUREMENT_LIMITS.heightCm, "us")
  if (parsed.ok && feet > 0 && inches >= INCHES_PER_FOOT) {
    return { ok: false, error: { code: "inchesOutOfRange" } }
  }
  return parsed
}

export function parseMeasurement(
  field: keyof Measurements,
  { text, inchesText = "" }: MeasurementText,
  unitSystem: UnitSystem,
): ParsedMeasurement {
  if (field !== "heightCm") return parseQuantity(text, MEASUREMENT_LIMITS[field], unitSystem)
  const parsed = unitSystem === "us" ? parseUsHeight(text, inchesText) : parseMetricHeight(text)
  return parsed.ok && parsed.value === null ? { ok: false, error: { code: "required" } } : parsed
}
