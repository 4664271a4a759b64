import {
  ADJUSTABLE_PREFERENCES,
  MATERIALS,
  MATTRESS_FIRMNESSES,
  SLEEP_POSITIONS,
  togglePosition,
  toggleSelection,
} from "@loftline/fit-engine"
import { useState } from "react"

import { StepHeader } from "@/components/assessment/StepHeader"
import { Button } from "@/components/Button"
import { CheckboxGroup, RadioGroup } from "@/components/Choice"
import { ErrorMessage } from "@/components/ErrorMessage"
import { MattressDrawing } from "@/components/illustrations/MattressDrawing"
import { PositionDrawing } from "@/components/illustrations/PositionDrawing"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { useAssessmentStore } from "@/stores/appStores"

export function PreferencesScreen({ navigation, route }: ScreenProps<"Preferences">) {
  const { t } = useLocalization()
  const draft = useAssessmentStore((state) => state.draft)
  const updateDraft = useAssessmentStore((state) => state.updateDraft)
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const isEditing = route.params?.isEditing
  const hasPosition = draft.positions.length > 0

  function handleSubmit() {
    if (!hasPosition) setWasSubmitted(true)
    else if (isEditing) navigation.goBack()
    else navigation.navigate("Results")
  }

  return (
    <Screen
      header={
        <StepHeader title={t("assessment.preferences.title")} step={3} isEditing={isEditing} />
      }
      footer={
        <>
          <ErrorMessage
            message={
              wasSubmitted && !hasPosition ? t("assessment.preferences.positionsError") : null
            }
          />
          <Button
            label={t(isEditing ? "assessment.updateResults" : "assessment.preferences.calculate")}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <Section
        title={t("assessment.preferences.positions")}
        hint={t("assessment.preferences.positionsHint")}
      >
        <CheckboxGroup
          label={t("assessment.preferences.positions")}
          options={SLEEP_POSITIONS}
          getLabel={(position) => t(`common.position.${position}`)}
          renderIllustration={(position) => <PositionDrawing position={position} />}
          values={draft.positions}
          onToggle={(position) => updateDraft(togglePosition(draft, position))}
        />
      </Section>
      {draft.positions.length > 1 && (
        <Section
          title={t("assessment.preferences.primaryPosition")}
          hint={t("assessment.preferences.primaryHint")}
        >
          <RadioGroup
            label={t("assessment.preferences.primaryPosition")}
            options={draft.positions}
            getLabel={(position) => t(`assessment.preferences.primaryOption.${position}`)}
            value={draft.primaryPosition}
            onChange={(primaryPosition) => updateDraft({ primaryPosition })}
          />
        </Section>
      )}
      <Section
        title={t("assessment.preferences.mattress")}
        hint={t("assessment.preferences.mattressHint")}
      >
        <RadioGroup
          label={t("assessment.preferences.mattress")}
          options={MATTRESS_FIRMNESSES}
          getLabel={(firmness) => t(`assessment.preferences.mattressOption.${firmness}`)}
          renderIllustration={(firmness) => <MattressDrawing firmness={firmness} />}
          value={draft.mattress}
          onChange={(mattress) => updateDraft({ mattress })}
        />
      </Section>
      <Section
        title={t("assessment.preferences.adjustable")}
        hint={t("assessment.preferences.adjustableHint")}
      >
        <RadioGroup
          label={t("assessment.preferences.adjustable")}
          options={ADJUSTABLE_PREFERENCES}
          getLabel={(option) => t(`assessment.preferences.adjustableOption.${option}`)}
          value={draft.adjustablePref}
          onChange={(adjustablePref) => updateDraft({ adjustablePref })}
        />
      </Section>
      <Section title={t("assessment.preferences.avoidMaterials")}>
        <CheckboxGroup
          label={t("assessment.preferences.avoidMaterials")}
          options={MATERIALS}
          getLabel={(material) => t(`common.material.${material}`)}
          values={draft.avoidMaterials}
          onToggle={(material) =>
            updateDraft({
              avoidMaterials: toggleSelection(MATERIALS, draft.avoidMaterials, material),
            })
          }
        />
      </Section>
    </Screen>
  )
}
