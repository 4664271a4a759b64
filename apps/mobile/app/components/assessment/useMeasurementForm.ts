import {
  type Measurements,
  type MeasurementText,
  parseMeasurement,
  type UnitSystem,
} from "@loftline/fit-engine"
import { useState } from "react"

import { useLocalization } from "@/i18n/localization"
import { describeMeasurementError, formatMeasurementText } from "@/i18n/measurementText"
import { useAppStores, useAssessmentStore } from "@/stores/appStores"

type Field = keyof Measurements

const FIELDS: Field[] = ["heightCm", "weightKg", "headCircCm"]

interface FieldEdit {
  input: MeasurementText
  unitSystem: UnitSystem
  isValid: boolean
  /** Restored while the text is invalid, so that typing "300" does not leave 30 in the draft. */
  originalValue: number | null
}

export type MeasurementForm = ReturnType<typeof useMeasurementForm>

/** Keeps typed text apart from the draft's metric values, which only an edit can change. */
export function useMeasurementForm() {
  const localization = useLocalization()
  const { language, unitSystem } = localization
  const stores = useAppStores()
  const draft = useAssessmentStore((state) => state.draft)
  const updateDraft = useAssessmentStore((state) => state.updateDraft)
  const [edits, setEdits] = useState<Partial<Record<Field, FieldEdit>>>({})
  const [visibleErrors, setVisibleErrors] = useState<Partial<Record<Field, boolean>>>({})

  /** Invalid text has no value to convert, so it stays as typed across a unit toggle. */
  function getTypedInput(field: Field): MeasurementText | null {
    const edit = edits[field]
    return edit && (edit.unitSystem === unitSystem || !edit.isValid) ? edit.input : null
  }

  function getInput(field: Field): MeasurementText {
    return getTypedInput(field) ?? formatMeasurementText(field, draft[field], localization)
  }

  function setInput(field: Field, input: MeasurementText) {
    const parsed = parseMeasurement(field, input, unitSystem)
    const { originalValue } = edits[field] ?? { originalValue: draft[field] }
    setEdits((previous) => ({
      ...previous,
      [field]: { input, unitSystem, isValid: parsed.ok, originalValue },
    }))
    if (parsed.ok) setVisibleErrors((previous) => ({ ...previous, [field]: false }))
    updateDraft({ [field]: parsed.ok ? parsed.value : originalValue })
  }

  /** Shows the field's error, if any, and returns whether the field is valid. */
  function validateField(field: Field): boolean {
    const isValid = parseMeasurement(field, getInput(field), unitSystem).ok
    setVisibleErrors((previous) => ({ ...previous, [field]: !isValid }))
    return isValid
  }

  function updateProfile() {
    const { heightCm, weightKg, headCircCm } = stores.assessment.getState().draft
    if (heightCm === null) return
    stores.profile.getState().setProfile({ heightCm, weightKg, headCircCm, unitSystem, language })
  }

  return {
    getInput,
    setInput,
    validateField,

    replaceValues(measurements: Measurements) {
      setEdits({})
      setVisibleErrors({})
      updateDraft(measurements)
    },

    getError(field: Field): string | null {
      const parsed = parseMeasurement(field, getInput(field), unitSystem)
      if (parsed.ok || !visibleErrors[field]) return null
      return describeMeasurementError(field, parsed.error, localization)
    },

    /** Returns the first invalid field, or `undefined` once the draft and profile match the form. */
    submitForm(): Field | undefined {
      for (const field of FIELDS) {
        // Text that was invalid in the other unit system may be valid in this one.
        const typedInput = getTypedInput(field)
        if (typedInput) setInput(field, typedInput)
      }
      const [invalidField] = FIELDS.filter((field) => !validateField(field))
      if (!invalidField) updateProfile()
      return invalidField
    },
  }
}
