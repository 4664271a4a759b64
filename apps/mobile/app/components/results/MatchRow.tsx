import { type FitSnapshot, getDisplayScore, type ProductMatch } from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"
import { describeReasons } from "@/i18n/matchText"
import {
  formatCoverWarning,
  formatEstimatedHeight,
  formatProductName,
  formatSpokenHeight,
} from "@/i18n/productText"
import { useAppNavigation } from "@/navigators/routes"

import { Column, Row } from "../Layout"
import { listStyles } from "../List"
import { ScoreRing } from "../ScoreRing"
import { Text } from "../Text"
import { Touchable } from "../Touchable"

interface MatchRowProps extends ProductMatch {
  rank: number
  snapshot: FitSnapshot
}

export function MatchRow({ rank, match, product, snapshot }: MatchRowProps) {
  const navigation = useAppNavigation()
  const localization = useLocalization()
  const { t, language } = localization
  const { primaryPosition, avoidMaterials } = snapshot.assessment
  const { targets } = snapshot.result
  const fill = t(`common.material.${product.fill}`)
  const height = formatEstimatedHeight(product, localization)
  const explanation = t("results.reason.why", {
    reasons: describeReasons(match, product, targets, localization),
  })
  const coverWarning = formatCoverWarning(product, avoidMaterials, localization)
  const spokenParts = [
    `${rank}. ${formatProductName(product, localization)}`,
    t("results.matches.score", { score: getDisplayScore(match.score) }),
    formatSpokenHeight(product, localization),
    fill,
    [explanation, coverWarning].filter(Boolean).join(" "),
  ]

  return (
    <Touchable
      role="button"
      label={spokenParts.join(". ")}
      testID="match-row"
      onPress={() =>
        navigation.navigate("ProductDetail", { match, product, targets, primaryPosition })
      }
      style={listStyles.row}
    >
      <Column flex={1} gap="$sm" paddingVertical="$xs">
        <Row gap="$md">
          <Column flex={1} gap={2}>
            <Text preset="label">{`${rank} · ${product.brandLabel}`}</Text>
            <Text preset="strong">{product.modelName}</Text>
            <Text preset="caption">{product.variantLabel[language]}</Text>
          </Column>
          <ScoreRing score={match.score} position={primaryPosition} />
        </Row>
        <Column gap={2}>
          <Text preset="captionStrong">{`${height} · ${fill}`}</Text>
          <Text preset="caption">{explanation}</Text>
          {coverWarning !== "" && (
            <Text preset="caption" color="$text">
              {coverWarning}
            </Text>
          )}
        </Column>
      </Column>
    </Touchable>
  )
}
