import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass"
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle"

import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { useLocalization } from "@/i18n/localization"
import { usePersistenceStore } from "@/stores/appStores"
import { useAnnouncement } from "@/utils/useAnnouncement"

/** Replaces the splash screen when storage is slow or cannot be listed. */
export function StartupScreen() {
  const { t } = useLocalization()
  const status = usePersistenceStore((state) => (state.status === "failed" ? "failed" : "slow"))
  const loadStoredData = usePersistenceStore((state) => state.loadStoredData)
  const title = t(`storage.startup.${status}.title`)
  useAnnouncement(title)
  return (
    <Screen
      header={
        <Text
          preset="title"
          role="heading"
          aria-level={1}
          flexShrink={0}
          paddingHorizontal="$xl"
          paddingVertical="$md"
        >
          {t("common.appName")}
        </Text>
      }
      footer={<Button label={t("common.retry")} onPress={loadStoredData} />}
    >
      <EmptyState
        icon={status === "failed" ? WarningCircleIcon : HourglassIcon}
        title={title}
        message={t(`storage.startup.${status}.body`)}
      />
    </Screen>
  )
}
