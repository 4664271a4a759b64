import path from "node:path"
import { parseArgs } from "node:util"

import { decodeImage } from "./decodeImage"
import { evaluateImage } from "./evaluation/evaluateImage"
import { evaluateVariants } from "./evaluation/evaluateVariants"
import { readLabels } from "./evaluation/labels"
import { type EvaluatedImage, summarizeEvaluation, type SummaryLine } from "./evaluation/summary"
import { loadModelInNode } from "./nodeRuntime"
import { createPhotoAnalyzer } from "../src"

const USAGE = "Usage: npm run --silent eval:photos -- <directory> [--variants [--stride <n>]]"

function printSummaryLine({ text, isMet }: SummaryLine): void {
  console.error(isMet === undefined ? text : `${text}: ${isMet ? "met" : "MISSED"}`)
  if (isMet === false) process.exitCode = 1
}

async function evaluatePhotos(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { variants: { type: "boolean" }, stride: { type: "string", default: "1" } },
  })
  const [directory] = positionals
  if (!directory || positionals.length > 1) throw new Error(USAGE)
  const stride = Number(values.stride)
  if (!Number.isInteger(stride) || stride < 1)
    throw new Error(`--stride=${values.stride} is not a positive integer`)

  const analyzer = createPhotoAnalyzer(loadModelInNode)
  const images: EvaluatedImage[] = []
  for (const label of readLabels(directory)) {
    try {
      const image = await decodeImage(path.resolve(directory, label.file))
      const result = await evaluateImage(analyzer, image, label.heightCm)
      console.log(JSON.stringify({ file: label.file, ...result }))
      images.push({ ...label, ...result })
    } catch (error) {
      console.error(`Cannot analyze file=${label.file}: ${error}`)
      process.exitCode = 1
    }
  }
  console.error(`Analyzed ${images.length} images in ${directory}`)
  summarizeEvaluation(images).forEach(printSummaryLine)
  if (!values.variants) return
  for (const line of await evaluateVariants(analyzer, directory, images, stride))
    printSummaryLine(line)
}

await evaluatePhotos().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 2
})
