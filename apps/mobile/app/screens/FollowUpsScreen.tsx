import { MoonStarsIcon } from "phosphor-react-native/src/icons/MoonStars"

import { Button } from "@/components/Button"
import { CardList } from "@/components/CardList"
import { EmptyState } from "@/components/EmptyState"
import { FollowUpCard } from "@/components/followUps/FollowUpCard"
import { Screen } from "@/components/Screen"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { useFollowUps } from "@/stores/appStores"

export function FollowUpsScreen({ navigation, route }: ScreenProps<"FollowUps">) {
  const { fitId } = route.params
  const { t } = useLocalization()
  return (
    <Screen
      title={t("followUps.title")}
      scrollable={false}
      footer={
        <Button
          label={t("followUps.add")}
          onPress={() => navigation.navigate("FollowUp", { fitId })}
        />
      }
    >
      <CardList
        data={useFollowUps(fitId)}
        renderItem={({ item }) => <FollowUpCard followUp={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={MoonStarsIcon}
            title={t("followUps.emptyTitle")}
            message={t("followUps.emptyBody")}
          />
        }
      />
    </Screen>
  )
}
