import type { Assessment } from "@loftline/fit-engine"
import { type PhotoEstimate, previewSideTarget } from "@loftline/photo-engine"

import { useLocalization } from "@/i18n/localization"

import { DimensionRows } from "./DimensionRows"
import { Button } from "../Button"
import { HeroCard } from "../HeroCard"
import { PositionDrawing } from "../illustrations/PositionDrawing"
import { ListGroup } from "../List"
import { Section } from "../Section"
import { Text } from "../Text"

interface PhotoEstimatesProps {
  assessment: Assessment
  estimate: PhotoEstimate
  onDiscard(): void
}

export function PhotoEstimates({ assessment, estimate, onDiscard }: PhotoEstimatesProps) {
  const { t, lengthSymbol, formatRange, formatRangeValue, formatSpokenRange } = useLocalization()
  const target = previewSideTarget(assessment, estimate)
  const baselineRange = formatRange(previewSideTarget(assessment, null))
  return (
    <Section title={t("photo.estimates.title")}>
      <ListGroup>
        <DimensionRows measures={estimate} />
      </ListGroup>
      <HeroCard
        label={t("results.heroLabel.side")}
        value={formatRangeValue(target)}
        unit={lengthSymbol}
        spokenValue={formatSpokenRange(target)}
        tint="side"
        illustration={<PositionDrawing position="side" />}
      >
        <Text preset="caption">
          {t("photo.estimates.withPhotos", {
            mattress: t(`results.method.mattress.${assessment.mattress}`).toLowerCase(),
          })}
        </Text>
        <Text preset="captionStrong">
          {baselineRange === formatRange(target)
            ? t("photo.estimates.unchanged")
            : t("photo.estimates.withoutPhotos", { range: baselineRange })}
        </Text>
      </HeroCard>
      <Text preset="caption">{t("photo.estimates.caveat")}</Text>
      <Button variant="secondary" label={t("photo.estimates.discard")} onPress={onDiscard} />
    </Section>
  )
}
