import type { User } from "@loftline/api-contract"

import { useLocalization } from "@/i18n/localization"
import { usePalette } from "@/theme/ThemeProvider"

import { Card, Column, Divider, Row } from "../Layout"
import { Text } from "../Text"
import { PROVIDER_ICONS } from "./providerIcons"

export function IdentityCard({ user }: { user: User }) {
  const { t } = useLocalization()
  const ProviderIcon = PROVIDER_ICONS[user.provider]
  return (
    <Card>
      <Row gap="$md">
        <Column backgroundColor="$text" borderRadius="$pill" padding="$md">
          <ProviderIcon color={usePalette().background} size={24} />
        </Column>
        <Column flex={1}>
          {user.email ? <Text preset="strong">{user.email}</Text> : null}
          <Text preset={user.email ? "caption" : "strong"}>
            {t("account.signedInWith", { provider: t(`account.providers.name.${user.provider}`) })}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Column gap="$xs">
        <Text preset="label">{t("account.accountId")}</Text>
        <Text preset="caption" testID="verbatim" userSelect="text">
          {user.id}
        </Text>
      </Column>
    </Card>
  )
}
