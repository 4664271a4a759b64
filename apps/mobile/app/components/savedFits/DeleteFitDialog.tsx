import type { SavedFit } from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"
import { formatFitName } from "@/i18n/savedFitText"
import { useFollowUps, useSavedFitsStore, useToastStore } from "@/stores/appStores"

import { ConfirmDialog } from "../ConfirmDialog"

interface DeleteFitDialogProps {
  fit: SavedFit
  onDeleted(): void
  onDismiss(): void
}

export function DeleteFitDialog({ fit, onDeleted, onDismiss }: DeleteFitDialogProps) {
  const localization = useLocalization()
  const { t } = localization
  const deleteFit = useSavedFitsStore((state) => state.deleteFit)
  const showToast = useToastStore((state) => state.showToast)
  const followUpCount = useFollowUps(fit.id).length
  const name = formatFitName(fit, localization)

  async function handleConfirm() {
    await deleteFit(fit.id)
    showToast(t("savedFits.delete.done"))
    onDeleted()
  }

  return (
    <ConfirmDialog
      title={t("savedFits.delete.title")}
      message={
        followUpCount === 0
          ? t("savedFits.delete.message", { name })
          : t("savedFits.delete.messageWithFollowUps", { name, count: followUpCount })
      }
      confirmLabel={t("common.delete")}
      failureMessage={t("storage.deleteFailed")}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  )
}
