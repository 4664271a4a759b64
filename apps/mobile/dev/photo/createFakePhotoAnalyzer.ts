import type { PhotoAnalyzer } from "@loftline/photo-engine"
import { createSampleAnalysis } from "@loftline/photo-engine/dev/sampleAnalysis"

/** Ignores the pixels, and reports a usable front view and a usable side view in turn. */
export function createFakePhotoAnalyzer(): PhotoAnalyzer {
  let callCount = 0
  return {
    analyze: async () => createSampleAnalysis(callCount++ % 2 === 0 ? "front" : "side"),
  }
}
