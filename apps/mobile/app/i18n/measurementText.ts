import {
  CM_PER_INCH,
  getDisplayWeight,
  getFeetAndInches,
  MEASUREMENT_LIMITS,
  type MeasurementError,
  type Measurements,
  type MeasurementText,
} from "@loftline/fit-engine"

import type { Localization } from "./localization"

/** Converts a stored metric `value` to the text of its input boxes. */
export function formatMeasurementText(
  field: keyof Measurements,
  value: number | null,
  { unitSystem, formatNumber, formatLengthValue }: Localization,
): MeasurementText {
  if (value === null) return { text: "" }
  if (field === "weightKg") return { text: formatNumber(getDisplayWeight(value, unitSystem)) }
  if (field === "headCircCm" || unitSystem === "metric") return { text: formatLengthValue(value) }
  const { feet, inches } = getFeetAndInches(value)
  return { text: formatNumber(feet), inchesText: formatNumber(inches) }
}

export function describeMeasurementError(
  field: keyof Measurements,
  error: MeasurementError,
  { t, unitSystem, formatBodyHeight, formatQuantity }: Localization,
): string {
  const { min, max, unit } = MEASUREMENT_LIMITS[field][unitSystem]
  const formatFieldValue = (quantity: number) =>
    field === "heightCm" && unit === "in"
      ? formatBodyHeight(quantity * CM_PER_INCH)
      : formatQuantity(quantity, unit)
  return t(`assessment.measurements.error.${error.code}`, {
    min: formatFieldValue(min),
    max: formatFieldValue(max),
    suggestion: "suggestedCm" in error ? formatFieldValue(error.suggestedCm) : "",
  })
}
