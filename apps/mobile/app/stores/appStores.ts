import { useStore } from "zustand"

import type { AppServices } from "@/services/appServices"
import { createRequiredContext } from "@/utils/createRequiredContext"

import { type AccountState, createAccountStore } from "./accountStore"
import { type AssessmentState, createAssessmentStore } from "./assessmentStore"
import { createSettingsStore, type SettingsState } from "./settingsStore"
import { createToastStore, type ToastState } from "./toastStore"

/** Stores belong to one `App` instance, so that each one uses that instance's services. */
export function createAppStores(services: AppServices) {
  return {
    account: createAccountStore(services),
    assessment: createAssessmentStore(services.createId),
    settings: createSettingsStore(services.getLocales()),
    toast: createToastStore(),
  }
}

export const [StoresContext, useAppStores] =
  createRequiredContext<ReturnType<typeof createAppStores>>("StoresContext")

export function useAccountStore<T>(selector: (state: AccountState) => T): T {
  return useStore(useAppStores().account, selector)
}

export function useAssessmentStore<T>(selector: (state: AssessmentState) => T): T {
  return useStore(useAppStores().assessment, selector)
}

export function useSettingsStore<T>(selector: (state: SettingsState) => T): T {
  return useStore(useAppStores().settings, selector)
}

export function useToastStore<T>(selector: (state: ToastState) => T): T {
  return useStore(useAppStores().toast, selector)
}
