export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value))
}

/** Absorbs binary representation error, such as 7.1 - 1.5 !== 5.6. */
export const FLOAT_TOLERANCE = 1e-9

/** Values that differ only by floating-point error get the same key, and therefore tie. */
export function getSortKey(value: number): number {
  return Math.round(value / FLOAT_TOLERANCE)
}

/** Rounds half up. `step` must be 1 divided by an integer. */
export function roundToStep(value: number, step: number): number {
  const stepsPerUnit = Math.round(1 / step)
  return Math.round(value * stepsPerUnit + FLOAT_TOLERANCE) / stepsPerUnit
}
