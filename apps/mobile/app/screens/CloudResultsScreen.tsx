import { ROUTES } from "@loftline/api-contract"
import { CloudIcon } from "phosphor-react-native/src/icons/Cloud"
import { useCallback, useEffect } from "react"

import { CloudResultList } from "@/components/account/CloudResultList"
import { EmptyState } from "@/components/EmptyState"
import { LoadingState, OfflineState } from "@/components/QueryStates"
import { Screen } from "@/components/Screen"
import { useLocalization } from "@/i18n/localization"
import type { ScreenProps } from "@/navigators/routes"
import { useApiQuery } from "@/services/api/useApiQuery"
import { useAccountStore } from "@/stores/appStores"

export function CloudResultsScreen({ navigation }: ScreenProps<"CloudResults">) {
  const { t } = useLocalization()
  const isSignedIn = useAccountStore((state) => state.user !== null)
  const sendRequest = useAccountStore((state) => state.sendRequest)
  const { result, reload } = useApiQuery(
    useCallback(() => sendRequest(ROUTES.listCloudResults), [sendRequest]),
  )

  useEffect(() => {
    if (!isSignedIn) navigation.popTo("Account")
  }, [isSignedIn, navigation])

  if (result?.ok && result.data.length > 0) {
    return (
      <Screen title={t("cloudResults.title")} scrollable={false}>
        <CloudResultList results={result.data} />
      </Screen>
    )
  }
  return (
    <Screen title={t("cloudResults.title")}>
      {!result && <LoadingState label={t("cloudResults.loading")} />}
      {result?.ok === false && (
        <OfflineState title={t("cloudResults.connection")} onRetry={reload} />
      )}
      {result?.ok && (
        <EmptyState
          icon={CloudIcon}
          title={t("cloudResults.emptyTitle")}
          message={t("cloudResults.emptyBody")}
        />
      )}
    </Screen>
  )
}
