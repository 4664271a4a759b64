import {
  type FitSnapshot,
  getSupportRange,
  hasCommonHeight,
  joinMatches,
} from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"

import { HeightRuler } from "../HeightRuler"
import { Column } from "../Layout"
import { ListGroup, ValueRow } from "../List"
import { Section } from "../Section"

const MARKED_MATCH_COUNT = 3

export function RangesSection({ snapshot }: { snapshot: FitSnapshot }) {
  const { t, formatRange, formatSpokenRange } = useLocalization()
  const { targets, matches } = snapshot.result
  const supportRange = getSupportRange(targets)
  const markers = joinMatches(matches.slice(0, MARKED_MATCH_COUNT), snapshot.products).map(
    ({ product }, index) => ({
      label: `${index + 1}. ${product.modelName}`,
      heightCm: product.compressedHeightCm,
    }),
  )
  return (
    <Section title={t("results.ranges")}>
      <ListGroup>
        <Column padding="$lg" paddingBottom="$sm">
          <HeightRuler
            targets={targets}
            primaryPosition={snapshot.assessment.primaryPosition}
            markers={markers}
          />
        </Column>
        <ValueRow
          title={t("results.supportRange")}
          value={formatRange(supportRange)}
          spokenValue={formatSpokenRange(supportRange)}
          subtitle={hasCommonHeight(targets) ? undefined : t("results.rangeGap")}
        />
      </ListGroup>
    </Section>
  )
}
