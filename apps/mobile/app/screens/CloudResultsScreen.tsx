import { Screen } from "@/components/Screen"
import { useLocalization } from "@/i18n/localization"

export function CloudResultsScreen() {
  return <Screen title={useLocalization().t("cloudResults.title")} />
}
