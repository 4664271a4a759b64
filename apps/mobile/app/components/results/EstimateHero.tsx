import { type FitSnapshot, getTarget, isAssessmentPaused } from "@loftline/fit-engine"
import type { PropsWithChildren } from "react"

import { useLocalization } from "@/i18n/localization"

import { HeroCard } from "../HeroCard"
import { PositionDrawing } from "../illustrations/PositionDrawing"
import { Text } from "../Text"

export function EstimateHero({
  snapshot: { assessment, result },
  children,
}: PropsWithChildren<{ snapshot: FitSnapshot }>) {
  const { t, lengthSymbol, formatRangeValue, formatSpokenRange } = useLocalization()
  const target = getTarget(result.targets, assessment.primaryPosition)
  return (
    <HeroCard
      label={t(`results.heroLabel.${target.position}`)}
      value={formatRangeValue(target)}
      unit={lengthSymbol}
      spokenValue={formatSpokenRange(target)}
      tint={target.position}
      illustration={<PositionDrawing position={target.position} />}
    >
      {isAssessmentPaused(assessment) && <Text preset="strong">{t("results.educationOnly")}</Text>}
      <Text preset="caption">{t("results.heroCaption")}</Text>
      {children}
    </HeroCard>
  )
}
