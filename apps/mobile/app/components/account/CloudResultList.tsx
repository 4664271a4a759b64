import type { CloudResult } from "@loftline/api-contract"
import { bundledCatalog, listProducts } from "@loftline/fit-engine"
import { useState } from "react"

import { useLocalization } from "@/i18n/localization"
import { SPACING } from "@/theme/metrics"

import { CardList } from "../CardList"
import { Disclaimer } from "../results/Disclaimer"
import { Text } from "../Text"
import { CloudResultCard } from "./CloudResultCard"

export function CloudResultList({ results }: { results: CloudResult[] }) {
  const { t } = useLocalization()
  const [productsById] = useState(
    () => new Map(listProducts(bundledCatalog).map((product) => [product.variantId, product])),
  )
  return (
    <CardList
      data={results}
      renderItem={({ item }) => <CloudResultCard result={item} productsById={productsById} />}
      initialNumToRender={4}
      ListHeaderComponent={<Text preset="caption">{t("cloudResults.introduction")}</Text>}
      ListHeaderComponentStyle={{ paddingBottom: SPACING.lg }}
      ListFooterComponent={Disclaimer}
      ListFooterComponentStyle={{ paddingTop: SPACING.xl }}
      tabIndex={0}
    />
  )
}
