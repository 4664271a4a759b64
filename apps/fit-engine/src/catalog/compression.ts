import { roundToStep } from "../math"
import type { HeightRange, PillowFirmness } from "../types"
import { CM_PER_INCH } from "../units"
import type { Fill, PublishedLoft } from "./types"

type RetentionByFirmness = Record<PillowFirmness, number>

const SOLID: RetentionByFirmness = { 1: 0.58, 2: 0.66, 3: 0.74, 4: 0.8, 5: 0.86 }
const LOOSE: RetentionByFirmness = { 1: 0.5, 2: 0.58, 3: 0.65, 4: 0.72, 5: 0.78 }
const FIBER: RetentionByFirmness = { 1: 0.3, 2: 0.35, 3: 0.45, 4: 0.55, 5: 0.6 }
const HULLS: RetentionByFirmness = { 1: 0.95, 2: 0.95, 3: 0.95, 4: 0.95, 5: 0.95 }

/** The assumed fraction of the loft that remains under a head; see docs/catalog.md. */
const LOFT_RETENTION: Record<Fill, RetentionByFirmness> = {
  memoryFoam: SOLID,
  foam: SOLID,
  latex: SOLID,
  gelGrid: SOLID,
  shreddedFoam: LOOSE,
  shreddedLatex: LOOSE,
  water: LOOSE,
  polyester: FIBER,
  down: FIBER,
  feather: FIBER,
  buckwheat: HULLS,
}

export function getPublishedRange({ values, unit }: PublishedLoft): HeightRange {
  const cmPerUnit = unit === "in" ? CM_PER_INCH : 1
  return { minCm: Math.min(...values) * cmPerUnit, maxCm: Math.max(...values) * cmPerUnit }
}

export function deriveLoftCm(loft: PublishedLoft, adjustable: boolean): number {
  const { minCm, maxCm } = getPublishedRange(loft)
  const usesMaximum = loft.kind === "contour" || (loft.kind === "range" && adjustable)
  return roundToStep(usesMaximum ? maxCm : (minCm + maxCm) / 2, 0.0001)
}

export function estimateCompressedHeightCm(
  loftCm: number,
  fill: Fill,
  firmness: PillowFirmness,
): number {
  return roundToStep(loftCm * LOFT_RETENTION[fill][firmness], 0.1)
}

/** The lofts on a label that would compress into `range`. */
export function estimateLoftRange(
  range: HeightRange,
  fill: Fill,
  firmness: PillowFirmness,
): HeightRange {
  const retention = LOFT_RETENTION[fill][firmness]
  return { minCm: range.minCm / retention, maxCm: range.maxCm / retention }
}
