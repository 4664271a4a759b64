import type { Assessment } from "@loftline/fit-engine"
import { useState } from "react"

import { useLocalization } from "@/i18n/localization"
import { listResumeRoutes } from "@/navigators/resumeRoutes"
import { useAppNavigation } from "@/navigators/routes"
import { useAppStores } from "@/stores/appStores"

import { Button } from "../Button"
import { Dialog } from "../Dialog"

/**
 * Starts an assessment, from the answers of `source` if given, and asks first when that would
 * replace an unfinished one. The caller renders `confirmationDialog`.
 */
export function useAssessmentStart(source?: Assessment) {
  const { t } = useLocalization()
  const navigation = useAppNavigation()
  const assessmentStore = useAppStores().assessment
  const [isConfirming, setIsConfirming] = useState(false)

  function startAssessment() {
    setIsConfirming(false)
    assessmentStore.getState().startAssessment(source)
    navigation.navigate("Safety")
  }

  function requestStart() {
    if (assessmentStore.getState().isUnfinished) setIsConfirming(true)
    else startAssessment()
  }

  function resumeAssessment() {
    setIsConfirming(false)
    // A second tap during the transition would push every step again.
    if (!navigation.isFocused()) return
    for (const route of listResumeRoutes(assessmentStore.getState().draft)) navigation.push(route)
  }

  const confirmationDialog = isConfirming && (
    <Dialog
      title={t("assessment.unfinished.replaceTitle")}
      message={t("assessment.unfinished.replaceBody")}
      onDismiss={() => setIsConfirming(false)}
    >
      <Button label={t("assessment.unfinished.resume")} onPress={resumeAssessment} />
      <Button
        variant="destructive"
        label={t("assessment.unfinished.replace")}
        onPress={startAssessment}
      />
    </Dialog>
  )

  return { requestStart, resumeAssessment, confirmationDialog }
}
