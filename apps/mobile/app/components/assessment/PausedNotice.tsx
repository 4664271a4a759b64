import { useLocalization } from "@/i18n/localization"

import { Notice } from "../Notice"

export function PausedNotice() {
  const { t } = useLocalization()
  return (
    <Notice
      tone="alert"
      title={t("assessment.safety.pausedTitle")}
      message={`${t("assessment.safety.pausedBody")}\n\n${t("assessment.safety.urgentSigns")}`}
    />
  )
}
