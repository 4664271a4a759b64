import { PILLOW_HEIGHT_LIMITS } from "@loftline/fit-engine"
import type { ComponentProps } from "react"

import { useLocalization } from "@/i18n/localization"

import { QuantityInput } from "../QuantityInput"
import { FieldFrame } from "../TextField"

export function PillowHeightField({
  hint,
  ...props
}: Omit<ComponentProps<typeof QuantityInput>, "unit"> & { hint?: string }) {
  const { t, unitSystem, formatQuantity } = useLocalization()
  const { min, max, unit } = PILLOW_HEIGHT_LIMITS[unitSystem]
  const rangeError = t("assessment.measurements.error.outOfRange", {
    min: formatQuantity(min, unit),
    max: formatQuantity(max, unit),
  })
  return (
    <FieldFrame label={props.label} hint={hint} error={props.invalid ? rangeError : null}>
      <QuantityInput unit={unit} {...props} />
    </FieldFrame>
  )
}
