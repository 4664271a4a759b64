import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics"

import type { AppServices } from "./appServices"

export const playHaptic: AppServices["playHaptic"] = (kind) => {
  const feedback = kind === "selection" ? selectionAsync() : impactAsync(ImpactFeedbackStyle.Light)
  // A device without a haptic engine must not fail the action that it accompanies.
  feedback.catch(() => undefined)
}
