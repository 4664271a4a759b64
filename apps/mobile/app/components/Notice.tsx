import type { Icon } from "phosphor-react-native"
import { InfoIcon } from "phosphor-react-native/src/icons/Info"
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle"
import type { PropsWithChildren } from "react"

import { usePalette } from "@/theme/ThemeProvider"
import { useAnnouncement } from "@/utils/useAnnouncement"

import { Card, Column, Row } from "./Layout"
import { Text } from "./Text"

interface NoticeProps {
  title?: string
  message: string
  /** An alert is announced when it appears. */
  tone?: "info" | "alert"
  icon?: Icon
}

export function Notice({
  title,
  message,
  tone = "info",
  icon,
  children,
}: PropsWithChildren<NoticeProps>) {
  const palette = usePalette()
  const isAlert = tone === "alert"
  const NoticeIcon = icon ?? (isAlert ? WarningCircleIcon : InfoIcon)
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join(". ") : null)
  return (
    <Card role={isAlert ? "alert" : undefined} borderColor={isAlert ? "$error" : "$divider"}>
      <Row alignItems="flex-start" gap="$md">
        <NoticeIcon color={isAlert ? palette.error : palette.secondaryText} size={20} />
        <Column flex={1} gap="$xs">
          {title ? <Text preset="captionStrong">{title}</Text> : null}
          <Text preset="caption">{message}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  )
}
