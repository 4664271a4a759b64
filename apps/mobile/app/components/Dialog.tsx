import type { PropsWithChildren } from "react"
import { Modal, ScrollView, StyleSheet } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { useReducedMotion } from "react-native-reanimated"

import { useLocalization } from "@/i18n/localization"
import { SPACING } from "@/theme/metrics"
import { usePalette } from "@/theme/ThemeProvider"

import { Button } from "./Button"
import { Card } from "./Layout"
import { Text } from "./Text"

interface DialogProps {
  title: string
  message?: string
  /** Defaults to "Cancel". */
  dismissLabel?: string
  /** Also called by Android's back button and the Escape key. */
  onDismiss(): void
}

/** Open while mounted. `children` holds any fields and the confirming button. */
export function Dialog({
  title,
  message,
  dismissLabel,
  onDismiss,
  children,
}: PropsWithChildren<DialogProps>) {
  const { t } = useLocalization()
  const palette = usePalette()
  return (
    <Modal
      aria-label={title}
      animationType={useReducedMotion() ? "none" : "fade"}
      onRequestClose={onDismiss}
      navigationBarTranslucent
      statusBarTranslucent
      transparent
      supportedOrientations={["portrait", "landscape"]}
    >
      <KeyboardAvoidingView behavior="padding" style={{ backgroundColor: palette.scrim, flex: 1 }}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Card backgroundColor="$background" maxWidth={382} padding="$xl" width="100%">
            <Text preset="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {message ? <Text preset="secondary">{message}</Text> : null}
            {children}
            <Button
              variant="plain"
              label={dismissLabel ?? t("common.cancel")}
              onPress={onDismiss}
            />
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl + SPACING.lg,
  },
})
