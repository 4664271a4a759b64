import type { CloudResult } from "@loftline/api-contract"
import type { Product } from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"
import { formatEstimatedHeight, formatSpokenHeight } from "@/i18n/productText"

import { HeightRuler } from "../HeightRuler"
import { Card, Column, Divider } from "../Layout"
import { SpokenGroup } from "../SpokenGroup"
import { Text } from "../Text"

interface CloudResultCardProps {
  result: CloudResult
  productsById: ReadonlyMap<string, Product>
}

export function CloudResultCard({ result, productsById }: CloudResultCardProps) {
  const { t, formatDate } = useLocalization()
  const { targets, topVariantIds } = result.summary
  return (
    <Card testID="cloud-result">
      <Text preset="title" role="heading" aria-level={2}>
        {formatDate(result.createdAt)}
      </Text>
      {targets[0] && <HeightRuler targets={targets} primaryPosition={targets[0].position} />}
      {topVariantIds.length > 0 && (
        <Column gap="$md">
          <Divider />
          <Text preset="label">{t("results.matches.title")}</Text>
          {topVariantIds.map((variantId, index) => (
            <PillowSummary key={index} product={productsById.get(variantId)} />
          ))}
        </Column>
      )}
    </Card>
  )
}

/** `product` is undefined when the result names a variant that this release's catalog lacks. */
function PillowSummary({ product }: { product: Product | undefined }) {
  const localization = useLocalization()
  const { t, language } = localization
  if (!product) return <Text preset="secondary">{t("cloudResults.unknownPillow")}</Text>
  const { modelName, brandLabel, variantLabel } = product
  const height = formatEstimatedHeight(product, localization)
  const spokenHeight = formatSpokenHeight(product, localization)
  return (
    <SpokenGroup label={[modelName, brandLabel, variantLabel[language], spokenHeight].join(". ")}>
      <Text>{modelName}</Text>
      <Text preset="caption">{[brandLabel, variantLabel[language], height].join(" · ")}</Text>
    </SpokenGroup>
  )
}
