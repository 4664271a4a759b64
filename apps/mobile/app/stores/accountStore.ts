import { createStore } from "zustand"

import type { AppServices } from "@/services/appServices"

export type AccountState = Record<string, never>

export function createAccountStore(_services: AppServices) {
  return createStore<AccountState>(() => ({}))
}
