import type { FitSnapshot } from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"
import { formatDefaultFitName } from "@/i18n/savedFitText"
import { useAssessmentStore, useSavedFitsStore, useToastStore } from "@/stores/appStores"

/** Returns the action that saves `snapshot`, which must be the current assessment's. */
export function useFitSaver(snapshot: FitSnapshot): () => Promise<void> {
  const localization = useLocalization()
  const saveFit = useSavedFitsStore((state) => state.saveFit)
  const finishAssessment = useAssessmentStore((state) => state.finishAssessment)
  const showToast = useToastStore((state) => state.showToast)
  return async () => {
    const defaultName = formatDefaultFitName(snapshot.assessment, localization)
    await finishAssessment(() => saveFit(snapshot, defaultName))
    showToast(localization.t("savedFits.saved"))
  }
}
