import { useState } from "react"

import { useLocalization } from "@/i18n/localization"
import { useAccountStore } from "@/stores/appStores"

import { Button } from "../Button"
import { Dialog } from "../Dialog"
import { TextField } from "../TextField"
import { ConnectionNotice } from "./ConnectionNotice"

/** The same in every language. */
const CONFIRMATION_WORD = "DELETE"

export function DeleteAccountDialog({ onDismiss }: { onDismiss(): void }) {
  const { t } = useLocalization()
  const deleteAccount = useAccountStore((state) => state.deleteAccount)
  const [confirmation, setConfirmation] = useState("")
  const [status, setStatus] = useState<"idle" | "pending" | "failed">("idle")

  async function handleDelete() {
    setStatus("pending")
    if (await deleteAccount()) setStatus("failed")
  }

  return (
    <Dialog
      title={t("account.deletion.title")}
      message={t("account.deletion.message")}
      // A request that has been sent cannot be cancelled, so the dialog stays for its outcome.
      onDismiss={() => status !== "pending" && onDismiss()}
    >
      <TextField
        label={t("account.deletion.instruction")}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {status === "failed" && <ConnectionNotice action="deletion" />}
      <Button
        variant="destructive"
        label={t("account.deletion.confirm")}
        busy={status === "pending"}
        disabled={confirmation.trim() !== CONFIRMATION_WORD}
        onPress={handleDelete}
      />
    </Dialog>
  )
}
