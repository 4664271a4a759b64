import type { Profile } from "@loftline/fit-engine"
import { createStore } from "zustand"

export interface ProfileState {
  profile: Profile | null
  setProfile(profile: Profile | null): void
}

export function createProfileStore() {
  return createStore<ProfileState>((set) => ({
    profile: null,
    setProfile: (profile) => set({ profile }),
  }))
}
