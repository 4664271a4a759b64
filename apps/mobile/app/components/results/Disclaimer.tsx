import { useLocalization } from "@/i18n/localization"

import { Notice } from "../Notice"

export function Disclaimer() {
  const { t } = useLocalization()
  return <Notice title={t("common.disclaimer.title")} message={t("common.disclaimer.body")} />
}
