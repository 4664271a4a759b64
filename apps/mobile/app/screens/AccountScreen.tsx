import { Screen } from "@/components/Screen"
import { useLocalization } from "@/i18n/localization"

export function AccountScreen() {
  return <Screen title={useLocalization().t("account.title")} />
}
