import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle"

import { usePalette } from "@/theme/ThemeProvider"
import { useAnnouncement } from "@/utils/useAnnouncement"

import { Row } from "./Layout"
import { Text } from "./Text"

/** Shows and announces `message`; renders nothing without one. */
export function ErrorMessage({ message }: { message: string | null | undefined }) {
  const palette = usePalette()
  useAnnouncement(message)
  if (!message) return null
  return (
    <Row role="alert" alignItems="flex-start" gap="$sm">
      <WarningCircleIcon color={palette.error} size={20} />
      <Text preset="caption" color="$error" flex={1}>
        {message}
      </Text>
    </Row>
  )
}
