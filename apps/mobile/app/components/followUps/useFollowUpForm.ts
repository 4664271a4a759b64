import {
  createFreeTextPillow,
  type FollowUp,
  type FollowUpDraft,
  parseFollowUpDraft,
  type TriedPillow,
} from "@loftline/fit-engine"
import { useState } from "react"

import { formatLocalDate } from "@/utils/localDate"

export const PILLOW_SOURCES = ["catalog", "freeText"] as const

/** Holds both a catalog pillow and typed text, so that switching `pillowSource` loses neither. */
interface FormValues extends FollowUpDraft {
  pillowSource: (typeof PILLOW_SOURCES)[number]
  freeText: string
}

interface FollowUpFormOptions {
  /** The follow-up being edited. */
  original: FollowUp | undefined
  /** A new follow-up starts with this pillow. */
  latestPillow: TriedPillow | undefined
  /** The pillow picker's result, applied whenever it changes. */
  pickedPillow: TriedPillow | undefined
  isCatalogAllowed: boolean
}

function getPillowValues({ variantId, product, freeText }: TriedPillow): Partial<FormValues> {
  return freeText === null
    ? { pillowSource: "catalog", variantId, product }
    : { pillowSource: "freeText", freeText }
}

function createInitialValues(options: FollowUpFormOptions, today: string): FormValues {
  const { original, latestPillow, isCatalogAllowed } = options
  const pillow = original ?? latestPillow
  return {
    date: original?.date ?? today,
    comfort: original?.comfort ?? null,
    stiffness: original?.stiffness ?? null,
    note: original?.note ?? "",
    pillowSource: isCatalogAllowed ? "catalog" : "freeText",
    variantId: null,
    product: null,
    freeText: "",
    ...(pillow && getPillowValues(pillow)),
  }
}

function createFollowUpDraft({ pillowSource, ...values }: FormValues): FollowUpDraft {
  return pillowSource === "catalog"
    ? { ...values, freeText: null }
    : { ...values, ...createFreeTextPillow(values.freeText) }
}

export type FollowUpForm = ReturnType<typeof useFollowUpForm>

export function useFollowUpForm(options: FollowUpFormOptions) {
  const { pickedPillow, isCatalogAllowed } = options
  const today = formatLocalDate(new Date())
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
  const { answers, errors } = parseFollowUpDraft(createFollowUpDraft(values), maximumDate)
  const visibleErrors: typeof errors = wasSubmitted
    ? errors
    : { date: errors.date, note: errors.note }

  return {
    values,
    updateValues,
    maximumDate,
    isCatalogAllowed,
    errors: visibleErrors,
    isRejected: wasSubmitted && answers === null,
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),

    /** Shows every error, and returns the answers if there is none. */
    submitForm() {
      setWasSubmitted(true)
      return answers
    },
  }
}
