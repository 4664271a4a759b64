import { type Assessment, isAssessmentPaused } from "@loftline/fit-engine"
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple"

import { useLocalization } from "@/i18n/localization"
import { formatMaterials } from "@/i18n/productText"
import type { AssessmentStepRoute } from "@/navigators/routes"

import { ActionRow, ListGroup, ValueRow } from "../List"
import { Section } from "../Section"

interface AnswersSectionProps {
  assessment: Assessment
  /** Without it the answers are read-only. */
  onEdit?(route: AssessmentStepRoute): void
}

export function AnswersSection({ assessment, onEdit }: AnswersSectionProps) {
  const localization = useLocalization()
  const { t, formatBodyHeight, formatLength, formatWeight } = localization
  const { heightCm, weightKg, headCircCm, adjustablePref, avoidMaterials } = assessment
  const steps = [
    {
      route: "Safety",
      title: t("assessment.safety.title"),
      editLabel: t("results.answers.editSafety"),
      answers: [
        t(
          isAssessmentPaused(assessment)
            ? "results.answers.safetyFlagged"
            : "results.answers.safetyClear",
        ),
      ],
    },
    {
      route: "Measurements",
      title: t("assessment.measurements.title"),
      editLabel: t("results.answers.editMeasurements"),
      answers: [
        formatBodyHeight(heightCm),
        weightKg && formatWeight(weightKg),
        headCircCm && t("results.answers.head", { circumference: formatLength(headCircCm) }),
      ],
    },
    {
      route: "Preferences",
      title: t("assessment.preferences.title"),
      editLabel: t("results.matches.editPreferences"),
      answers: [
        ...assessment.positions.map((position) => t(`common.position.${position}`)),
        t(`results.method.mattress.${assessment.mattress}`),
        adjustablePref !== "any" && t(`results.answers.adjustable.${adjustablePref}`),
        avoidMaterials.length > 0 &&
          t("results.answers.avoiding", {
            materials: formatMaterials(avoidMaterials, localization).toLowerCase(),
          }),
      ],
    },
  ] as const

  return (
    <Section title={t("results.answers.title")}>
      <ListGroup>
        {steps.map(({ route, title, editLabel, answers }) => {
          const summary = answers.filter(Boolean).join(" · ")
          return onEdit ? (
            <ActionRow
              key={route}
              title={title}
              subtitle={summary}
              spokenLabel={`${editLabel}. ${summary}`}
              trailingIcon={PencilSimpleIcon}
              onPress={() => onEdit(route)}
            />
          ) : (
            <ValueRow key={route} title={title} subtitle={summary} />
          )
        })}
      </ListGroup>
    </Section>
  )
}
