import path from "node:path"

import { evaluateImage } from "./evaluateImage"
import { IMAGE_VARIANTS } from "./imageVariants"
import { type EvaluatedImage, summarizeRate, type SummaryLine } from "./summary"
import type { PhotoAnalyzer } from "../../src"
import { loadModels } from "../../src/models"
import { findPeople } from "../../src/people"
import { decodeImage } from "../decodeImage"
import { loadModelInNode } from "../nodeRuntime"

const MIN_EXPECTED_RATE = 0.9

/** Analyzes each variant of every `stride`-th passing image, in the view that it passed as. */
export async function evaluateVariants(
  analyzer: PhotoAnalyzer,
  directory: string,
  images: EvaluatedImage[],
  stride: number,
): Promise<SummaryLine[]> {
  const runModel = await loadModels(loadModelInNode)
  const originals = images
    .filter((image) => image.frontOutcome === "pass" || image.sideOutcome === "pass")
    .filter((_, index) => index % stride === 0)
  const mismatches: { variantName: string; text: string }[] = []
  for (const { file, heightCm, frontOutcome } of originals) {
    const image = await decodeImage(path.resolve(directory, file))
    const pose = (await findPeople({ image, runModel }))[0]?.pose
    if (!pose) throw new Error(`file=${file} passed but has no pose`)
    for (const { name, expectedOutcome, createCopy } of IMAGE_VARIANTS) {
      const result = await evaluateImage(
        analyzer,
        await decodeImage(await createCopy(image, pose)),
        heightCm,
      )
      const outcome = frontOutcome === "pass" ? result.frontOutcome : result.sideOutcome
      if (outcome === expectedOutcome) continue
      mismatches.push({
        variantName: name,
        text: `${file} ${name}: ${outcome}, expected ${expectedOutcome}`,
      })
    }
  }
  const rates = IMAGE_VARIANTS.flatMap(({ name, expectedOutcome, isInformational }) =>
    summarizeRate(
      `Outcome ${expectedOutcome} on ${name} copies`,
      originals.length - mismatches.filter(({ variantName }) => variantName === name).length,
      originals.length,
      isInformational ? undefined : MIN_EXPECTED_RATE,
    ),
  )
  return [...mismatches, ...rates]
}
