import { StethoscopeIcon } from "phosphor-react-native/src/icons/Stethoscope"

import { Button } from "@/components/Button"
import { Column } from "@/components/Layout"
import { Notice } from "@/components/Notice"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { usePalette } from "@/theme/ThemeProvider"

export function SafetyAdviceScreen({ navigation }: ScreenProps<"SafetyAdvice">) {
  const { t } = useLocalization()
  const palette = usePalette()
  return (
    <Screen
      title={t("assessment.safety.title")}
      footer={
        <Button
          variant="secondary"
          label={t("assessment.safety.continuePaused")}
          onPress={() => navigation.replace("Measurements")}
        />
      }
    >
      <Column gap="$md" paddingTop="$xl">
        <StethoscopeIcon color={palette.text} size={48} weight="light" />
        <Text preset="headline" role="heading" aria-level={2}>
          {t("assessment.safety.pausedTitle")}
        </Text>
        <Text preset="secondary">{t("assessment.safety.pausedBody")}</Text>
      </Column>
      <Notice tone="alert" message={t("assessment.safety.urgentSigns")} />
    </Screen>
  )
}
