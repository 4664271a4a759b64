import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass"
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle"

import { RecoveryView } from "@/components/RecoveryView"
import { useLocalization } from "@/i18n/localization"
import { usePersistenceStore } from "@/stores/appStores"

/** Replaces the splash screen when storage is slow or cannot be listed. */
export function StartupScreen() {
  const { t } = useLocalization()
  const status = usePersistenceStore((state) => (state.status === "failed" ? "failed" : "slow"))
  const loadStoredData = usePersistenceStore((state) => state.loadStoredData)
  return (
    <RecoveryView
      icon={status === "failed" ? WarningCircleIcon : HourglassIcon}
      title={t(`storage.startup.${status}.title`)}
      message={t(`storage.startup.${status}.body`)}
      actionLabel={t("common.retry")}
      onAction={loadStoredData}
    />
  )
}
