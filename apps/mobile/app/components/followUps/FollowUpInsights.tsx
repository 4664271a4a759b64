import {
  type Assessment,
  computeFollowUpInsights,
  type FollowUp,
  roundToStep,
  TREND_METRICS,
} from "@loftline/fit-engine"
import { useMemo } from "react"

import { useLocalization } from "@/i18n/localization"
import { formatFullPillowName } from "@/i18n/savedFitText"

import { Card, Row } from "../Layout"
import { Text } from "../Text"
import { AdviceCard } from "./AdviceCard"
import { TrendChart } from "./TrendChart"

/** `followUps` is sorted latest first. */
export function FollowUpInsights({
  assessment,
  followUps,
}: {
  assessment: Assessment
  followUps: FollowUp[]
}) {
  const localization = useLocalization()
  const { t, formatDate, formatNumber } = localization
  const { advice, bestPillow, trend } = useMemo(
    () => computeFollowUpInsights(assessment, followUps),
    [assessment, followUps],
  )
  const latest = followUps[0]
  const earliest = followUps.at(-1)
  if (!latest || !earliest) return null
  const isSingleDate = trend.length === 1

  return (
    <>
      {advice && <AdviceCard advice={advice} assessment={assessment} pillow={latest} />}
      <Card>
        {TREND_METRICS.map((metric) => (
          <TrendChart
            key={metric}
            metric={metric}
            points={trend}
            followUps={followUps}
            earliest={earliest}
            latest={latest}
            tint={metric === "comfort" ? assessment.primaryPosition : "secondaryText"}
          />
        ))}
        <Row
          aria-hidden
          columnGap="$md"
          flexWrap="wrap"
          justifyContent={isSingleDate ? "center" : "space-between"}
        >
          {!isSingleDate && <Text preset="caption">{formatDate(earliest.date)}</Text>}
          <Text preset="caption">{formatDate(latest.date)}</Text>
        </Row>
        {isSingleDate && <Text preset="caption">{t("followUps.trend.single")}</Text>}
        {trend.length < followUps.length && (
          <Text preset="caption">{t("followUps.trend.averaged")}</Text>
        )}
      </Card>
      {bestPillow && (
        <Card gap="$xs">
          <Text preset="label">{t("followUps.best.title")}</Text>
          <Text preset="strong">{formatFullPillowName(bestPillow.pillow, localization)}</Text>
          <Text preset="caption">
            {t("followUps.best.summary", {
              comfort: formatNumber(roundToStep(bestPillow.meanComfort, 0.1)),
              count: bestPillow.entryCount,
            })}
          </Text>
        </Card>
      )}
    </>
  )
}
