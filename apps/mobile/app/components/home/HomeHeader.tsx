import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix"
import { UserCircleIcon } from "phosphor-react-native/src/icons/UserCircle"

import { useLocalization } from "@/i18n/localization"
import { useAppNavigation } from "@/navigators/routes"

import { IconButton } from "../Button"
import { Column, Row } from "../Layout"
import { Text } from "../Text"

export function HomeHeader() {
  const navigation = useAppNavigation()
  const { t } = useLocalization()
  return (
    <Row paddingLeft="$xl" paddingRight="$md" paddingVertical="$md">
      <Column flex={1}>
        <Text preset="title" role="heading" aria-level={1}>
          {t("common.appName")}
        </Text>
        <Text preset="caption">{t("common.tagline")}</Text>
      </Column>
      <IconButton
        icon={UserCircleIcon}
        label={t("account.title")}
        onPress={() => navigation.navigate("Account")}
      />
      <IconButton
        icon={GearSixIcon}
        label={t("settings.title")}
        onPress={() => navigation.navigate("Settings")}
      />
    </Row>
  )
}
