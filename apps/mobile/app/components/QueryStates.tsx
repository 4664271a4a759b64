import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash"
import { ActivityIndicator } from "react-native"

import { useLocalization } from "@/i18n/localization"
import { usePalette } from "@/theme/ThemeProvider"
import { useAnnouncement } from "@/utils/useAnnouncement"

import { Button } from "./Button"
import { EmptyState } from "./EmptyState"
import { Column } from "./Layout"

export function LoadingState({ label }: { label: string }) {
  return (
    <Column paddingVertical="$xxl">
      <ActivityIndicator accessible aria-label={label} color={usePalette().secondaryText} />
    </Column>
  )
}

export function OfflineState({ title, onRetry }: { title: string; onRetry(): void }) {
  const { t } = useLocalization()
  useAnnouncement(title)
  return (
    <EmptyState icon={WifiSlashIcon} title={title} message={t("account.connection.signIn")}>
      <Button variant="secondary" label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  )
}
