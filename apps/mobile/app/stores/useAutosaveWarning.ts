import { useEffect } from "react"

import type { Translate } from "@/i18n/translate"

import { usePersistenceStore, useToastStore } from "./appStores"

/** Shows one toast when autosave starts failing, rather than one per keystroke. */
export function useAutosaveWarning(t: Translate): void {
  const hasAutosaveFailed = usePersistenceStore((state) => state.hasAutosaveFailed)
  const showToast = useToastStore((state) => state.showToast)
  useEffect(() => {
    if (hasAutosaveFailed) showToast(t("storage.autosaveFailed"), "error")
  }, [hasAutosaveFailed, showToast, t])
}
