import { MAX_FIT_NAME_LENGTH, type SavedFit, validateFitName } from "@loftline/fit-engine"
import { useState } from "react"

import { useLocalization } from "@/i18n/localization"
import { formatFitName } from "@/i18n/savedFitText"
import { useSavedFitsStore, useToastStore } from "@/stores/appStores"
import { useAsyncAction } from "@/utils/useAsyncAction"

import { Button } from "../Button"
import { Dialog } from "../Dialog"
import { ErrorMessage } from "../ErrorMessage"
import { TextField } from "../TextField"

export function RenameFitDialog({ fit, onClose }: { fit: SavedFit; onClose(): void }) {
  const localization = useLocalization()
  const { t } = localization
  const renameFit = useSavedFitsStore((state) => state.renameFit)
  const showToast = useToastStore((state) => state.showToast)
  const currentName = formatFitName(fit, localization)
  const [name, setName] = useState(currentName)
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const nameError = validateFitName(name)
  const errorMessages = {
    required: wasSubmitted ? t("savedFits.rename.required") : null,
    tooLong: t("common.tooLong", { max: MAX_FIT_NAME_LENGTH }),
  }
  const { runAction, isPending, hasFailed } = useAsyncAction(async () => {
    setWasSubmitted(true)
    if (nameError) return
    if (name !== currentName) {
      await renameFit(fit.id, name)
      showToast(t("savedFits.rename.done"))
    }
    onClose()
  })

  return (
    <Dialog title={t("savedFits.rename.title")} onDismiss={() => !isPending && onClose()}>
      <TextField
        label={t("savedFits.rename.label")}
        error={nameError && errorMessages[nameError]}
        value={name}
        onChangeText={setName}
        onSubmitEditing={runAction}
        autoFocus
        returnKeyType="done"
        selectTextOnFocus
      />
      <ErrorMessage message={hasFailed ? t("storage.saveFailed") : null} />
      <Button label={t("savedFits.rename.confirm")} busy={isPending} onPress={runAction} />
    </Dialog>
  )
}
