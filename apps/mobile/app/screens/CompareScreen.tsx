import { COLUMN_LETTERS, ComparisonTable } from "@/components/compare/ComparisonTable"
import { HeightRuler } from "@/components/HeightRuler"
import { Card } from "@/components/Layout"
import { Notice } from "@/components/Notice"
import { Screen } from "@/components/Screen"
import { useLocalization } from "@/i18n/localization"
import { formatProductName } from "@/i18n/productText"
import type { ScreenProps } from "@/navigators/routes"

export function CompareScreen({ route }: ScreenProps<"Compare">) {
  const { snapshot, entries } = route.params
  const localization = useLocalization()
  const { t } = localization
  const markers = entries.map(({ product }, index) => ({
    label: `${COLUMN_LETTERS[index]}. ${formatProductName(product, localization)}`,
    heightCm: product.compressedHeightCm,
  }))
  return (
    <Screen title={t("fitTools.compare.title")}>
      <Card>
        <HeightRuler
          targets={snapshot.result.targets}
          primaryPosition={snapshot.assessment.primaryPosition}
          markers={markers}
        />
      </Card>
      <ComparisonTable snapshot={snapshot} entries={entries} />
      <Notice message={t("product.confirm")} />
    </Screen>
  )
}
