import { Screen } from "@/components/Screen"
import { useLocalization } from "@/i18n/localization"

export function HelpScreen() {
  return <Screen title={useLocalization().t("help.title")} />
}
