import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle"

import { RecoveryView } from "@/components/RecoveryView"
import { useLocalization } from "@/i18n/localization"
import { useAppNavigation } from "@/navigators/routes"

/** Replaces a screen that threw. The stores are above the navigator, so the reset keeps all data. */
export function ErrorScreen() {
  const navigation = useAppNavigation()
  const { t } = useLocalization()
  return (
    <RecoveryView
      icon={WarningCircleIcon}
      title={t("about.crash.title")}
      message={t("about.crash.body")}
      actionLabel={t("about.crash.recover")}
      onAction={() => navigation.reset({ routes: [{ name: "Home" }] })}
    />
  )
}
