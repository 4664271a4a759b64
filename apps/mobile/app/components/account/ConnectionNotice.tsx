import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash"
import type { PropsWithChildren } from "react"

import { useLocalization } from "@/i18n/localization"

import { Notice } from "../Notice"

export function ConnectionNotice({
  action,
  children,
}: PropsWithChildren<{ action: "signIn" | "export" | "deletion" }>) {
  const { t } = useLocalization()
  return (
    <Notice
      tone="alert"
      icon={WifiSlashIcon}
      title={t("account.connection.title")}
      message={t(`account.connection.${action}`)}
    >
      {children}
    </Notice>
  )
}
