import type { User } from "@loftline/api-contract"
import { CloudIcon } from "phosphor-react-native/src/icons/Cloud"
import { ExportIcon } from "phosphor-react-native/src/icons/Export"
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut"
import { TrashIcon } from "phosphor-react-native/src/icons/Trash"
import { useState } from "react"

import { useLocalization } from "@/i18n/localization"
import { useAppNavigation } from "@/navigators/routes"
import { useAccountStore, useToastStore } from "@/stores/appStores"

import { ActionRow, ListGroup } from "../List"
import { Screen } from "../Screen"
import { Section } from "../Section"
import { ConnectionNotice } from "./ConnectionNotice"
import { DeleteAccountDialog } from "./DeleteAccountDialog"
import { IdentityCard } from "./IdentityCard"
import { SessionNotice } from "./SessionNotice"

export function SignedInView({ user }: { user: User }) {
  const { t, language } = useLocalization()
  const navigation = useAppNavigation()
  const exportAccount = useAccountStore((state) => state.exportAccount)
  const signOut = useAccountStore((state) => state.signOut)
  const showToast = useToastStore((state) => state.showToast)
  const [exportStatus, setExportStatus] = useState<"idle" | "pending" | "offline">("idle")
  const [isDeletionOpen, setIsDeletionOpen] = useState(false)
  const isExporting = exportStatus === "pending"

  async function handleExport() {
    setExportStatus("pending")
    const failure = await exportAccount(language)
    setExportStatus(failure && failure !== "shareFailed" ? "offline" : "idle")
    if (failure === "shareFailed") showToast(t("account.failure.shareFailed"), "error")
  }

  return (
    <Screen title={t("account.title")} scrollResetKey={exportStatus === "offline"}>
      <SessionNotice />
      {exportStatus === "offline" && <ConnectionNotice action="export" />}
      <IdentityCard user={user} />
      <Section title={t("account.dataSection")}>
        <ListGroup>
          <ActionRow
            icon={CloudIcon}
            title={t("cloudResults.title")}
            onPress={() => navigation.navigate("CloudResults")}
          />
          <ActionRow
            icon={ExportIcon}
            title={t("account.export")}
            subtitle={t(isExporting ? "account.exporting" : "account.exportNote")}
            disabled={isExporting}
            onPress={handleExport}
          />
        </ListGroup>
      </Section>
      <ListGroup>
        <ActionRow
          icon={SignOutIcon}
          title={t("account.signOut")}
          onPress={() => signOut().catch(() => showToast(t("account.failure.unexpected"), "error"))}
        />
        <ActionRow
          destructive
          icon={TrashIcon}
          title={t("account.deletion.open")}
          onPress={() => setIsDeletionOpen(true)}
        />
      </ListGroup>
      {isDeletionOpen && <DeleteAccountDialog onDismiss={() => setIsDeletionOpen(false)} />}
    </Screen>
  )
}
