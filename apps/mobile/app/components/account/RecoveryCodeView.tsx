import { CopyIcon } from "phosphor-react-native/src/icons/Copy"

import { useLocalization } from "@/i18n/localization"
import { useServices } from "@/services/servicesContext"
import { useAccountStore, useToastStore } from "@/stores/appStores"

import { Button } from "../Button"
import { Card } from "../Layout"
import { Screen } from "../Screen"
import { Text } from "../Text"
import { Introduction } from "./Introduction"

export function RecoveryCodeView({ recoveryCode }: { recoveryCode: string }) {
  const { t } = useLocalization()
  const { copyText } = useServices().account
  const dismissRecoveryCode = useAccountStore((state) => state.dismissRecoveryCode)
  const showToast = useToastStore((state) => state.showToast)

  async function copyCode() {
    if (await copyText(recoveryCode).catch(() => false)) showToast(t("account.recovery.copied"))
    else showToast(t("account.recovery.copyFailed"), "error")
  }

  return (
    <Screen
      title={t("account.title")}
      footer={<Button label={t("account.recovery.confirm")} onPress={dismissRecoveryCode} />}
    >
      <Introduction
        heading={t("account.recovery.heading")}
        message={t("account.recovery.message")}
      />
      <Card>
        <Text preset="label">{t("account.field.recoveryCode")}</Text>
        <Text preset="title" letterSpacing={1.5} testID="verbatim" userSelect="text">
          {recoveryCode}
        </Text>
        <Text preset="caption">{t("account.recovery.advice")}</Text>
        <Button
          variant="secondary"
          icon={CopyIcon}
          label={t("account.recovery.copy")}
          onPress={copyCode}
        />
      </Card>
    </Screen>
  )
}
