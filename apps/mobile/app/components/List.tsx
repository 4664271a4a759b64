import type { Icon } from "phosphor-react-native"
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight"
import { Children, Fragment, isValidElement, type PropsWithChildren } from "react"
import { StyleSheet } from "react-native"

import { ROW_HEIGHT, SPACING } from "@/theme/metrics"
import { usePalette } from "@/theme/ThemeProvider"

import { Card, Column, Divider, Row } from "./Layout"
import { SpokenGroup } from "./SpokenGroup"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

/** A card of rows with dividers between them. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card gap={0} padding={0}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider marginHorizontal="$lg" />}
            {row}
          </Fragment>
        ))}
    </Card>
  )
}

interface ActionRowProps {
  title: string
  subtitle?: string
  spokenLabel?: string
  icon?: Icon
  trailingIcon?: Icon
  destructive?: boolean
  disabled?: boolean
  onPress(): void
}

export function ActionRow({
  title,
  subtitle,
  spokenLabel,
  icon: LeadingIcon,
  trailingIcon: TrailingIcon = CaretRightIcon,
  destructive,
  ...props
}: ActionRowProps) {
  const palette = usePalette()
  const color = destructive ? "error" : "text"
  return (
    <Touchable
      role="button"
      label={spokenLabel ?? [title, subtitle].filter(Boolean).join(". ")}
      style={listStyles.row}
      {...props}
    >
      {LeadingIcon && <LeadingIcon color={palette[color]} size={22} />}
      <Column flex={1}>
        <Text color={`$${color}`}>{title}</Text>
        {subtitle ? <Text preset="caption">{subtitle}</Text> : null}
      </Column>
      <TrailingIcon color={palette.secondaryText} size={18} />
    </Touchable>
  )
}

interface ValueRowProps {
  title: string
  value?: string
  /** Replaces `value` for screen readers. */
  spokenValue?: string
  subtitle?: string
}

export function ValueRow({ title, value, spokenValue = value, subtitle }: ValueRowProps) {
  return (
    <SpokenGroup
      label={[title, spokenValue, subtitle].filter(Boolean).join(". ")}
      style={listStyles.row}
    >
      <Column flex={1}>
        <Row columnGap="$md" flexWrap="wrap" justifyContent="space-between">
          <Text>{title}</Text>
          {value ? <Text preset="strong">{value}</Text> : null}
        </Row>
        {subtitle ? <Text preset="caption">{subtitle}</Text> : null}
      </Column>
    </SpokenGroup>
  )
}

export const listStyles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: SPACING.md,
    minHeight: ROW_HEIGHT,
    // Keeps the focus ring inside the card, which clips its children.
    outlineOffset: -SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
})
