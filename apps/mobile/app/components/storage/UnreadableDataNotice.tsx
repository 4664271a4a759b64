import { useLocalization } from "@/i18n/localization"
import { usePersistenceStore, useSavedFitsStore } from "@/stores/appStores"

import { Notice } from "../Notice"

/** Renders nothing when every stored record was read. */
export function UnreadableDataNotice() {
  const { t } = useLocalization()
  const records = [
    ...usePersistenceStore((state) => state.unreadableRecords),
    ...useSavedFitsStore((state) => state.unreadableRecords),
  ]
  if (records.length === 0) return null
  const causes = new Set(records.map(({ cause }) => t(`storage.unreadable.${cause}`)))
  return (
    <Notice
      tone="alert"
      title={t("storage.unreadable.title", { count: records.length })}
      message={[...causes, t("storage.unreadable.kept")].join(" ")}
    />
  )
}
