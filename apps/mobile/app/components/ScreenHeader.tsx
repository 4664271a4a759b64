import { useNavigation } from "@react-navigation/native"
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft"
import type { ReactNode } from "react"

import { useLocalization } from "@/i18n/localization"
import { CONTROL_HEIGHT, ROW_HEIGHT } from "@/theme/metrics"

import { IconButton } from "./Button"
import { Column, Row } from "./Layout"
import { Text } from "./Text"

export function ScreenHeader({ title, action }: { title: string; action?: ReactNode }) {
  const navigation = useNavigation()
  const { t } = useLocalization()
  return (
    <Row minHeight={ROW_HEIGHT} paddingHorizontal="$sm">
      <IconButton icon={CaretLeftIcon} label={t("common.goBack")} onPress={navigation.goBack} />
      <Text preset="strong" role="heading" aria-level={1} flex={1} textAlign="center">
        {title}
      </Text>
      <Column width={CONTROL_HEIGHT}>{action}</Column>
    </Row>
  )
}
