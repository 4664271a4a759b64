import {
  COMFORT_LEVELS,
  countCharacters,
  MAX_NOTE_LENGTH,
  STIFFNESS_LEVELS,
} from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"

import { HeightFields } from "./HeightFields"
import { DateField } from "../DateField"
import { TextField } from "../TextField"
import { PillowField } from "./PillowField"
import { RatingField } from "./RatingField"
import type { FollowUpForm } from "./useFollowUpForm"

interface FollowUpFieldsProps {
  form: FollowUpForm
  onOpenPillowPicker(): void
}

export function FollowUpFields({ form, onOpenPillowPicker }: FollowUpFieldsProps) {
  const { t } = useLocalization()
  const { values, errors, updateValues } = form
  return (
    <>
      <DateField
        label={t("followUps.date.label")}
        pickerLabel={t("followUps.date.picker")}
        error={errors.date && t("followUps.date.future")}
        maximumDate={form.maximumDate}
        value={values.date}
        onChange={(date) => updateValues({ date })}
      />
      <PillowField form={form} onOpenPicker={onOpenPillowPicker} />
      <RatingField
        label={t("followUps.comfort.label")}
        error={errors.comfort && t("followUps.comfort.required")}
        levels={COMFORT_LEVELS}
        getLevelLabel={(level) => t(`followUps.comfort.level.${level}`)}
        value={values.comfort}
        onChange={(comfort) => updateValues({ comfort })}
      />
      <RatingField
        label={t("followUps.stiffness.label")}
        error={errors.stiffness && t("followUps.stiffness.required")}
        levels={STIFFNESS_LEVELS}
        getLevelLabel={(level) => t(`followUps.stiffness.level.${level}`)}
        value={values.stiffness}
        onChange={(stiffness) => updateValues({ stiffness })}
      />
      {!form.isPaused && <HeightFields form={form} />}
      {/* No `maxLength`: it would cut pasted text silently, and counts an emoji twice. */}
      <TextField
        label={t("followUps.note.label")}
        hint={t("followUps.note.length", {
          length: countCharacters(values.note),
          max: MAX_NOTE_LENGTH,
        })}
        error={errors.note && t("common.tooLong", { max: MAX_NOTE_LENGTH })}
        multiline
        value={values.note}
        onChangeText={(note) => updateValues({ note })}
      />
    </>
  )
}
