import type { FitSnapshot, ProductMatch } from "@loftline/fit-engine"
import { useWindowDimensions } from "react-native"

import { useLocalization } from "@/i18n/localization"
import { describeRangeFit } from "@/i18n/matchText"
import { formatFirmness, formatLoft, formatMaterials, formatProductName } from "@/i18n/productText"

import { Column, Divider, Row } from "../Layout"
import { ScoreRing } from "../ScoreRing"
import { Section } from "../Section"
import { SpokenGroup } from "../SpokenGroup"
import { Text } from "../Text"

export const COLUMN_LETTERS = ["A", "B", "C"]

/** Above this text scale a column is narrower than a word, so the values are stacked. */
const MAX_COLUMN_FONT_SCALE = 1.15

interface Attribute {
  title: string
  formatValue(product: ProductMatch["product"]): string
}

export function ComparisonTable({
  snapshot,
  entries,
}: {
  snapshot: FitSnapshot
  entries: ProductMatch[]
}) {
  const localization = useLocalization()
  const { t, formatLength } = localization
  const isStacked = useWindowDimensions().fontScale > MAX_COLUMN_FONT_SCALE
  const fontSize = entries.length > 2 && !isStacked ? 13 : 14
  const attributes: Attribute[] = [
    {
      title: t("product.compressedHeight"),
      formatValue: (product) => formatLength(product.compressedHeightCm),
    },
    ...snapshot.result.targets.map((target): Attribute => ({
      title: t(`results.heroLabel.${target.position}`),
      formatValue: (product) => describeRangeFit(product.compressedHeightCm, target, localization),
    })),
    { title: t("product.loft"), formatValue: (product) => formatLoft(product, localization) },
    {
      title: t("product.firmness"),
      formatValue: (product) => formatFirmness(product, localization),
    },
    {
      title: t("product.materials"),
      formatValue: ({ materials, coverKnown }) =>
        formatMaterials(materials, localization) +
        (coverKnown ? "" : `. ${t("product.coverUnknown")}`),
    },
    {
      title: t("product.adjustable"),
      formatValue: ({ adjustable }) => t(adjustable ? "common.yes" : "common.no"),
    },
  ]

  return (
    <Column gap="$lg">
      <Row alignItems="flex-start" gap="$sm">
        {entries.map(({ match, product }, index) => (
          <Column key={match.variantId} alignItems="flex-start" flex={1} gap="$sm" minWidth={0}>
            <ScoreRing score={match.score} position={snapshot.assessment.primaryPosition} />
            <Text
              preset="captionStrong"
              fontSize={fontSize}
            >{`${COLUMN_LETTERS[index]}. ${product.brandLabel}`}</Text>
          </Column>
        ))}
      </Row>
      {attributes.map(({ title, formatValue }) => (
        <Column key={title} gap="$lg">
          <Divider />
          <Section title={title}>
            <Column flexDirection={isStacked ? "column" : "row"} gap="$sm">
              {entries.map(({ product }, index) => (
                <SpokenGroup
                  key={product.variantId}
                  label={`${formatProductName(product, localization)}: ${formatValue(product)}`}
                  style={!isStacked && { flex: 1 }}
                >
                  <Text preset="caption" color="$text" fontSize={fontSize}>
                    {isStacked
                      ? `${COLUMN_LETTERS[index]}. ${formatValue(product)}`
                      : formatValue(product)}
                  </Text>
                </SpokenGroup>
              ))}
            </Column>
          </Section>
        </Column>
      ))}
    </Column>
  )
}
