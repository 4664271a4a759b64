import type { FollowUp } from "@loftline/fit-engine"
import { useState } from "react"

import { useLocalization } from "@/i18n/localization"
import { useSavedFitsStore, useToastStore } from "@/stores/appStores"

import { Button } from "../Button"
import { ConfirmDialog } from "../ConfirmDialog"

interface DeleteFollowUpButtonProps {
  followUp: FollowUp
  onDeleted(): void
}

export function DeleteFollowUpButton({ followUp, onDeleted }: DeleteFollowUpButtonProps) {
  const { t, formatDate } = useLocalization()
  const deleteFollowUp = useSavedFitsStore((state) => state.deleteFollowUp)
  const showToast = useToastStore((state) => state.showToast)
  const [isConfirming, setIsConfirming] = useState(false)

  async function handleConfirm() {
    await deleteFollowUp(followUp)
    showToast(t("followUps.delete.done"))
    setIsConfirming(false)
    onDeleted()
  }

  return (
    <>
      <Button
        variant="destructive"
        label={t("followUps.delete.action")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("followUps.delete.title")}
          message={t("followUps.delete.message", { date: formatDate(followUp.date) })}
          confirmLabel={t("common.delete")}
          failureMessage={t("storage.deleteFailed")}
          onConfirm={handleConfirm}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
