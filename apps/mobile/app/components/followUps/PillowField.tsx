import { MAX_FREE_TEXT_LENGTH } from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"
import { formatPillowName } from "@/i18n/savedFitText"

import { RadioGroup } from "../Choice"
import { ActionRow, ListGroup } from "../List"
import { FieldFrame, Input } from "../TextField"
import { type FollowUpForm, PILLOW_SOURCES } from "./useFollowUpForm"

export function PillowField({ form, onOpenPicker }: { form: FollowUpForm; onOpenPicker(): void }) {
  const { t, language } = useLocalization()
  const { values, errors, updateValues } = form
  const errorMessages = {
    required: t(`followUps.pillow.required.${values.pillowSource}`),
    tooLong: t("common.tooLong", { max: MAX_FREE_TEXT_LENGTH }),
  }
  return (
    <FieldFrame
      label={t("followUps.pillow.label")}
      error={errors.pillow && errorMessages[errors.pillow]}
    >
      {!form.isPaused && (
        <RadioGroup
          label={t("followUps.pillow.label")}
          options={PILLOW_SOURCES}
          getLabel={(source) => t(`followUps.pillow.source.${source}`)}
          value={values.pillowSource}
          onChange={(pillowSource) => updateValues({ pillowSource })}
        />
      )}
      {values.pillowSource === "catalog" ? (
        <ListGroup>
          <ActionRow
            title={values.product ? formatPillowName(values) : t("followUps.pillow.choose")}
            subtitle={values.product?.variantLabel[language]}
            onPress={onOpenPicker}
          />
        </ListGroup>
      ) : (
        <Input
          label={t("followUps.pillow.name")}
          placeholder={t("followUps.pillow.name")}
          invalid={errors.pillow !== undefined}
          returnKeyType="done"
          value={values.freeText}
          onChangeText={(freeText) => updateValues({ freeText })}
        />
      )}
    </FieldFrame>
  )
}
