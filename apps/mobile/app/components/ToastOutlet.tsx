import { useIsFocused } from "@react-navigation/native"
import { CheckIcon } from "phosphor-react-native/src/icons/Check"
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle"

import { useToastStore } from "@/stores/appStores"
import { usePalette } from "@/theme/ThemeProvider"

import { Column, Row } from "./Layout"
import { Text } from "./Text"

/** Draws the current toast above the focused screen's footer, so that it covers no pinned button. */
export function ToastOutlet() {
  const toast = useToastStore((state) => state.toast)
  const isFocused = useIsFocused()
  const palette = usePalette()
  if (!toast || !isFocused) return null
  const ToastIcon = toast.tone === "error" ? WarningCircleIcon : CheckIcon
  return (
    <Column height={0} pointerEvents="none">
      <Column position="absolute" bottom="$md" left="$xl" right="$xl" alignItems="center">
        <Row
          role="alert"
          backgroundColor="$text"
          borderRadius="$panel"
          gap="$sm"
          maxWidth="100%"
          paddingHorizontal="$lg"
          paddingVertical="$md"
        >
          <ToastIcon color={palette.background} size={18} weight="bold" />
          <Text preset="captionStrong" color="$background">
            {toast.message}
          </Text>
        </Row>
      </Column>
    </Column>
  )
}
