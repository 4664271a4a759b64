import { type NavigationAction, usePreventRemove } from "@react-navigation/native"
import { useState } from "react"

import { useLocalization } from "@/i18n/localization"
import { useAppNavigation } from "@/navigators/routes"

import { ConfirmDialog } from "../ConfirmDialog"

/** Asks before the header button, the back gesture or Android's back button closes the screen. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useAppNavigation()
  const { t } = useLocalization()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))
  if (!blockedAction) return null
  return (
    <ConfirmDialog
      title={t("followUps.discard.title")}
      message={t("followUps.discard.message")}
      confirmLabel={t("followUps.discard.confirm")}
      dismissLabel={t("followUps.discard.dismiss")}
      onConfirm={() => {
        setBlockedAction(null)
        navigation.dispatch(blockedAction)
      }}
      onDismiss={() => setBlockedAction(null)}
    />
  )
}
