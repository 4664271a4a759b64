import type { FitSnapshot } from "@loftline/fit-engine"
import { CheckIcon } from "phosphor-react-native/src/icons/Check"

import { useLocalization } from "@/i18n/localization"
import { useAppNavigation } from "@/navigators/routes"
import { useSavedFit } from "@/stores/appStores"
import { useAsyncAction } from "@/utils/useAsyncAction"

import { useFitSaver } from "./useFitSaver"
import { Button } from "../Button"
import { ErrorMessage } from "../ErrorMessage"

export function SaveFitButton({ snapshot }: { snapshot: FitSnapshot }) {
  const navigation = useAppNavigation()
  const { t } = useLocalization()
  const fitId = snapshot.assessment.id
  const isSaved = useSavedFit(fitId) !== undefined
  const { runAction, isPending, hasFailed } = useAsyncAction(useFitSaver(snapshot))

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
