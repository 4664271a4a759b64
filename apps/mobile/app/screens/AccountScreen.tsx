import { useEffect } from "react"

import { RecoveryCodeView } from "@/components/account/RecoveryCodeView"
import { SignedInView } from "@/components/account/SignedInView"
import { SignInView } from "@/components/account/SignInView"
import { Screen } from "@/components/Screen"
import { useLocalization } from "@/i18n/localization"
import { useAccountStore } from "@/stores/appStores"

export function AccountScreen() {
  const { t } = useLocalization()
  const isRestored = useAccountStore((state) => state.isRestored)
  const user = useAccountStore((state) => state.user)
  const recoveryCode = useAccountStore((state) => state.recoveryCode)
  const restoreSession = useAccountStore((state) => state.restoreSession)
  const dismissNotice = useAccountStore((state) => state.dismissNotice)

  useEffect(() => {
    void restoreSession()
    return dismissNotice
  }, [restoreSession, dismissNotice])

  if (!isRestored) return <Screen title={t("account.title")} />
  if (recoveryCode) return <RecoveryCodeView recoveryCode={recoveryCode} />
  return user ? <SignedInView user={user} /> : <SignInView />
}
