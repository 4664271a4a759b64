import { useStore } from "zustand"

import type { AppServices } from "@/services/appServices"
import { createRequiredContext } from "@/utils/createRequiredContext"
import { createTaskQueue } from "@/utils/createTaskQueue"

import { type AccountState, createAccountStore } from "./accountStore"
import { type AssessmentState, createAssessmentStore } from "./assessmentStore"
import { createPersistenceStore, type PersistenceState } from "./persistenceStore"
import { createProfileStore } from "./profileStore"
import {
  createSavedFitsStore,
  type SavedFitsState,
  selectFit,
  selectFollowUps,
} from "./savedFitsStore"
import { createSettingsStore, type SettingsState } from "./settingsStore"
import { createToastStore, type ToastState } from "./toastStore"

/** Stores belong to one `App` instance, so that each one uses that instance's services. */
export function createAppStores(services: AppServices) {
  // One queue orders every write, so that none can land after an erase or a later edit.
  const enqueueTask = createTaskQueue()
  const persistedStores = {
    assessment: createAssessmentStore(services.createId),
    profile: createProfileStore(),
    savedFits: createSavedFitsStore(services.storage, enqueueTask),
    settings: createSettingsStore(services.getLocales()),
  }
  return {
    ...persistedStores,
    account: createAccountStore(services),
    persistence: createPersistenceStore(services, persistedStores, enqueueTask),
    toast: createToastStore(),
  }
}

export type AppStores = ReturnType<typeof createAppStores>

export const [StoresContext, useAppStores] = createRequiredContext<AppStores>("StoresContext")

export function useAccountStore<T>(selector: (state: AccountState) => T): T {
  return useStore(useAppStores().account, selector)
}

export function useAssessmentStore<T>(selector: (state: AssessmentState) => T): T {
  return useStore(useAppStores().assessment, selector)
}

export function usePersistenceStore<T>(selector: (state: PersistenceState) => T): T {
  return useStore(useAppStores().persistence, selector)
}

export function useSavedFitsStore<T>(selector: (state: SavedFitsState) => T): T {
  return useStore(useAppStores().savedFits, selector)
}

/** `undefined` once the fit is deleted, while its screens are still closing. */
export function useSavedFit(fitId: string) {
  return useSavedFitsStore((state) => selectFit(state, fitId))
}

/** Latest date first. */
export function useFollowUps(fitId: string) {
  return useSavedFitsStore((state) => selectFollowUps(state, fitId))
}

export function useSettingsStore<T>(selector: (state: SettingsState) => T): T {
  return useStore(useAppStores().settings, selector)
}

export function useToastStore<T>(selector: (state: ToastState) => T): T {
  return useStore(useAppStores().toast, selector)
}
