import type { FitSnapshot } from "@loftline/fit-engine"
import { CheckIcon } from "phosphor-react-native/src/icons/Check"

import { useLocalization } from "@/i18n/localization"
import { formatDefaultFitName } from "@/i18n/savedFitText"
import { useAppNavigation } from "@/navigators/routes"
import {
  useAssessmentStore,
  useSavedFit,
  useSavedFitsStore,
  useToastStore,
} from "@/stores/appStores"
import { useAsyncAction } from "@/utils/useAsyncAction"

import { Button } from "../Button"
import { ErrorMessage } from "../ErrorMessage"

export function SaveFitButton({ snapshot }: { snapshot: FitSnapshot }) {
  const navigation = useAppNavigation()
  const localization = useLocalization()
  const { t } = localization
  const fitId = snapshot.assessment.id
  const isSaved = useSavedFit(fitId) !== undefined
  const saveFit = useSavedFitsStore((state) => state.saveFit)
  const finishAssessment = useAssessmentStore((state) => state.finishAssessment)
  const showToast = useToastStore((state) => state.showToast)
  const { runAction, isPending, hasFailed } = useAsyncAction(async () => {
    const defaultName = formatDefaultFitName(snapshot.assessment, localization)
    await finishAssessment(() => saveFit(snapshot, defaultName))
    showToast(t("savedFits.saved"))
  })

  function openSavedFit() {
    navigation.popToTop()
    navigation.navigate("SavedFit", { fitId })
  }

  return (
    <>
      <ErrorMessage message={hasFailed ? t("storage.saveFailed") : null} />
      {isSaved ? (
        <Button
          variant="secondary"
          icon={CheckIcon}
          label={t("savedFits.view")}
          onPress={openSavedFit}
        />
      ) : (
        <Button label={t("savedFits.save")} busy={isPending} onPress={runAction} />
      )}
    </>
  )
}
