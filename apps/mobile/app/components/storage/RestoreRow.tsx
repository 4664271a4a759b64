import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple"
import { useState } from "react"

import { useLocalization } from "@/i18n/localization"
import { pickBackup } from "@/services/backup/pickBackup"
import { useServices } from "@/services/servicesContext"
import { useSavedFitsStore } from "@/stores/appStores"
import { useAsyncAction } from "@/utils/useAsyncAction"

import { ActionRow } from "../List"
import { RestoreDialog, type RestorePreview } from "./RestoreDialog"

export function RestoreRow() {
  const { t } = useLocalization()
  const { pickTextFile } = useServices()
  const previewRestore = useSavedFitsStore((state) => state.previewRestore)
  const [preview, setPreview] = useState<RestorePreview | null>(null)
  const { runAction, isPending } = useAsyncAction(async () => {
    const picked = await pickBackup(pickTextFile)
    setPreview(
      picked && "backup" in picked
        ? { ...picked, plan: await previewRestore(picked.backup) }
        : picked,
    )
  })
  return (
    <>
      <ActionRow
        icon={DownloadSimpleIcon}
        title={t("storage.restore.action")}
        subtitle={t("storage.restore.hint")}
        disabled={isPending}
        onPress={runAction}
      />
      {preview && <RestoreDialog preview={preview} onClose={() => setPreview(null)} />}
    </>
  )
}
