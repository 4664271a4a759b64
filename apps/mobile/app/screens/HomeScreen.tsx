import { Button } from "@/components/Button"
import { HomeHeader } from "@/components/home/HomeHeader"
import { PillowHeightDrawing } from "@/components/illustrations/PillowHeightDrawing"
import { Column } from "@/components/Layout"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { useAssessmentStore } from "@/stores/appStores"

export function HomeScreen({ navigation }: ScreenProps<"Home">) {
  const { t } = useLocalization()
  const startAssessment = useAssessmentStore((state) => state.startAssessment)

  function handleNewAssessment() {
    startAssessment()
    navigation.navigate("Safety")
  }

  return (
    <Screen
      header={<HomeHeader />}
      footer={<Button label={t("home.newAssessment")} onPress={handleNewAssessment} />}
    >
      <PillowHeightDrawing position="side" />
      <Column gap="$sm">
        <Text preset="headline">{t("home.headline")}</Text>
        <Text preset="secondary">{t("home.introduction")}</Text>
      </Column>
    </Screen>
  )
}
