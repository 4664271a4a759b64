import type { ComponentProps } from "react"

import { useLocalization } from "@/i18n/localization"
import { useAnnouncement } from "@/utils/useAnnouncement"

import { Button } from "./Button"
import { EmptyState } from "./EmptyState"
import { Screen } from "./Screen"
import { Text } from "./Text"

interface RecoveryViewProps extends ComponentProps<typeof EmptyState> {
  actionLabel: string
  onAction(): void
}

/** A whole screen that states a problem and offers one way out. */
export function RecoveryView({ actionLabel, onAction, ...props }: RecoveryViewProps) {
  const { t } = useLocalization()
  useAnnouncement(props.title)
  return (
    <Screen
      header={
        <Text
          preset="title"
          role="heading"
          aria-level={1}
          flexShrink={0}
          paddingHorizontal="$xl"
          paddingVertical="$md"
        >
          {t("common.appName")}
        </Text>
      }
      footer={<Button label={actionLabel} onPress={onAction} />}
    >
      <EmptyState {...props} />
    </Screen>
  )
}
