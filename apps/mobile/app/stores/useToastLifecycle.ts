import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"

import { useServices } from "@/services/servicesContext"

import { useAppStores } from "./appStores"

const TOAST_DURATIONS_MS = { success: 4000, error: 8000 }

/** Announces and dismisses each toast once, whichever screen draws it. */
export function useToastLifecycle(): void {
  const toastStore = useAppStores().toast
  const { playHaptic } = useServices()
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const unsubscribe = toastStore.subscribe(({ toast, dismissToast }) => {
      clearTimeout(timer)
      if (!toast) return
      AccessibilityInfo.announceForAccessibility(toast.message)
      if (toast.tone === "success") playHaptic("success")
      timer = setTimeout(dismissToast, TOAST_DURATIONS_MS[toast.tone])
    })
    return () => {
      clearTimeout(timer)
      unsubscribe()
    }
  }, [toastStore, playHaptic])
}
