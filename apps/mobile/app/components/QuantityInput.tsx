import type { InputUnit } from "@loftline/fit-engine"
import type { ComponentProps } from "react"

import { useLocalization } from "@/i18n/localization"

import { Text } from "./Text"
import { Input } from "./TextField"

export function QuantityInput({
  label,
  unit,
  ...props
}: ComponentProps<typeof Input> & { unit: InputUnit }) {
  const { t } = useLocalization()
  return (
    <Input
      label={`${label}, ${t(`units.name.${unit}`)}`}
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      accessory={
        <Text aria-hidden preset="secondary" flexShrink={0} paddingRight="$lg">
          {t(`units.symbol.${unit}`)}
        </Text>
      }
      {...props}
    />
  )
}
