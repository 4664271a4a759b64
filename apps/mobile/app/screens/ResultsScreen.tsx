import { bundledCatalog, createFitSnapshot, isDraftAnswered } from "@loftline/fit-engine"
import { HouseIcon } from "phosphor-react-native/src/icons/House"
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple"
import { useMemo } from "react"

import { PausedNotice } from "@/components/assessment/PausedNotice"
import { Button, IconButton } from "@/components/Button"
import { DeferredContent } from "@/components/DeferredContent"
import { EmptyState } from "@/components/EmptyState"
import { AllMatchesRow } from "@/components/results/AllMatchesRow"
import { AnswersSection } from "@/components/results/AnswersSection"
import { Disclaimer } from "@/components/results/Disclaimer"
import { EstimateHero } from "@/components/results/EstimateHero"
import { FitToolsSection } from "@/components/results/FitToolsSection"
import { MatchesSection } from "@/components/results/MatchesSection"
import { MethodSection } from "@/components/results/MethodSection"
import { RangesSection } from "@/components/results/RangesSection"
import { SaveFitButton } from "@/components/results/SaveFitButton"
import { Screen } from "@/components/Screen"
import { ScreenHeader } from "@/components/ScreenHeader"
import { Section } from "@/components/Section"
import { UnitSystemToggle } from "@/components/UnitSystemToggle"
import { useLocalization } from "@/i18n/localization"
import type { AssessmentStepRoute, ScreenProps } from "@/navigators/routes"
import { useAssessmentStore } from "@/stores/appStores"

export function ResultsScreen({ navigation }: ScreenProps<"Results">) {
  const { t } = useLocalization()
  const draft = useAssessmentStore((state) => state.draft)
  const snapshot = useMemo(
    () => (isDraftAnswered(draft) ? createFitSnapshot(draft, bundledCatalog) : null),
    [draft],
  )
  const isPaused = draft.state === "paused"
  const editStep = (route: AssessmentStepRoute) => navigation.push(route, { isEditing: true })
  const editPreferencesButton = (
    <Button
      variant="secondary"
      label={t("results.matches.editPreferences")}
      onPress={() => editStep("Preferences")}
    />
  )
  const header = (
    <ScreenHeader
      title={t("results.title")}
      action={
        <IconButton icon={HouseIcon} label={t("common.goHome")} onPress={navigation.popToTop} />
      }
    />
  )

  // Reached by clearing every position while editing, then going back.
  if (!snapshot) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={PencilSimpleIcon}
          title={t("results.incompleteTitle")}
          message={t("assessment.preferences.positionsError")}
        >
          {editPreferencesButton}
        </EmptyState>
      </Screen>
    )
  }

  return (
    <Screen
      header={header}
      footer={<SaveFitButton snapshot={snapshot} />}
      scrollResetKey={snapshot}
    >
      {isPaused && <PausedNotice />}
      <EstimateHero snapshot={snapshot} />
      <DeferredContent>
        <RangesSection snapshot={snapshot} />
        {!isPaused && <MatchesSection snapshot={snapshot} emptyAction={editPreferencesButton} />}
        <AllMatchesRow snapshot={snapshot} />
        <FitToolsSection snapshot={snapshot} />
        <MethodSection snapshot={snapshot} />
        <AnswersSection assessment={snapshot.assessment} onEdit={editStep} />
        <Section title={t("units.label")}>
          <UnitSystemToggle />
        </Section>
        <Disclaimer />
      </DeferredContent>
    </Screen>
  )
}
