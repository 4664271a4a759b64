import type { CloudResult } from "@loftline/api-contract"
import { bundledCatalog, listProducts } from "@loftline/fit-engine"
import { useState } from "react"
import { FlatList } from "react-native"

import { useLocalization } from "@/i18n/localization"
import { SPACING } from "@/theme/metrics"

import { Disclaimer } from "../results/Disclaimer"
import { SCREEN_PADDING } from "../Screen"
import { Text } from "../Text"
import { CloudResultCard } from "./CloudResultCard"

export function CloudResultList({ results }: { results: CloudResult[] }) {
  const { t } = useLocalization()
  const [productsById] = useState(
    () => new Map(listProducts(bundledCatalog).map((product) => [product.variantId, product])),
  )
  return (
    <FlatList
      data={results}
      renderItem={({ item }) => <CloudResultCard result={item} productsById={productsById} />}
      initialNumToRender={4}
      contentContainerStyle={[SCREEN_PADDING, { gap: SPACING.lg }]}
      ListHeaderComponent={<Text preset="caption">{t("cloudResults.introduction")}</Text>}
      ListFooterComponent={Disclaimer}
      tabIndex={0}
    />
  )
}
