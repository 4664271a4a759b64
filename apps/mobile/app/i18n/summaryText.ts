import {
  estimateLoftRange,
  type FitSnapshot,
  getSupportRange,
  getTarget,
  joinMatches,
  type Material,
} from "@loftline/fit-engine"

import type { Localization } from "./localization"
import { describeRangeFit } from "./matchText"
import {
  formatCoverWarning,
  formatEstimatedHeight,
  formatMaterials,
  formatProductName,
} from "./productText"

const SUMMARY_MATCH_COUNT = 3

/** The materials of a group compress alike. */
const FILL_GROUPS: Material[][] = [
  ["memoryFoam", "latex"],
  ["shreddedFoam"],
  ["polyester", "down", "feather"],
  ["buckwheat"],
]

function formatSection(title: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : [[`${title}:`, ...lines.map((line) => `• ${line}`)].join("\n")]
}

/** Plain text for the share sheet. It omits body measurements and safety answers. */
export function formatFitSummary(
  { assessment, result, products }: FitSnapshot,
  localization: Localization,
): string {
  const { t, formatDate, formatRange } = localization
  const { avoidMaterials } = assessment
  const primaryTarget = getTarget(result.targets, assessment.primaryPosition)

  const rangeLines = result.targets.map((target) => {
    const position = t(`common.position.${target.position}`)
    return `${target === primaryTarget ? t("fitTools.summary.primary", { position }) : position}: ${formatRange(target)}`
  })
  if (result.targets.length > 1)
    rangeLines.push(`${t("results.supportRange")}: ${formatRange(getSupportRange(result.targets))}`)

  // Down pillows contain feather.
  const isAvoided = (fill: Material) =>
    avoidMaterials.includes(fill) || (fill === "down" && avoidMaterials.includes("feather"))
  const loftLines = FILL_GROUPS.flatMap((group) => {
    const allowedFills = group.filter((fill) => !isAvoided(fill))
    const [fill] = allowedFills
    if (!fill) return []
    const fills = formatMaterials(allowedFills, localization)
    const medium = formatRange(estimateLoftRange(primaryTarget, fill, 3))
    const firm = formatRange(estimateLoftRange(primaryTarget, fill, 5))
    return medium === firm
      ? `${fills}: ${medium}`
      : t("fitTools.summary.loftLine", { fills, medium, firm })
  })

  const matchLines = joinMatches(result.matches.slice(0, SUMMARY_MATCH_COUNT), products).map(
    ({ product }) => {
      const height = formatEstimatedHeight(product, localization)
      const rangeFit = describeRangeFit(product.compressedHeightCm, primaryTarget, localization)
      const details =
        `${rangeFit}. ${formatCoverWarning(product, avoidMaterials, localization)}`.trim()
      return `${formatProductName(product, localization)} (${height}). ${details}\n  ${product.manufacturerUrl}`
    },
  )

  return [
    t("fitTools.summary.heading", { date: formatDate(assessment.createdAt) }),
    ...formatSection(t("fitTools.summary.ranges"), rangeLines),
    ...formatSection(t("fitTools.summary.lofts"), loftLines),
    `${t("assessment.preferences.avoidMaterials")}: ${formatMaterials(avoidMaterials, localization) || t("fitTools.summary.none")}`,
    ...formatSection(t("results.matches.title"), matchLines),
    `${t("common.disclaimer.body")} ${t("product.confirm")}`,
  ].join("\n\n")
}
