import { MEASUREMENT_LIMITS, type Measurements } from "@loftline/fit-engine"
import { type Ref, useRef } from "react"

import { useLocalization } from "@/i18n/localization"

import { Column, Row } from "../Layout"
import { QuantityInput } from "../QuantityInput"
import { FieldFrame, type InputHandle } from "../TextField"
import type { MeasurementForm } from "./useMeasurementForm"

interface MeasurementFieldProps {
  field: keyof Measurements
  form: MeasurementForm
  onSubmit(): void
  ref: Ref<InputHandle>
}

export function MeasurementField({ field, form, onSubmit, ref }: MeasurementFieldProps) {
  const { t, unitSystem } = useLocalization()
  const inchesRef = useRef<InputHandle>(null)
  const label = t(`assessment.measurements.label.${field}`)
  const error = form.getError(field)
  const { text, inchesText = "" } = form.getInput(field)
  const inputProps = {
    label,
    invalid: error !== null,
    unit: MEASUREMENT_LIMITS[field][unitSystem].unit,
    onBlur: () => (text || inchesText) && form.validateField(field),
    onSubmitEditing: onSubmit,
  }

  return (
    <FieldFrame label={label} error={error}>
      {field === "heightCm" && unitSystem === "us" ? (
        <Row gap="$sm">
          <Column flex={1}>
            <QuantityInput
              label={label}
              invalid={error !== null}
              unit="ft"
              ref={ref}
              value={text}
              onChangeText={(value) => form.setInput(field, { text: value, inchesText })}
              onSubmitEditing={() => inchesRef.current?.focus()}
              submitBehavior="submit"
            />
          </Column>
          <Column flex={1}>
            <QuantityInput
              {...inputProps}
              ref={inchesRef}
              value={inchesText}
              onChangeText={(value) => form.setInput(field, { text, inchesText: value })}
            />
          </Column>
        </Row>
      ) : (
        <QuantityInput
          {...inputProps}
          ref={ref}
          value={text}
          onChangeText={(value) => form.setInput(field, { text: value })}
        />
      )}
    </FieldFrame>
  )
}
