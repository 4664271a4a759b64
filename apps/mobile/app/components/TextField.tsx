import { type PropsWithChildren, type ReactNode, type Ref, useState } from "react"
// eslint-disable-next-line no-restricted-imports -- this file is the themed wrapper
import { StyleSheet, TextInput, type TextInputProps } from "react-native"

import type { FontFamily } from "@/theme/fonts"
import { ROW_HEIGHT, SPACING } from "@/theme/metrics"
import { usePalette, useThemeName } from "@/theme/ThemeProvider"

import { ErrorMessage } from "./ErrorMessage"
import { Column, Row } from "./Layout"
import { Text } from "./Text"

export type InputHandle = TextInput

interface InputProps extends Omit<TextInputProps, "style"> {
  label: string
  invalid?: boolean
  /** A unit symbol or an icon button at the trailing edge. */
  accessory?: ReactNode
  ref?: Ref<InputHandle>
}

/** A bare input box whose `label` is only spoken. Wrap one or more in a `FieldFrame`. */
export function Input({ label, invalid, accessory, onFocus, onBlur, ...props }: InputProps) {
  const palette = usePalette()
  const [isFocused, setIsFocused] = useState(false)
  const validBorderColor = isFocused ? "$text" : "$outline"
  return (
    <Row
      backgroundColor="$card"
      borderColor={invalid ? "$error" : validBorderColor}
      borderRadius="$field"
      borderWidth={isFocused ? 2 : 1}
      padding={isFocused ? 0 : 1}
    >
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        keyboardAppearance={useThemeName()}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.text}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: palette.text }]}
        {...props}
      />
      {accessory}
    </Row>
  )
}

interface FieldFrameProps {
  label: string
  hint?: string
  error?: string | null
}

export function FieldFrame({ label, hint, error, children }: PropsWithChildren<FieldFrameProps>) {
  return (
    <Column gap="$sm">
      <Text preset="label">{label}</Text>
      {children}
      <ErrorMessage message={error} />
      {hint ? <Text preset="caption">{hint}</Text> : null}
    </Column>
  )
}

export function TextField({ hint, error, ...props }: InputProps & FieldFrameProps) {
  return (
    <FieldFrame label={props.label} hint={hint} error={error}>
      <Input invalid={Boolean(error)} {...props} />
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    fontFamily: "InterRegular" satisfies FontFamily,
    fontSize: 17,
    minHeight: ROW_HEIGHT - SPACING.xs,
    minWidth: 0,
    // The frame's border is the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  multiline: { minHeight: 2 * ROW_HEIGHT, textAlignVertical: "top" },
})
