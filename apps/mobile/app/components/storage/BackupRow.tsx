import { ExportIcon } from "phosphor-react-native/src/icons/Export"

import { useLocalization } from "@/i18n/localization"
import { createBackupFile } from "@/services/backup/backupFile"
import { useServices } from "@/services/servicesContext"
import { useSavedFitsStore, useToastStore } from "@/stores/appStores"
import { useAsyncAction } from "@/utils/useAsyncAction"

import { ActionRow } from "../List"

export function BackupRow() {
  const { t } = useLocalization()
  const { fileSharing } = useServices()
  const hasFits = useSavedFitsStore((state) => state.fits.length > 0)
  const exportRecords = useSavedFitsStore((state) => state.exportRecords)
  const showToast = useToastStore((state) => state.showToast)
  // No success toast: the share sheet does not report whether the file was kept.
  const { runAction, isPending } = useAsyncAction(async () => {
    try {
      const { fileName, json } = createBackupFile(await exportRecords(), new Date())
      await fileSharing.shareJsonFile(fileName, json)
    } catch {
      showToast(t("storage.backup.failed"), "error")
    }
  })
  return (
    <ActionRow
      icon={ExportIcon}
      title={t("storage.backup.action")}
      subtitle={t(hasFits ? "storage.backup.hint" : "storage.backup.emptyHint")}
      disabled={!hasFits || isPending}
      onPress={runAction}
    />
  )
}
