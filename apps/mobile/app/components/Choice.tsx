import { CheckIcon } from "phosphor-react-native/src/icons/Check"
import type { PropsWithChildren, ReactNode } from "react"
import { StyleSheet } from "react-native"

import { useServices } from "@/services/servicesContext"
import { CONTROL_HEIGHT, RADII, SPACING } from "@/theme/metrics"
import { usePalette } from "@/theme/ThemeProvider"

import { Column, Row } from "./Layout"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface ChoiceProps {
  role: "radio" | "checkbox"
  label: string
  spokenLabel?: string
  checked: boolean
  onPress(): void
  /** Turns the pill into a tile with this drawing above the label. */
  illustration?: ReactNode
}

function Choice({ role, label, spokenLabel = label, checked, onPress, illustration }: ChoiceProps) {
  const palette = usePalette()
  const { playHaptic } = useServices()
  const isFilled = checked && !illustration
  const uncheckedBorderColor = illustration ? palette.divider : palette.outline
  const checkmark = <CheckIcon color={palette.background} size={14} weight="bold" />

  function handlePress() {
    playHaptic("selection")
    onPress()
  }

  return (
    <Touchable
      role={role}
      label={spokenLabel}
      aria-checked={checked}
      onPress={handlePress}
      style={[
        styles.base,
        illustration ? [styles.tile, { backgroundColor: palette.card }] : styles.pill,
        role === "radio" && !illustration && styles.stretched,
        isFilled && { backgroundColor: palette.text },
        { borderColor: checked ? palette.text : uncheckedBorderColor },
      ]}
    >
      {illustration}
      {isFilled && role === "checkbox" && checkmark}
      <Text preset="captionStrong" color={isFilled ? "$background" : "$text"} textAlign="center">
        {label}
      </Text>
      {checked && !isFilled && (
        <Column
          position="absolute"
          top={6}
          right={6}
          padding={3}
          borderRadius="$pill"
          backgroundColor="$text"
        >
          {checkmark}
        </Column>
      )}
    </Touchable>
  )
}

function ChoiceRow({
  role,
  label,
  children,
}: PropsWithChildren<{ role: "group" | "radiogroup"; label: string }>) {
  return (
    <Row role={role} aria-label={label} alignItems="stretch" flexWrap="wrap" gap="$sm">
      {children}
    </Row>
  )
}

interface GroupProps<Value> {
  label: string
  options: readonly Value[]
  getLabel(option: Value): string
  renderIllustration?(option: Value): ReactNode
}

interface RadioGroupProps<Value> extends GroupProps<Value> {
  /** Replaces `getLabel` for screen readers; it should contain that label. */
  getSpokenLabel?(option: Value): string
  value: Value | null
  onChange(value: Value): void
}

export function RadioGroup<Value>({
  label,
  options,
  getLabel,
  getSpokenLabel,
  renderIllustration,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <ChoiceRow role="radiogroup" label={label}>
      {options.map((option) => (
        <Choice
          key={String(option)}
          role="radio"
          label={getLabel(option)}
          spokenLabel={getSpokenLabel?.(option)}
          checked={option === value}
          onPress={() => onChange(option)}
          illustration={renderIllustration?.(option)}
        />
      ))}
    </ChoiceRow>
  )
}

export function CheckboxGroup<Value>({
  label,
  options,
  getLabel,
  renderIllustration,
  values,
  onToggle,
}: GroupProps<Value> & { values: readonly Value[]; onToggle(value: Value): void }) {
  return (
    <ChoiceRow role="group" label={label}>
      {options.map((option) => (
        <Choice
          key={String(option)}
          role="checkbox"
          label={getLabel(option)}
          checked={values.includes(option)}
          onPress={() => onToggle(option)}
          illustration={renderIllustration?.(option)}
        />
      ))}
    </ChoiceRow>
  )
}

const styles = StyleSheet.create({
  base: {
    alignItems: "center",
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: CONTROL_HEIGHT,
    minWidth: CONTROL_HEIGHT,
  },
  pill: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    flexDirection: "row",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  tile: {
    borderRadius: RADII.panel,
    borderWidth: 2,
    flexGrow: 1,
    gap: SPACING.sm,
    paddingBottom: SPACING.md,

    paddingTop: SPACING.xl,
  },
  stretched: { flexGrow: 1, paddingHorizontal: SPACING.sm },
})
