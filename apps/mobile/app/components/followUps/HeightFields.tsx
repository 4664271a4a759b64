import { HEIGHT_FEEDBACKS } from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"

import { RadioGroup } from "../Choice"
import { PillowHeightField } from "../pillowCheck/PillowHeightField"
import { FieldFrame } from "../TextField"
import type { FollowUpForm } from "./useFollowUpForm"

export function HeightFields({ form }: { form: FollowUpForm }) {
  const { t, formatLengthValue } = useLocalization()
  const { heightFeedback, measuredHeightCm, measuredHeightText } = form.values
  const label = t("followUps.heightFeedback.label")
  return (
    <>
      <FieldFrame label={label}>
        <RadioGroup
          label={label}
          options={HEIGHT_FEEDBACKS}
          getLabel={(option) => t(`followUps.heightFeedback.option.${option}`)}
          value={heightFeedback}
          // The answer is optional, so pressing it again clears it.
          onChange={(option) =>
            form.updateValues({ heightFeedback: option === heightFeedback ? null : option })
          }
        />
      </FieldFrame>
      <PillowHeightField
        label={t("followUps.measuredHeight.label")}
        hint={t("followUps.measuredHeight.hint")}
        invalid={form.isHeightInvalid}
        value={
          measuredHeightText ??
          (measuredHeightCm ? formatLengthValue(measuredHeightCm, "input") : "")
        }
        onChangeText={(text) => form.updateValues({ measuredHeightText: text })}
      />
    </>
  )
}
