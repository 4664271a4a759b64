import {
  type FitSnapshot,
  MATTRESS_SINK_CM,
  MINIMUM_STOMACH_MID_CM,
  RANGE_HALF_WIDTH_CM,
  TARGET_LIMITS,
} from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"

import { ListGroup, ValueRow } from "../List"
import { Section } from "../Section"

export function MethodSection({ snapshot }: { snapshot: FitSnapshot }) {
  const { t, formatLength, formatRange, formatSpokenRange } = useLocalization()
  const { assessment, bodyDimensions, result } = snapshot
  const formatFineLength = (lengthCm: number) => formatLength(lengthCm, "fine")
  const rangeFormula = t("results.method.rangeFormula", {
    margin: formatFineLength(RANGE_HALF_WIDTH_CM),
    min: formatFineLength(TARGET_LIMITS.minCm),
    max: formatFineLength(TARGET_LIMITS.maxCm),
  })
  return (
    <Section title={t("results.method.title")}>
      <ListGroup>
        <ValueRow
          title={t("results.method.shoulder")}
          value={formatFineLength(bodyDimensions.shoulderBreadthCm)}
          subtitle={t(`results.method.source.${bodyDimensions.shoulderSource}`)}
        />
        <ValueRow
          title={t("results.method.head")}
          value={formatFineLength(bodyDimensions.headWidthCm)}
          subtitle={t(`results.method.source.${bodyDimensions.headSource}`)}
        />
        <ValueRow
          title={t("results.method.sink")}
          value={formatFineLength(MATTRESS_SINK_CM[assessment.mattress])}
          subtitle={t(`results.method.mattress.${assessment.mattress}`)}
        />
        {result.targets.flatMap((target) => [
          <ValueRow
            key={`${target.position}-midpoint`}
            title={t(`results.method.midpoint.${target.position}`)}
            value={formatFineLength(target.midCm)}
            subtitle={t(`results.method.formula.${target.position}`, {
              minimum: formatFineLength(MINIMUM_STOMACH_MID_CM),
            })}
          />,
          <ValueRow
            key={`${target.position}-range`}
            title={t(`results.method.range.${target.position}`)}
            value={formatRange(target, "fine")}
            spokenValue={formatSpokenRange(target, "fine")}
            subtitle={rangeFormula}
          />,
        ])}
      </ListGroup>
    </Section>
  )
}
