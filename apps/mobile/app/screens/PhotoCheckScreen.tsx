import { Screen } from "@/components/Screen"
import { useLocalization } from "@/i18n/localization"

export function PhotoCheckScreen() {
  return <Screen title={useLocalization().t("photo.title")} />
}
