import {
  getDisplayLength,
  getDisplayWeight,
  getFeetAndInches,
  type HeightRange,
  type InputUnit,
  type Language,
  type LengthPrecision,
  type UnitSystem,
} from "@loftline/fit-engine"
import { format } from "date-fns/format"
import { enUS } from "date-fns/locale/en-US"
import { es } from "date-fns/locale/es"
import { parseISO } from "date-fns/parseISO"

import type { Translate } from "./translate"

const DATE_LOCALES = { en: enUS, es }
const PARTIAL_DATE_PATTERNS: Record<number, string> = {
  ["YYYY".length]: "yyyy",
  ["YYYY-MM".length]: "MMM yyyy",
}

export function createFormatters(t: Translate, language: Language, unitSystem: UnitSystem) {
  const lengthUnit = unitSystem === "us" ? "in" : "cm"
  const lengthSymbol = t(`units.symbol.${lengthUnit}`)

  const decimalSeparator = t("units.decimalSeparator")

  const formatNumber = (value: number) => String(value).replace(".", decimalSeparator)

  /** `value` is already in `unit`; it is neither converted nor rounded. */
  const formatQuantity = (value: number, unit: InputUnit = lengthUnit) =>
    `${formatNumber(value)} ${t(`units.symbol.${unit}`)}`

  const formatLength = (lengthCm: number, precision?: LengthPrecision) =>
    formatQuantity(getDisplayLength(lengthCm, unitSystem, precision))

  const formatLengthValue = (lengthCm: number, precision?: LengthPrecision) =>
    formatNumber(getDisplayLength(lengthCm, unitSystem, precision))

  const formatRangeValue = (range: HeightRange, precision?: LengthPrecision) =>
    [...new Set([range.minCm, range.maxCm].map((cm) => formatLengthValue(cm, precision)))].join("–")

  return {
    lengthSymbol,
    formatNumber,
    formatLengthValue,
    formatRangeValue,
    formatLength,
    formatQuantity,

    formatRange: (range: HeightRange, precision?: LengthPrecision) =>
      `${formatRangeValue(range, precision)} ${lengthSymbol}`,

    /** For accessibility labels: screen readers skip the dash and misread the unit symbol. */
    formatSpokenRange: (range: HeightRange, precision?: LengthPrecision) =>
      t(`units.spokenRange.${lengthUnit}`, {
        min: formatLengthValue(range.minCm, precision),
        max: formatLengthValue(range.maxCm, precision),
      }),

    formatSpokenLength(lengthCm: number) {
      const count = getDisplayLength(lengthCm, unitSystem)
      return t(`units.spokenLength.${lengthUnit}`, { count, value: formatNumber(count) })
    },

    formatBodyHeight(heightCm: number) {
      if (unitSystem === "metric") return formatLength(heightCm)
      const { feet, inches } = getFeetAndInches(heightCm)
      return t("units.feetAndInches", { feet, inches: formatNumber(inches) })
    },

    formatWeight(weightKg: number) {
      return formatQuantity(
        getDisplayWeight(weightKg, unitSystem),
        unitSystem === "us" ? "lb" : "kg",
      )
    },

    /** Takes a timestamp or `YYYY[-MM[-DD]]`. `parseISO` reads the latter in local time. */
    formatDate: (isoDate: string) =>
      format(parseISO(isoDate), PARTIAL_DATE_PATTERNS[isoDate.length] ?? "PP", {
        locale: DATE_LOCALES[language],
      }),
  }
}
