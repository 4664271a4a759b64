import {
  applyDraftChanges,
  type Assessment,
  type AssessmentDraft,
  createDraft,
  createRedoDraft,
  type DraftChanges,
} from "@loftline/fit-engine"
import { createStore } from "zustand"

export interface AssessmentState {
  draft: AssessmentDraft
  /** True after a height edit removed accepted photo values, so that the form can say why. */
  arePhotoMeasuresInvalidated: boolean
  /** True while `draft` holds answers that no saved fit has. Only such a draft is stored. */
  isUnfinished: boolean
  /** True once a saved fit may have `draft.id`. The next edit then takes a new ID. */
  isIdReserved: boolean
  /** Starts from the answers of `source`, if given. */
  startAssessment(source?: Assessment): void
  restoreDraft(draft: AssessmentDraft): void
  updateDraft(changes: DraftChanges): void
  /** Runs `saveFit`, and marks the draft finished if that resolves with no edit in between. */
  finishAssessment(saveFit: () => Promise<void>): Promise<void>
}

export function createAssessmentStore(createId: () => string) {
  const createIdentity = () => ({ id: createId(), createdAt: new Date().toISOString() })

  function createInitialState(source?: Assessment) {
    const { id, createdAt } = createIdentity()
    return {
      draft: source ? createRedoDraft(source, id, createdAt) : createDraft(id, createdAt),
      arePhotoMeasuresInvalidated: false,
      isUnfinished: false,
      isIdReserved: false,
    }
  }

  return createStore<AssessmentState>((set, get) => ({
    ...createInitialState(),
    startAssessment: (source) => set(createInitialState(source)),
    restoreDraft: (draft) => set({ draft, isUnfinished: true }),
    updateDraft(changes) {
      const previous = get()
      const draft = applyDraftChanges(previous.draft, changes)
      if (draft === previous.draft) return
      const arePhotoMeasuresInvalidated =
        !("photoMeasures" in changes) &&
        (previous.arePhotoMeasuresInvalidated ||
          draft.photoMeasures !== previous.draft.photoMeasures)
      set({
        draft: previous.isIdReserved ? { ...draft, ...createIdentity() } : draft,
        arePhotoMeasuresInvalidated,
        isUnfinished: true,
        isIdReserved: false,
      })
    },
    async finishAssessment(saveFit) {
      const { draft } = get()
      set({ isIdReserved: true })
      await saveFit()
      if (get().draft === draft) set({ isUnfinished: false })
    },
  }))
}
