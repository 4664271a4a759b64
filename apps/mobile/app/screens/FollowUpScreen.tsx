import { createFreeTextPillow, isAssessmentPaused } from "@loftline/fit-engine"
import { useEffect, useState } from "react"

import { Button } from "@/components/Button"
import { ErrorMessage } from "@/components/ErrorMessage"
import { DeleteFollowUpButton } from "@/components/followUps/DeleteFollowUpButton"
import { DiscardChangesGuard } from "@/components/followUps/DiscardChangesGuard"
import { FollowUpFields } from "@/components/followUps/FollowUpFields"
import { useFollowUpForm } from "@/components/followUps/useFollowUpForm"
import { Screen } from "@/components/Screen"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { useServices } from "@/services/servicesContext"
import { useFollowUps, useSavedFit, useSavedFitsStore, useToastStore } from "@/stores/appStores"
import { useAsyncAction } from "@/utils/useAsyncAction"

export function FollowUpScreen({ navigation, route }: ScreenProps<"FollowUp">) {
  const { fitId, pickedPillow, measuredHeightCm } = route.params
  const { t } = useLocalization()
  const { createId } = useServices()
  const fit = useSavedFit(fitId)
  const followUps = useFollowUps(fitId)
  const saveFollowUp = useSavedFitsStore((state) => state.saveFollowUp)
  const showToast = useToastStore((state) => state.showToast)
  // The ID is fixed on mount, so that retrying a failed save cannot add a second entry.
  const [followUpId] = useState(() => route.params.followUpId ?? createId())
  const [original] = useState(() => followUps.find(({ id }) => id === followUpId))
  const [isFinished, setIsFinished] = useState(false)
  const measuredPillow = measuredHeightCm
    ? createFreeTextPillow(t("followUps.ownPillow"))
    : undefined
  const form = useFollowUpForm({
    original,
    latestPillow: followUps[0] ?? measuredPillow,
    pickedPillow,
    measuredHeightCm,
    isPaused: !fit || isAssessmentPaused(fit.assessment),
  })
  const { runAction, isPending, hasFailed } = useAsyncAction(async () => {
    const answers = form.submitForm()
    if (!answers) return
    await saveFollowUp(fitId, followUpId, answers)
    showToast(t("followUps.saved"))
    setIsFinished(true)
  })
  // Closing in an effect lets the discard guard see `isFinished` first.
  useEffect(() => {
    if (isFinished) navigation.goBack()
  }, [isFinished, navigation])

  return (
    <Screen
      title={t(original ? "followUps.editTitle" : "followUps.newTitle")}
      footer={
        <>
          <ErrorMessage message={form.isRejected ? t("followUps.hasErrors") : null} />
          <ErrorMessage message={hasFailed ? t("storage.saveFailed") : null} />
          <Button label={t("followUps.save")} busy={isPending} onPress={runAction} />
        </>
      }
    >
      <FollowUpFields
        form={form}
        onOpenPillowPicker={() => navigation.navigate("PillowPicker", { fitId })}
      />
      {original && (
        <DeleteFollowUpButton followUp={original} onDeleted={() => setIsFinished(true)} />
      )}
      <DiscardChangesGuard hasChanges={form.isDirty && !isFinished} />
    </Screen>
  )
}
