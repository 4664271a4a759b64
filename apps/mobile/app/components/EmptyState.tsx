import type { Icon } from "phosphor-react-native"
import type { PropsWithChildren } from "react"

import { usePalette } from "@/theme/ThemeProvider"

import { Card, Column } from "./Layout"
import { Text } from "./Text"

interface EmptyStateProps {
  icon: Icon
  title: string
  message: string
}

/** `children` holds the action that leads out of the state. */
export function EmptyState({
  icon: StateIcon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <Card gap="$lg" paddingVertical="$xl">
      <Column alignItems="center" gap="$sm">
        <StateIcon color={usePalette().secondaryText} size={32} weight="light" />
        <Text preset="strong" textAlign="center">
          {title}
        </Text>
        <Text preset="caption" textAlign="center">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  )
}
