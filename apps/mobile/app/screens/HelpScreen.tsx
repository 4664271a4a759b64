import { ROUTES } from "@loftline/api-contract"
import { useCallback } from "react"

import { HelpArticleCard } from "@/components/help/HelpArticleCard"
import { Column } from "@/components/Layout"
import { LoadingState, OfflineState } from "@/components/QueryStates"
import { Screen } from "@/components/Screen"
import { useLocalization } from "@/i18n/localization"
import { useApiQuery } from "@/services/api/useApiQuery"
import { useAccountStore } from "@/stores/appStores"

export function HelpScreen() {
  const { t, language } = useLocalization()
  const sendRequest = useAccountStore((state) => state.sendRequest)
  const { result, reload } = useApiQuery(
    useCallback(
      () => sendRequest(ROUTES.listHelpArticles, { query: { lang: language } }),
      [sendRequest, language],
    ),
  )
  return (
    <Screen title={t("help.title")}>
      {!result && <LoadingState label={t("help.loading")} />}
      {result?.ok === false && <OfflineState title={t("help.connection")} onRetry={reload} />}
      {result?.ok && (
        // The server translates the articles; the app shows them as received.
        <Column gap="$md" testID="verbatim">
          {result.data.articles.map((article) => (
            <HelpArticleCard key={article.id} article={article} />
          ))}
        </Column>
      )}
    </Screen>
  )
}
