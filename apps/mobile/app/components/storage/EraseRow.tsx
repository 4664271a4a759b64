import { TrashIcon } from "phosphor-react-native/src/icons/Trash"
import { useState } from "react"

import { useLocalization } from "@/i18n/localization"
import { createTranslator } from "@/i18n/translate"
import { useAppNavigation } from "@/navigators/routes"
import { useServices } from "@/services/servicesContext"
import { useAppStores } from "@/stores/appStores"
import { eraseEverything } from "@/stores/eraseEverything"

import { ConfirmDialog } from "../ConfirmDialog"
import { ActionRow } from "../List"

export function EraseRow() {
  const navigation = useAppNavigation()
  const { t } = useLocalization()
  const services = useServices()
  const stores = useAppStores()
  const [isConfirming, setIsConfirming] = useState(false)

  async function handleConfirm() {
    await eraseEverything(stores, services)
    // The erase has reset the language to the device's.
    const translate = createTranslator(stores.settings.getState().language)
    stores.toast.getState().showToast(translate("storage.erase.done"))
    setIsConfirming(false)
    navigation.popToTop()
  }

  return (
    <>
      <ActionRow
        icon={TrashIcon}
        title={t("storage.erase.action")}
        destructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("storage.erase.title")}
          message={t("storage.erase.message")}
          confirmLabel={t("storage.erase.confirm")}
          failureMessage={t("storage.erase.failed")}
          onConfirm={handleConfirm}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
