import { isFollowUpDue, type SavedFit } from "@loftline/fit-engine"
import { MoonStarsIcon } from "phosphor-react-native/src/icons/MoonStars"

import { useLocalization } from "@/i18n/localization"
import { useAppNavigation } from "@/navigators/routes"
import { useFollowUps, useSettingsStore } from "@/stores/appStores"
import { formatLocalDate } from "@/utils/localDate"
import { useToday } from "@/utils/useToday"

import { Button } from "../Button"
import { Row } from "../Layout"
import { Notice } from "../Notice"

export function FollowUpInvitation({ fit }: { fit: SavedFit }) {
  const navigation = useAppNavigation()
  const { t } = useLocalization()
  const [latestFollowUp] = useFollowUps(fit.id)
  const dismissedOn = useSettingsStore((state) => state.invitationDismissedOn)
  const updateSettings = useSettingsStore((state) => state.updateSettings)
  const today = useToday()
  if (
    !isFollowUpDue(today, [
      formatLocalDate(new Date(fit.savedAt)),
      latestFollowUp?.date,
      dismissedOn,
    ])
  )
    return null

  function openFollowUpForm() {
    // The form closes onto the fit, where the resulting suggestion appears.
    navigation.navigate("SavedFit", { fitId: fit.id })
    navigation.navigate("FollowUp", { fitId: fit.id })
  }

  return (
    <Notice
      icon={MoonStarsIcon}
      title={t("followUps.invitation.title")}
      message={t("followUps.invitation.body")}
    >
      <Row flexWrap="wrap" gap="$xs" justifyContent="center">
        <Button variant="secondary" label={t("followUps.add")} onPress={openFollowUpForm} />
        <Button
          variant="plain"
          label={t("followUps.invitation.dismiss")}
          onPress={() => updateSettings({ invitationDismissedOn: today })}
        />
      </Row>
    </Notice>
  )
}
