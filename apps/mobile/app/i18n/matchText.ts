import {
  getDisplayLength,
  getRangeOffsetCm,
  LENGTH_STEPS,
  type Match,
  type Product,
  type Target,
} from "@loftline/fit-engine"

import type { Localization } from "./localization"

/** For example "0.5 cm below your side range". */
export function describeRangeFit(
  heightCm: number,
  target: Target,
  localization: Localization,
): string {
  const { t, unitSystem, formatLength, formatQuantity } = localization
  const range = t(`results.reason.range.${target.position}`)
  const offsetCm = getRangeOffsetCm(heightCm, target)
  if (offsetCm === 0) return t("results.reason.inside", { range })
  const smallestStep = formatQuantity(LENGTH_STEPS.standard[unitSystem])
  const distance =
    getDisplayLength(Math.abs(offsetCm), unitSystem) === 0
      ? t("results.reason.lessThan", { distance: smallestStep })
      : formatLength(Math.abs(offsetCm))
  return t(offsetCm < 0 ? "results.reason.below" : "results.reason.above", { distance, range })
}

export function describeReasons(
  match: Match,
  product: Product,
  targets: Target[],
  localization: Localization,
): string {
  return match.reasons
    .flatMap((code) => {
      if (code === "adjustablePreferred" || code === "adjustableIntoRange") {
        return localization.t(`results.reason.${code}`)
      }
      const target = targets.find(({ position }) => code.endsWith(`:${position}`))
      return target ? describeRangeFit(product.compressedHeightCm, target, localization) : []
    })
    .map((sentence) => `${sentence}.`)
    .join(" ")
}
