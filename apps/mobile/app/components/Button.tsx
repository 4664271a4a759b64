import type { Icon } from "phosphor-react-native"
import { ActivityIndicator, StyleSheet } from "react-native"

import { CONTROL_HEIGHT, RADII, SPACING } from "@/theme/metrics"
import { usePalette } from "@/theme/ThemeProvider"

import { Text } from "./Text"
import { Touchable } from "./Touchable"

const VARIANT_COLORS = {
  primary: { fill: "text", border: "text", content: "background" },
  secondary: { fill: null, border: "outline", content: "text" },
  destructive: { fill: null, border: "error", content: "error" },
  plain: { fill: null, border: null, content: "text" },
} as const

interface ButtonProps {
  label: string
  onPress(): void
  variant?: keyof typeof VARIANT_COLORS
  icon?: Icon
  /** Replaces `label` for screen readers; it should contain `label`. */
  spokenLabel?: string
  disabled?: boolean
  /** Shows a spinner and ignores presses. */
  busy?: boolean
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon: LeadingIcon,
  spokenLabel = label,
  disabled,
  busy,
}: ButtonProps) {
  const palette = usePalette()
  const { fill, border, content } = VARIANT_COLORS[variant]
  return (
    <Touchable
      role="button"
      label={spokenLabel}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.pill,
        fill && { backgroundColor: palette[fill] },
        border && { borderColor: palette[border], borderWidth: 1 },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[content]} />
      ) : (
        LeadingIcon && <LeadingIcon color={palette[content]} size={20} style={{ flexShrink: 0 }} />
      )}
      <Text preset="strong" color={`$${content}`} textAlign="center">
        {label}
      </Text>
    </Touchable>
  )
}

export function IconButton({
  label,
  onPress,
  icon: ButtonIcon,
  muted,
}: Required<Pick<ButtonProps, "label" | "onPress" | "icon">> & { muted?: boolean }) {
  const palette = usePalette()
  return (
    <Touchable role="button" label={label} onPress={onPress} style={styles.circle}>
      <ButtonIcon color={muted ? palette.secondaryText : palette.text} size={muted ? 20 : 24} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  pill: {
    alignItems: "center",
    borderRadius: RADII.pill,
    flexDirection: "row",
    gap: SPACING.sm,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: CONTROL_HEIGHT + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  circle: {
    alignItems: "center",
    borderRadius: RADII.pill,
    height: CONTROL_HEIGHT,
    justifyContent: "center",
    width: CONTROL_HEIGHT,
  },
})
