import {
  createFreeTextPillow,
  type FollowUp,
  type FollowUpDraft,
  type ParsedMeasurement,
  parseFollowUpDraft,
  parseQuantity,
  PILLOW_HEIGHT_LIMITS,
  type TriedPillow,
} from "@loftline/fit-engine"
import { useState } from "react"

import { useLocalization } from "@/i18n/localization"
import { useToday } from "@/utils/useToday"

export const PILLOW_SOURCES = ["catalog", "freeText"] as const

/** Holds both a catalog pillow and typed text, so that switching `pillowSource` loses neither. */
interface FormValues extends FollowUpDraft {
  pillowSource: (typeof PILLOW_SOURCES)[number]
  freeText: string
  /** `null` until edited, so that an untouched `measuredHeightCm` is never converted back. */
  measuredHeightText: string | null
}

interface FollowUpFormOptions {
  /** The follow-up being edited. */
  original: FollowUp | undefined
  /** A new follow-up starts with this pillow. */
  latestPillow: TriedPillow | undefined
  /** The pillow picker's result, applied whenever it changes. */
  pickedPillow: TriedPillow | undefined
  /** A new follow-up starts with this measurement. */
  measuredHeightCm: number | undefined
  /** A paused fit takes no catalog pillow and no height details. */
  isPaused: boolean
}

function getPillowValues({ variantId, product, freeText }: TriedPillow): Partial<FormValues> {
  return freeText === null
    ? { pillowSource: "catalog", variantId, product }
    : { pillowSource: "freeText", freeText }
}

function createInitialValues(options: FollowUpFormOptions, today: string): FormValues {
  const { original, latestPillow, isPaused } = options
  const pillow = original ?? latestPillow
  return {
    date: original?.date ?? today,
    comfort: original?.comfort ?? null,
    stiffness: original?.stiffness ?? null,
    heightFeedback: original?.heightFeedback ?? null,
    measuredHeightCm: original?.measuredHeightCm ?? options.measuredHeightCm ?? null,
    measuredHeightText: null,
    note: original?.note ?? "",
    pillowSource: isPaused ? "freeText" : "catalog",
    variantId: null,
    product: null,
    freeText: "",
    ...(pillow && getPillowValues(pillow)),
  }
}

function createFollowUpDraft({
  pillowSource,
  measuredHeightText,
  ...values
}: FormValues): FollowUpDraft {
  return pillowSource === "catalog"
    ? { ...values, freeText: null }
    : { ...values, ...createFreeTextPillow(values.freeText) }
}

export type FollowUpForm = ReturnType<typeof useFollowUpForm>

export function useFollowUpForm(options: FollowUpFormOptions) {
  const { pickedPillow, isPaused } = options
  const { unitSystem } = useLocalization()
  const today = useToday()
  const [initialValues] = useState(() => createInitialValues(options, today))
  const [values, setValues] = useState(initialValues)
  const [appliedPillow, setAppliedPillow] = useState(pickedPillow)
  const [wasSubmitted, setWasSubmitted] = useState(false)

  function updateValues(changes: Partial<FormValues>) {
    setValues((previous) => ({ ...previous, ...changes }))
  }

  if (pickedPillow && pickedPillow !== appliedPillow) {
    setAppliedPillow(pickedPillow)
    updateValues(getPillowValues(pickedPillow))
  }

  // An entry written in a time zone further east stays editable.
  const maximumDate = initialValues.date > today ? initialValues.date : today
  const { answers: draftAnswers, errors } = parseFollowUpDraft(
    createFollowUpDraft(values),
    maximumDate,
  )
  const height: ParsedMeasurement =
    values.measuredHeightText === null
      ? { ok: true, value: values.measuredHeightCm }
      : parseQuantity(values.measuredHeightText, PILLOW_HEIGHT_LIMITS, unitSystem)
  const answers =
    draftAnswers && height.ok ? { ...draftAnswers, measuredHeightCm: height.value } : null
  const visibleErrors: typeof errors = wasSubmitted
    ? errors
    : { date: errors.date, note: errors.note }

  return {
    values,
    updateValues,
    maximumDate,
    isPaused,
    errors: visibleErrors,
    isHeightInvalid: wasSubmitted && !height.ok,
    isRejected: wasSubmitted && answers === null,
    isDirty:
      options.measuredHeightCm !== undefined ||
      JSON.stringify(values) !== JSON.stringify(initialValues),

    /** Shows every error, and returns the answers if there is none. */
    submitForm() {
      setWasSubmitted(true)
      return answers
    },
  }
}
