import { parseQuantity, PILLOW_HEIGHT_LIMITS } from "@loftline/fit-engine"
import { useRef, useState } from "react"

import { Button } from "@/components/Button"
import { ErrorMessage } from "@/components/ErrorMessage"
import { MeasuringSteps } from "@/components/pillowCheck/MeasuringSteps"
import { PillowHeightField } from "@/components/pillowCheck/PillowHeightField"
import { PillowVerdict } from "@/components/pillowCheck/PillowVerdict"
import { Disclaimer } from "@/components/results/Disclaimer"
import { useFitSaver } from "@/components/results/useFitSaver"
import { Screen } from "@/components/Screen"
import type { InputHandle } from "@/components/TextField"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { useSavedFit } from "@/stores/appStores"
import { useAsyncAction } from "@/utils/useAsyncAction"

const TYPICAL_HEAD_WEIGHT_KG = 4.5

export function PillowCheckScreen({ navigation, route }: ScreenProps<"PillowCheck">) {
  const { snapshot, fitId = snapshot.assessment.id } = route.params
  const { t, unitSystem, formatWeight } = useLocalization()
  const isSaved = useSavedFit(fitId) !== undefined
  const saveFit = useFitSaver(snapshot)
  const inputRef = useRef<InputHandle>(null)
  const [text, setText] = useState("")
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const parsed = parseQuantity(text, PILLOW_HEIGHT_LIMITS, unitSystem)
  const measuredHeightCm = (parsed.ok && parsed.value) || undefined
  const { runAction, isPending, hasFailed } = useAsyncAction(async () => {
    if (!isSaved) await saveFit()
    if (navigation.isFocused()) navigation.replace("FollowUp", { fitId, measuredHeightCm })
  })

  function handleChangeText(value: string) {
    setText(value)
    setWasSubmitted(false)
  }

  function handleSubmit() {
    setWasSubmitted(true)
    if (!measuredHeightCm) inputRef.current?.focus()
  }

  if (!wasSubmitted || !measuredHeightCm) {
    return (
      <Screen
        key="form"
        title={t("fitTools.check.title")}
        footer={<Button label={t("fitTools.check.submit")} onPress={handleSubmit} />}
      >
        <MeasuringSteps position={snapshot.assessment.primaryPosition} />
        <PillowHeightField
          ref={inputRef}
          label={t("fitTools.check.field")}
          hint={t("fitTools.check.fieldHint", { weight: formatWeight(TYPICAL_HEAD_WEIGHT_KG) })}
          invalid={wasSubmitted}
          value={text}
          onChangeText={handleChangeText}
          onSubmitEditing={handleSubmit}
        />
      </Screen>
    )
  }

  return (
    <Screen
      key="verdict"
      title={t("fitTools.check.title")}
      footer={
        <>
          <ErrorMessage message={hasFailed ? t("storage.saveFailed") : null} />
          <Button
            label={t(isSaved ? "fitTools.check.keep" : "fitTools.check.saveAndKeep")}
            busy={isPending}
            onPress={runAction}
          />
        </>
      }
    >
      <PillowVerdict snapshot={snapshot} heightCm={measuredHeightCm} />
      <Button
        variant="secondary"
        label={t("fitTools.check.measureAgain")}
        onPress={() => setWasSubmitted(false)}
      />
      <Disclaimer />
    </Screen>
  )
}
