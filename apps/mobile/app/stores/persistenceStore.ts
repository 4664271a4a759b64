import { createStore, type StoreApi } from "zustand"

import type { AppServices } from "@/services/appServices"
import { openFitLoader } from "@/services/storage/fitLoader"
import type { KeyValueStorage, UnreadableRecord } from "@/services/storage/keyValueStorage"
import { DRAFT_RECORD, PROFILE_RECORD, SETTINGS_RECORD } from "@/services/storage/singletonRecords"
import { openSingletonRepository } from "@/services/storage/singletonRepository"
import type { EnqueueTask } from "@/utils/createTaskQueue"

import type { AssessmentState } from "./assessmentStore"
import type { ProfileState } from "./profileStore"
import type { SavedFitsState } from "./savedFitsStore"
import { getDefaultSettings, type SettingsState } from "./settingsStore"

const SPLASH_TIMEOUT_MS = 2000

export interface PersistenceState {
  /** Nothing is written before "ready". "slow" is "loading" after the splash timeout. */
  status: "loading" | "slow" | "failed" | "ready"
  /** Of the settings, the profile and the draft. The saved fits store lists its own. */
  unreadableRecords: UnreadableRecord[]
  /** True when the latest write of the settings, the profile or the draft rejected. */
  hasAutosaveFailed: boolean
  /** Never rejects. It may be called again while pending: the first attempt to succeed is used. */
  loadStoredData(): Promise<void>
  /** Removes every key, readable or not, and resets the persisted stores. */
  clearStoredData(): Promise<void>
}

interface PersistedStores {
  assessment: StoreApi<AssessmentState>
  profile: StoreApi<ProfileState>
  savedFits: StoreApi<SavedFitsState>
  settings: StoreApi<SettingsState>
}

async function openRepositories(storage: KeyValueStorage, keys: readonly string[]) {
  const [settings, profile, draft, fitLoader] = await Promise.all([
    openSingletonRepository(storage, SETTINGS_RECORD, keys),
    openSingletonRepository(storage, PROFILE_RECORD, keys),
    openSingletonRepository(storage, DRAFT_RECORD, keys),
    openFitLoader(storage, keys),
  ])
  return { settings, profile, draft, fitLoader }
}

type Repositories = Awaited<ReturnType<typeof openRepositories>>

/** Replaces zustand's `persist`, which writes before hydration and stalls on corrupt JSON. */
export function createPersistenceStore(
  { storage, getLocales }: AppServices,
  stores: PersistedStores,
  enqueueTask: EnqueueTask,
) {
  let unsubscribers: (() => void)[] = []

  return createStore<PersistenceState>((set, get) => {
    function startAutosave<State, Value>(
      store: StoreApi<State>,
      writeValue: (value: Value) => Promise<void>,
      selectValue: (state: State) => Value,
    ) {
      // Changes made while a write is queued share that write.
      let isQueued = false
      return store.subscribe((state, previousState) => {
        if (isQueued || selectValue(state) === selectValue(previousState)) return
        isQueued = true
        enqueueTask(() => {
          isQueued = false
          return writeValue(selectValue(store.getState()))
        }).then(
          () => set({ hasAutosaveFailed: false }),
          () => set({ hasAutosaveFailed: true }),
        )
      })
    }

    function hydrateStores({ settings, profile, draft, fitLoader }: Repositories) {
      for (const unsubscribe of unsubscribers) unsubscribe()
      stores.settings.setState(settings.initialValue ?? getDefaultSettings(getLocales()))
      stores.profile.getState().setProfile(profile.initialValue)
      stores.savedFits.getState().loadFits(fitLoader)
      stores.assessment.getState().startAssessment()
      if (draft.initialValue && fitLoader.fitIds.has(draft.initialValue.id)) {
        // The app stopped between saving the fit and removing its draft.
        enqueueTask(() => draft.writeValue(null)).catch(() => undefined)
      } else if (draft.initialValue) {
        stores.assessment.getState().restoreDraft(draft.initialValue)
      }

      unsubscribers = [
        startAutosave(stores.settings, settings.writeValue, (state) => state),
        startAutosave(stores.profile, profile.writeValue, (state) => state.profile),
        startAutosave(stores.assessment, draft.writeValue, (state) =>
          state.isUnfinished ? state.draft : null,
        ),
      ]
      set({
        status: "ready",
        hasAutosaveFailed: false,
        unreadableRecords: [settings, profile, draft].flatMap(
          (repository) => repository.unreadableRecords,
        ),
      })
    }

    return {
      status: "loading",
      unreadableRecords: [],
      hasAutosaveFailed: false,

      async loadStoredData() {
        if (get().status === "failed") set({ status: "slow" })
        const timer = setTimeout(() => {
          if (get().status === "loading") set({ status: "slow" })
        }, SPLASH_TIMEOUT_MS)
        try {
          const repositories = await openRepositories(storage, await storage.getAllKeys())
          if (get().status !== "ready") hydrateStores(repositories)
        } catch {
          if (get().status !== "ready") set({ status: "failed" })
        }
        clearTimeout(timer)
      },

      clearStoredData: () =>
        enqueueTask(async () => {
          await storage.clear()
          hydrateStores(await openRepositories(storage, []))
        }),
    }
  })
}
