import type { PhotoMeasures } from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"

import { Divider } from "../Layout"
import { ValueRow } from "../List"

export function DimensionRows({
  measures,
}: {
  measures: Pick<PhotoMeasures, "shoulderBreadthCm" | "headWidthCm">
}) {
  const { t, formatLength } = useLocalization()
  const subtitle = t("photo.estimates.label")
  return (
    <>
      <ValueRow
        title={t("results.method.shoulder")}
        value={formatLength(measures.shoulderBreadthCm)}
        subtitle={subtitle}
      />
      <Divider marginHorizontal="$lg" />
      <ValueRow
        title={t("results.method.head")}
        value={formatLength(measures.headWidthCm)}
        subtitle={subtitle}
      />
    </>
  )
}
