import { useRef } from "react"
import { Keyboard } from "react-native"

import { LastMeasurementsOffer } from "@/components/assessment/LastMeasurementsOffer"
import { MeasurementField } from "@/components/assessment/MeasurementField"
import { StepHeader } from "@/components/assessment/StepHeader"
import { useMeasurementForm } from "@/components/assessment/useMeasurementForm"
import { Button } from "@/components/Button"
import { HeadTapeDrawing } from "@/components/illustrations/HeadTapeDrawing"
import { Column, Row } from "@/components/Layout"
import { PhotoCheckEntry } from "@/components/photo/PhotoCheckEntry"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import type { InputHandle } from "@/components/TextField"
import { UnitSystemToggle } from "@/components/UnitSystemToggle"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"

export function MeasurementsScreen({ navigation, route }: ScreenProps<"Measurements">) {
  const { t } = useLocalization()
  const form = useMeasurementForm()
  const heightRef = useRef<InputHandle>(null)
  const weightRef = useRef<InputHandle>(null)
  const headRef = useRef<InputHandle>(null)
  const isEditing = route.params?.isEditing

  /** Moves the focus to the first invalid field, if any. */
  function validateForm(): boolean {
    const invalidField = form.submitForm()
    const inputRefs = { heightCm: heightRef, weightKg: weightRef, headCircCm: headRef }
    if (invalidField) inputRefs[invalidField].current?.focus()
    else Keyboard.dismiss()
    return !invalidField
  }

  function handleSubmit() {
    if (!validateForm()) return
    if (isEditing) navigation.goBack()
    else navigation.navigate("Preferences")
  }

  return (
    <Screen
      header={
        <StepHeader title={t("assessment.measurements.title")} step={2} isEditing={isEditing} />
      }
      footer={
        <Button
          label={t(isEditing ? "assessment.updateResults" : "common.next")}
          onPress={handleSubmit}
        />
      }
    >
      <Column gap="$md">
        <Text preset="secondary">{t("assessment.measurements.introduction")}</Text>
        <UnitSystemToggle />
        <LastMeasurementsOffer onAccept={form.replaceValues} />
      </Column>
      <MeasurementField field="heightCm" form={form} ref={heightRef} onSubmit={handleSubmit} />
      <MeasurementField field="weightKg" form={form} ref={weightRef} onSubmit={handleSubmit} />
      <Column gap="$md">
        <MeasurementField field="headCircCm" form={form} ref={headRef} onSubmit={handleSubmit} />
        <Row gap="$md">
          <HeadTapeDrawing />
          <Text preset="caption" flex={1}>
            {t("assessment.measurements.headHint")}
          </Text>
        </Row>
      </Column>
      <PhotoCheckEntry onOpen={() => validateForm() && navigation.navigate("PhotoCheck")} />
    </Screen>
  )
}
