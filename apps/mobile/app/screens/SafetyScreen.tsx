import { isSafetyAnswered, SAFETY_QUESTIONS } from "@loftline/fit-engine"
import { useState } from "react"

import { StepHeader } from "@/components/assessment/StepHeader"
import { Button } from "@/components/Button"
import { RadioGroup } from "@/components/Choice"
import { ErrorMessage } from "@/components/ErrorMessage"
import { Card, Column } from "@/components/Layout"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { useAssessmentStore } from "@/stores/appStores"

export function SafetyScreen({ navigation, route }: ScreenProps<"Safety">) {
  const { t } = useLocalization()
  const draft = useAssessmentStore((state) => state.draft)
  const updateDraft = useAssessmentStore((state) => state.updateDraft)
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const isEditing = route.params?.isEditing
  const isAnswered = isSafetyAnswered(draft)

  function handleSubmit() {
    if (!isAnswered) setWasSubmitted(true)
    else if (isEditing) navigation.goBack()
    else navigation.navigate(draft.state === "paused" ? "SafetyAdvice" : "Measurements")
  }

  return (
    <Screen
      header={<StepHeader title={t("assessment.safety.title")} step={1} isEditing={isEditing} />}
      footer={
        <>
          <ErrorMessage
            message={wasSubmitted && !isAnswered ? t("assessment.safety.incomplete") : null}
          />
          <Button
            label={t(isEditing ? "assessment.updateResults" : "common.next")}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <Column gap="$md">
        <Text preset="secondary">{t("assessment.safety.introduction")}</Text>
        {SAFETY_QUESTIONS.map((question) => {
          const label = t(`assessment.safety.question.${question}`)
          const isMissing = wasSubmitted && draft.safety[question] === null
          return (
            <Card
              key={question}
              borderColor={isMissing ? "$error" : "$divider"}
              paddingVertical="$md"
            >
              <Text>{label}</Text>
              <RadioGroup
                label={label}
                options={[true, false]}
                getLabel={(answer) => t(answer ? "common.yes" : "common.no")}
                value={draft.safety[question]}
                onChange={(answer) =>
                  updateDraft({ safety: { ...draft.safety, [question]: answer } })
                }
              />
              {isMissing && (
                <Text preset="caption" color="$error">
                  {t("assessment.safety.unanswered")}
                </Text>
              )}
            </Card>
          )
        })}
      </Column>
    </Screen>
  )
}
