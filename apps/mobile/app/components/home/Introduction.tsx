import { useLocalization } from "@/i18n/localization"

import { PillowHeightDrawing } from "../illustrations/PillowHeightDrawing"
import { Column } from "../Layout"
import { Text } from "../Text"

export function Introduction() {
  const { t } = useLocalization()
  return (
    <>
      <PillowHeightDrawing position="side" />
      <Column gap="$sm">
        <Text preset="headline">{t("home.headline")}</Text>
        <Text preset="secondary">{t("home.introduction")}</Text>
      </Column>
    </>
  )
}
