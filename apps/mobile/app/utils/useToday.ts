import { useSyncExternalStore } from "react"
import { AppState } from "react-native"

import { formatLocalDate } from "./localDate"

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener("change", listener)
  return () => subscription.remove()
}

/** The local `YYYY-MM-DD`, updated when the app returns from days in the background. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, () => formatLocalDate(new Date()))
}
