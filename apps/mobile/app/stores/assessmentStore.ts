import {
  applyDraftChanges,
  type AssessmentDraft,
  createDraft,
  type DraftChanges,
} from "@loftline/fit-engine"
import { createStore } from "zustand"

export interface AssessmentState {
  draft: AssessmentDraft
  /** True after a height edit removed accepted photo values, so that the form can say why. */
  arePhotoMeasuresInvalidated: boolean
  startAssessment(): void
  updateDraft(changes: DraftChanges): void
}

export function createAssessmentStore(createId: () => string) {
  const createInitialState = () => ({
    draft: createDraft(createId(), new Date().toISOString()),
    arePhotoMeasuresInvalidated: false,
  })

  return createStore<AssessmentState>((set, get) => ({
    ...createInitialState(),
    startAssessment: () => set(createInitialState()),
    updateDraft(changes) {
      const previous = get()
      const draft = applyDraftChanges(previous.draft, changes)
      if (draft === previous.draft) return
      const arePhotoMeasuresInvalidated =
        !("photoMeasures" in changes) &&
        (previous.arePhotoMeasuresInvalidated ||
          draft.photoMeasures !== previous.draft.photoMeasures)
      set({ draft, arePhotoMeasuresInvalidated })
    },
  }))
}
