import {
  type Assessment,
  type HeightAdvice,
  SAFETY_QUESTIONS,
  TARGET_LIMITS,
  type TriedPillow,
} from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"
import { formatFullPillowName } from "@/i18n/savedFitText"

import { useAssessmentStart } from "../assessment/useAssessmentStart"
import { Button } from "../Button"
import { HeroCard } from "../HeroCard"
import { Notice } from "../Notice"
import { Text } from "../Text"

interface AdviceCardProps {
  advice: HeightAdvice
  assessment: Assessment
  pillow: TriedPillow
}

export function AdviceCard({ advice, assessment, pillow }: AdviceCardProps) {
  const localization = useLocalization()
  const { t, lengthSymbol, formatLength, formatLengthValue, formatRange, formatSpokenLength } =
    localization
  if (advice.kind === "checkSafety") return <SafetyQuestionsNotice assessment={assessment} />
  if (advice.kind !== "adjust") {
    return (
      <Notice
        title={t(`followUps.advice.${advice.kind}.title`)}
        message={t(`followUps.advice.${advice.kind}.body`, { range: formatRange(TARGET_LIMITS) })}
      />
    )
  }
  const direction = advice.changeCm > 0 ? "raise" : "lower"
  const distanceCm = Math.abs(advice.changeCm)
  return (
    <HeroCard
      label={t(`followUps.advice.${direction}`)}
      value={formatLengthValue(distanceCm)}
      unit={lengthSymbol}
      spokenValue={formatSpokenLength(distanceCm)}
      tint="outline"
    >
      <Text preset="strong">{formatFullPillowName(pillow, localization)}</Text>
      {advice.newHeightCm !== null && (
        <Text preset="caption">
          {t("followUps.advice.newHeight", { height: formatLength(advice.newHeightCm) })}
        </Text>
      )}
      <Text preset="caption">{t(`followUps.advice.method.${direction}`)}</Text>
    </HeroCard>
  )
}

function SafetyQuestionsNotice({ assessment }: { assessment: Assessment }) {
  const { t } = useLocalization()
  const { requestStart, confirmationDialog } = useAssessmentStart(assessment)
  return (
    <Notice
      tone="alert"
      title={t("followUps.advice.checkSafety.title")}
      message={t("followUps.advice.checkSafety.body")}
    >
      {SAFETY_QUESTIONS.map((question) => (
        <Text key={question} preset="caption" color="$text">
          {t(`assessment.safety.question.${question}`)}
        </Text>
      ))}
      <Button
        variant="secondary"
        label={t("followUps.advice.checkSafety.action")}
        onPress={requestStart}
      />
      {confirmationDialog}
    </Notice>
  )
}
