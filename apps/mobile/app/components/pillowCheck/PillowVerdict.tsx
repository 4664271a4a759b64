import {
  type FitSnapshot,
  getHeightCorrectionCm,
  getRangeRelation,
  getTarget,
} from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"
import { describeRangeFit } from "@/i18n/matchText"
import { useAnnouncement } from "@/utils/useAnnouncement"

import { HeightRuler } from "../HeightRuler"
import { HeroCard } from "../HeroCard"
import { Card } from "../Layout"
import { ListGroup, ValueRow } from "../List"
import { Notice } from "../Notice"
import { Section } from "../Section"
import { Text } from "../Text"

const ADJUSTMENT_METHODS = ["fill", "insert", "towel"] as const

export function PillowVerdict({
  snapshot: { assessment, result },
  heightCm,
}: {
  snapshot: FitSnapshot
  heightCm: number
}) {
  const localization = useLocalization()
  const { t, lengthSymbol, formatLengthValue, formatSpokenLength } = localization
  const target = getTarget(result.targets, assessment.primaryPosition)
  const relation = getRangeRelation(heightCm, target)
  const heroCm =
    relation === "inside" ? heightCm : Math.abs(getHeightCorrectionCm(heightCm, target))
  const verdict = t(`fitTools.check.verdict.${relation}`)
  const rangeFit = `${describeRangeFit(heightCm, target, localization)}.`
  useAnnouncement(`${verdict}: ${formatSpokenLength(heroCm)}`)

  return (
    <>
      <HeroCard
        label={verdict}
        value={formatLengthValue(heroCm)}
        unit={lengthSymbol}
        spokenValue={formatSpokenLength(heroCm)}
        tint={target.position}
      >
        <Text preset="caption">
          {relation === "inside" ? rangeFit : `${rangeFit} ${t("fitTools.check.correctionNote")}`}
        </Text>
      </HeroCard>
      <Card>
        <HeightRuler
          targets={result.targets}
          primaryPosition={target.position}
          markers={[{ label: t("fitTools.check.yourPillow"), heightCm }]}
        />
      </Card>
      {relation === "inside" ? (
        <Notice message={t("fitTools.check.fitsNote")} />
      ) : (
        <Section title={t("fitTools.check.howTo")}>
          <ListGroup>
            {ADJUSTMENT_METHODS.map((method) => (
              <ValueRow
                key={method}
                title={t(`fitTools.check.${relation}.${method}.title`)}
                subtitle={t(`fitTools.check.${relation}.${method}.body`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  )
}
