import { readFileSync } from "node:fs"
import path from "node:path"

import { z } from "zod"

/** Close to the mean height in ANSUR II. */
const DEFAULT_HEIGHT_CM = 172

const labelSchema = z.object({
  file: z.string().min(1),
  heightCm: z
    .number()
    .positive()
    .nullish()
    .transform((heightCm) => heightCm ?? DEFAULT_HEIGHT_CM),
  expectedFrontOutcomes: z.array(z.string()).nullish(),
  expectedSideOutcomes: z.array(z.string()).nullish(),
  peopleCount: z.number().nullish(),
  framing: z.string().nullish(),
  bideltoidBreadthCm: z.number().positive().nullish(),
})

export type Label = z.infer<typeof labelSchema>

export function readLabels(directory: string): Label[] {
  const labelsPath = path.join(directory, "labels.json")
  try {
    return z.array(labelSchema).parse(JSON.parse(readFileSync(labelsPath, "utf8")))
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error)
    throw new Error(`Cannot read ${labelsPath}: ${cause}`)
  }
}
